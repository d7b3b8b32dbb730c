// A match is the documents that contain any of some terms. It is an array, in field order, with one
// `{ fieldIndex, keys, filterKeys, getSortedKeys }` for each field that has documents.
import { concatLists, removeDuplicates } from './keyLists.js'

// Up to this many linear searches of an array cost less than building a Set from it.
const MAX_LINEAR_SEARCH_COUNT = 16

/** Returns a function that filters its argument to the members of `keys`. */
function createKeyFilter(keys) {
  let keySet
  return (candidateKeys) => {
    if (!keySet && candidateKeys.length <= MAX_LINEAR_SEARCH_COUNT) {
      return candidateKeys.filter((key) => keys.includes(key))
    }
    keySet ??= new Set(keys)
    return candidateKeys.filter(keySet.has, keySet)
  }
}

/**
 * Ignores the `terms` that are undefined. A document is in `keys` once for each of its terms, but in
 * `getSortedKeys()` only once, under its first field.
 */
export function createMatch(terms, sortKeys) {
  const listsByField = []
  function addKeys(keys, fieldIndex) {
    if (keys.length === 0) return
    listsByField[fieldIndex] ??= []
    listsByField[fieldIndex].push(keys)
  }
  terms.forEach((term) => term?.postings.forEach(addKeys))

  const keysByField = listsByField.map(concatLists)
  let sortedKeysByField
  const fields = keysByField.map((keys, fieldIndex) => ({
    fieldIndex,
    keys,
    filterKeys: createKeyFilter(keys),
    getSortedKeys() {
      sortedKeysByField ??= removeDuplicates(keysByField).map(sortKeys)
      return sortedKeysByField[fieldIndex]
    },
  }))
  return fields.filter(Boolean)
}
