// A placeholder is a value in a request body that is replaced before sending: the name of a local
// photo, or the device-generated id of a category or location that another user created first.

const REFERENCE_FIELD_PATTERN = /(Id|Url)s?$/
const LOCAL_PHOTO_PREFIX = 'local-'

export const createLocalPhotoName = (id) => `${LOCAL_PHOTO_PREFIX}${id}.jpg`

export const isLocalPhoto = (reference) => reference.startsWith(LOCAL_PHOTO_PREFIX)

/** Returns a deep copy of `value` with every id and URL field passed through `mapReference`. */
function mapReferences(value, mapReference, fieldName = '') {
  if (typeof value === 'string') {
    return REFERENCE_FIELD_PATTERN.test(fieldName) ? mapReference(value) : value
  }
  if (Array.isArray(value)) {
    return value
      .map((element) => mapReferences(element, mapReference, fieldName))
      .filter((element) => element !== null)
  }
  if (!value || typeof value !== 'object') return value
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, mapReferences(child, mapReference, key)]),
  )
}

export function findLocalPhotos(body) {
  const fileNames = new Set()
  mapReferences(body, (reference) => {
    if (isLocalPhoto(reference)) fileNames.add(reference)
    return reference
  })
  return [...fileNames]
}

/** `resolvedValues` maps each placeholder to its value. A null value removes an array element. */
export const replacePlaceholders = (body, resolvedValues) =>
  mapReferences(body, (reference) =>
    resolvedValues.has(reference) ? resolvedValues.get(reference) : reference,
  )
