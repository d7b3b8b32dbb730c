// An inverted index over documents. Each has a list of field texts, and a key that is never reused.
import { createVocabulary } from './vocabulary.js'

export function createInvertedIndex() {
  const vocabulary = createVocabulary()
  const fieldTermsByKey = new Map()

  /** Posts `key` only under the first field that contains a term, which is its best rank. */
  function addDocument(key, fieldTexts) {
    const fieldTerms = fieldTexts.map(vocabulary.internText)
    fieldTerms.forEach((terms, fieldIndex) => {
      terms.forEach((term) => {
        if (term.lastKey === key) return
        term.lastKey = key
        const keys = term.postings[fieldIndex]
        if (keys) keys.push(key)
        else term.postings[fieldIndex] = [key]
      })
    })
    fieldTermsByKey.set(key, fieldTerms)
  }

  /** Filters each affected term's postings once. It ignores the `removedKeys` that are not indexed. */
  function removeDocuments(removedKeys) {
    const affectedTerms = new Set()
    for (const key of removedKeys) {
      fieldTermsByKey.get(key)?.forEach((terms) => terms.forEach(affectedTerms.add, affectedTerms))
      fieldTermsByKey.delete(key)
    }
    const removedKeySet = new Set(removedKeys)
    for (const term of affectedTerms) {
      term.postings = term.postings.map((keys) => keys.filter((key) => !removedKeySet.has(key)))
    }
  }

  return {
    vocabulary,
    addDocument,
    removeDocuments,
    getFieldTerms: (key) => fieldTermsByKey.get(key),
  }
}
