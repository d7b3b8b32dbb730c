// Assigns a batch of photos to items by their file names.
//
// A photo is `{ photoName, fileName, target, matchCount?, isLeftOut? }`. `target` is null, `{ id }` for
// an existing item, or `{ id, newItem }` for an item that the batch creates with the fields `newItem`.
import { groupByKey } from '../collections.js'
import { LIMITS } from '../limits.js'
import { compareNames } from '../names.js'
import { tokenizeText } from '../search/tokens.js'
import { capitalizeText } from '../text.js'
import { cleanLine, truncateText } from './cellText.js'

const FILE_EXTENSION = /\.[a-z]{3,4}$/i
// Matches the end of "arch-2", "arch (2)", "arch copy" and "arch - Copy 2".
const COPY_SUFFIX = /(?:[\s_-]+copy(?: ?\(?\d{1,2}\)?)?|\(\d{1,2}\)|(\D)\d{1,2})$/i

const getBaseName = (fileName) => fileName.replace(FILE_EXTENSION, '').trim()

/** Ignores case, accents, spacing and punctuation, except between two numbers. */
const getMatchKey = (name) =>
  tokenizeText(name.replace(/['’]/g, ''))
    .join(' ')
    .replace(/(\D) | (?=\D)/g, '$1')

/** Returns the keys that an item's name may have to match `fileName`, best first. */
function getFileKeys(fileName) {
  const baseName = getBaseName(fileName)
  return [baseName, baseName.replace(COPY_SUFFIX, '$1')].map(getMatchKey).filter(Boolean)
}

/** Returns `findItems(fileName)`, which returns every item that is named like the file. */
export function createFileNameMatcher(items) {
  const itemsByKey = groupByKey(items, (item) => getMatchKey(item.name))
  return function findItems(fileName) {
    const matchingKey = getFileKeys(fileName).find((key) => itemsByKey.has(key))
    return itemsByKey.get(matchingKey) ?? []
  }
}

/** Turns "gold_moon-arch.jpg" into "Gold moon arch". */
export function suggestItemName(fileName) {
  const name = cleanLine(getBaseName(fileName).replace(/[_-]/g, ' ')) || 'New item'
  return truncateText(capitalizeText(name), LIMITS.name)
}

const isUnassigned = (photo) => !photo.target && !photo.isLeftOut

/** A photo that is named like several items belongs to one of them, so it makes no new item. */
export const needsNewItem = (photo) => isUnassigned(photo) && !photo.matchCount

/** Returns unassigned photos first, then by name, so "arch.jpg" becomes the cover before "arch-2.jpg". */
export const sortPhotos = (photos) =>
  [...photos].sort(
    (a, b) =>
      Number(isUnassigned(b)) - Number(isUnassigned(a)) ||
      compareNames(suggestItemName(a.fileName), suggestItemName(b.fileName)),
  )

/** Gives each unmatched photo a new item. "arch.jpg" and "arch-2.jpg" share one. */
export function assignNewItems(photos, generateId) {
  const unmatchedPhotos = photos.filter(needsNewItem)
  const fileNamesByKey = new Map(
    unmatchedPhotos.map(({ fileName }) => [getFileKeys(fileName)[0], fileName]),
  )
  const targetsByKey = new Map()

  function getTarget({ photoName, fileName }) {
    const [ownKey = photoName, baseKey = ownKey] = getFileKeys(fileName)
    const key = fileNamesByKey.has(baseKey) ? baseKey : ownKey
    if (!targetsByKey.has(key)) {
      const name = suggestItemName(fileNamesByKey.get(key) ?? fileName)
      targetsByKey.set(key, { id: generateId(), newItem: { name, qtyOwned: 1 } })
    }
    return targetsByKey.get(key)
  }
  return photos.map((photo) =>
    needsNewItem(photo) ? { ...photo, target: getTarget(photo) } : photo,
  )
}

/**
 * `items` is a Map by id. Returns `{ rows, groups }`. A row is a photo with an `itemName` and a
 * `status` of 'unassigned', 'leftOut', 'full', 'existing' or 'new'.
 * A group is `{ target, photoNames }`.
 */
export function planPhotoBatch(photos, items) {
  const groupsById = new Map()
  const rows = photos.map((photo) => {
    const { target, photoName } = photo
    const item = items.get(target?.id) ?? target?.newItem
    if (!item) return { ...photo, status: photo.isLeftOut ? 'leftOut' : 'unassigned' }
    const photoNames = groupsById.get(target.id)?.photoNames ?? []
    if ((item.photoUrls?.length ?? 0) + photoNames.length >= LIMITS.photosPerItem) {
      return { ...photo, status: 'full', itemName: item.name }
    }
    groupsById.set(target.id, { target, photoNames: [...photoNames, photoName] })
    return { ...photo, status: target.newItem ? 'new' : 'existing', itemName: item.name }
  })
  return { rows, groups: [...groupsById.values()] }
}
