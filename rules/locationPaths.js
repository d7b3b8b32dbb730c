// Parses a typed location path, such as "A1-S2-B3", into existing and missing locations.
import { LIMITS } from './limits.js'
import { LOCATION_KINDS } from './locations.js'
import { nameKey } from './names.js'

// Both patterns capture the separator, so `split` returns names at even indexes.
const ANY_SEPARATOR = /([-–—/>›])/
const EXPLICIT_SEPARATOR = /([>›]|\s[-–—/]\s)/
const TRAILING_SEPARATOR = /[-–—/>›]$/
// Matches the gaps in "Aisle 3 Shelf B Bin 4" and "Garage, shelf 2", but not in "Top shelf left".
const GAP_BEFORE_KIND = /(?:(\d| [a-z]) |, ?)(?=(?:shelf|bin) )/gi
const MAX_PATH_LENGTH = LOCATION_KINDS.length * (LIMITS.name + ' > '.length)
const SEPARATORS_AND_SPACES = /[\s\-–—/>›]+/g

const PATH_SHAPE_PROBLEM = 'Write a location as aisle, shelf and bin, such as A1-S2-B3.'
const NAME_LENGTH_PROBLEM = `Use at most ${LIMITS.name} characters for an aisle, shelf or bin.`

/** Replaces each run of path separators and whitespace in `path` with one space. */
export const normalizeSeparators = (path) => path.replace(SEPARATORS_AND_SPACES, ' ')

const selectNames = (tokens) =>
  tokens.filter((_, index) => index % 2 === 0).map((name) => name.trim())

/** Splits `path` at every separator, without regard to existing names. */
export const splitSegments = (path) => selectNames(path.split(ANY_SEPARATOR))

const getIndexKey = (parentId, name) => `${parentId ?? ''}/${nameKey(name)}`

/** Adds the iterable `locations` to `locationIndex`, and returns the index. */
export function indexLocations(locations, locationIndex = new Map()) {
  for (const location of locations) {
    locationIndex.set(getIndexKey(location.parentId, location.name), location)
  }
  return locationIndex
}

/** Returns the descendant of `parent` that consumes the most `tokens`. A name may span separators. */
function matchExistingPrefix(locationIndex, tokens, parent = null) {
  let bestMatch = { location: parent, remainingTokens: tokens }
  for (let tokenCount = tokens.length; tokenCount > 0; tokenCount -= 2) {
    const child = locationIndex.get(getIndexKey(parent?.id, tokens.slice(0, tokenCount).join('')))
    if (!child) continue
    const match = matchExistingPrefix(locationIndex, tokens.slice(tokenCount + 1), child)
    if (match.remainingTokens.length < bestMatch.remainingTokens.length) bestMatch = match
  }
  return bestMatch
}

/**
 * Parses a typed path such as "A1-S2-B3", "a1/s2" or "Walk-in > Top". When `text` contains ">" or a
 * separator between spaces, an unspaced hyphen or slash is part of a new name.
 *
 * Returns `{ location, missingNodes }` or `{ problem }`. `location` is the deepest existing node, or
 * null. `missingNodes` are the `{ kind, name }` to create below it, parent first.
 */
export function parseLocationPath(locationIndex, text) {
  const path = text.trim()
  if (path === '') return { location: null, missingNodes: [] }
  if (path.length > MAX_PATH_LENGTH) return { problem: NAME_LENGTH_PROBLEM }

  const fullMatch = matchExistingPrefix(locationIndex, path.split(ANY_SEPARATOR))
  if (fullMatch.remainingTokens.length === 0) {
    return { location: fullMatch.location, missingNodes: [] }
  }

  const separator = EXPLICIT_SEPARATOR.test(path) ? EXPLICIT_SEPARATOR : ANY_SEPARATOR
  const tokens = path
    .replace(TRAILING_SEPARATOR, '')
    .replace(GAP_BEFORE_KIND, '$1>')
    .split(separator)
  const { location, remainingTokens } = matchExistingPrefix(locationIndex, tokens)
  const names = selectNames(remainingTokens)
  const kinds = LOCATION_KINDS.slice(LOCATION_KINDS.indexOf(location?.kind) + 1)
  const hasInvalidName = names.some((name) => name === '' || /\p{Cc}/u.test(name))
  if (hasInvalidName || names.length > kinds.length) return { problem: PATH_SHAPE_PROBLEM }
  if (names.some((name) => name.length > LIMITS.name)) return { problem: NAME_LENGTH_PROBLEM }
  return { location, missingNodes: names.map((name, index) => ({ kind: kinds[index], name })) }
}

/**
 * Assigns ids to the missing nodes of a parsed path. Returns `{ locationId, newLocations }`, where
 * `newLocations` are `{ id, parentId, kind, name }`, parent first.
 */
export function buildMissingLocations({ location, missingNodes }, generateId) {
  let locationId = location?.id ?? null
  const newLocations = []
  for (const node of missingNodes) {
    const newLocation = { ...node, id: generateId(), parentId: locationId }
    newLocations.push(newLocation)
    locationId = newLocation.id
  }
  return { locationId, newLocations }
}
