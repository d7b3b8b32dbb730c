// The term dictionary. A term represents every spelling that has one stem, and `term.postings` holds,
// for each field index, the Set of document keys that contain the term in that field.
import { isUnsegmented, stemWord, tokenizeText } from './tokens.js'
import { createWordList } from './wordList.js'

export function createVocabulary() {
  const termsByStem = new Map()
  const termsBySpelling = new Map()
  const termsByChunk = new Map()
  const spellings = createWordList()
  const unsegmentedSpellings = []

  const getTerms = (words) => words.map((word) => termsBySpelling.get(word))

  function internWord(word) {
    if (termsBySpelling.has(word)) return termsBySpelling.get(word)
    const stem = stemWord(word)
    const term = termsByStem.get(stem) ?? { postings: [] }
    termsByStem.set(stem, term)
    termsBySpelling.set(word, term)
    spellings.addWord(word)
    if (isUnsegmented(word)) unsegmentedSpellings.push(word)
    if (stem !== word) internWord(stem)
    return term
  }

  /** Returns the terms of `text` in order. Each distinct space-separated chunk is tokenized once. */
  function internText(text) {
    const terms = []
    text.split(' ').forEach((chunk) => {
      if (!termsByChunk.has(chunk)) termsByChunk.set(chunk, tokenizeText(chunk).map(internWord))
      terms.push(...termsByChunk.get(chunk))
    })
    return terms
  }

  /** In an unsegmented script a word can start anywhere in a spelling, so it matches as a substring. */
  function findByPrefix(prefix) {
    if (!isUnsegmented(prefix)) return getTerms(spellings.findByPrefix(prefix))
    return getTerms(unsegmentedSpellings.filter((spelling) => spelling.includes(prefix)))
  }

  return {
    internText,
    findByPrefix,
    findByStem: (stem) => termsByStem.get(stem),
    findByTypo: (typo) => getTerms(spellings.findByTypo(typo)),
  }
}
