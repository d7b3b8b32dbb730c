// An inverted index over documents. Each has a list of field texts, and a key of any type.
import { intersectSets } from './setOperations.js'
import { createVocabulary } from './vocabulary.js'

function containsSequence(terms, sequence) {
  let start = terms.indexOf(sequence[0])
  while (start >= 0) {
    if (sequence.every((term, offset) => terms[start + offset] === term)) return true
    start = terms.indexOf(sequence[0], start + 1)
  }
  return false
}

const findCommonKeys = (firstTerm, secondTerm) =>
  firstTerm.postings.flatMap((firstSet) =>
    secondTerm.postings.flatMap((secondSet) => intersectSets(firstSet, secondSet)),
  )

export function createInvertedIndex() {
  const vocabulary = createVocabulary()
  const fieldTermsByKey = new Map()
  const phraseTermCache = new Map()
  // Incremented per added document, so that addPosting detects a repeated term without a Set.
  let documentNumber = 0

  /** Posts a document only under the first field that contains `term`, which is its best rank. */
  function addPosting(term, key, fieldIndex) {
    if (term.lastDocumentNumber === documentNumber) return
    term.lastDocumentNumber = documentNumber
    term.postings[fieldIndex] ??= new Set()
    term.postings[fieldIndex].add(key)
  }

  function addDocument(key, fieldTexts) {
    documentNumber += 1
    const fieldTerms = fieldTexts.map(vocabulary.internText)
    fieldTerms.forEach((terms, fieldIndex) => {
      terms.forEach((term) => {
        addPosting(term, key, fieldIndex)
        addPosting(term.initialTerm, key, fieldIndex)
      })
    })
    fieldTermsByKey.set(key, fieldTerms)
    phraseTermCache.clear()
  }

  /** Does nothing when `key` is not indexed. */
  function removeDocument(key) {
    for (const term of fieldTermsByKey.get(key)?.flat() ?? []) {
      term.postings.forEach((keySet) => keySet.delete(key))
      term.initialTerm.postings.forEach((keySet) => keySet.delete(key))
    }
    fieldTermsByKey.delete(key)
    phraseTermCache.clear()
  }

  function buildPhraseTerm(stems) {
    const sequence = stems.map(vocabulary.findByStem)
    if (sequence.includes(undefined)) return undefined
    if (sequence.length === 1) return sequence[0]
    const postings = []
    for (const key of findCommonKeys(sequence[0], sequence[1])) {
      const fieldIndex = fieldTermsByKey
        .get(key)
        .findIndex((terms) => containsSequence(terms, sequence))
      if (fieldIndex < 0) continue
      postings[fieldIndex] ??= new Set()
      postings[fieldIndex].add(key)
    }
    return { postings }
  }

  /** Returns a term for the documents that contain `stems` consecutively. */
  function findPhrase(stems) {
    const phrase = stems.join(' ')
    if (!phraseTermCache.has(phrase)) phraseTermCache.set(phrase, buildPhraseTerm(stems))
    return phraseTermCache.get(phrase)
  }

  return { vocabulary, addDocument, removeDocument, findPhrase }
}
