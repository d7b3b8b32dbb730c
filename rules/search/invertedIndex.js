// An inverted index over documents that have a string key and a list of field texts.
import { intersectSets } from './collections.js'
import { createVocabulary } from './vocabulary.js'

function containsSequence(terms, sequence) {
  let start = terms.indexOf(sequence[0])
  while (start >= 0) {
    if (sequence.every((term, offset) => terms[start + offset] === term)) return true
    start = terms.indexOf(sequence[0], start + 1)
  }
  return false
}

export function createInvertedIndex() {
  const vocabulary = createVocabulary()
  const fieldTermsByKey = new Map()
  const phraseTermCache = new Map()

  function addDocument(key, fieldTexts) {
    const fieldTerms = fieldTexts.map(vocabulary.internText)
    fieldTerms.forEach((terms, fieldIndex) => {
      terms.forEach(({ postings }) => {
        postings[fieldIndex] ??= new Set()
        postings[fieldIndex].add(key)
      })
    })
    fieldTermsByKey.set(key, fieldTerms)
    phraseTermCache.clear()
  }

  /** Does nothing when `key` is not indexed. */
  function removeDocument(key) {
    fieldTermsByKey.get(key)?.forEach((terms, fieldIndex) => {
      terms.forEach(({ postings }) => postings[fieldIndex].delete(key))
    })
    fieldTermsByKey.delete(key)
    phraseTermCache.clear()
  }

  function buildPhraseTerm(sequence) {
    const postings = sequence[0].postings.map((firstKeys, fieldIndex) => {
      const candidateKeys = intersectSets(firstKeys, sequence[1].postings[fieldIndex] ?? new Set())
      const hasPhrase = (key) => containsSequence(fieldTermsByKey.get(key)[fieldIndex], sequence)
      return new Set(candidateKeys.filter(hasPhrase))
    })
    return { postings }
  }

  /** Returns a term for the documents that contain `stems` consecutively, or undefined. */
  function findPhrase(stems) {
    const sequence = stems.map(vocabulary.findByStem)
    if (sequence.includes(undefined)) return undefined
    if (sequence.length === 1) return sequence[0]
    const cacheKey = stems.join(' ')
    if (!phraseTermCache.has(cacheKey)) phraseTermCache.set(cacheKey, buildPhraseTerm(sequence))
    return phraseTermCache.get(cacheKey)
  }

  return { vocabulary, addDocument, removeDocument, findPhrase }
}
