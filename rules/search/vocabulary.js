// The term dictionary. A term represents every spelling that has one stem. `term.postings[fieldIndex]`
// is the Set of keys of the documents in which the term first occurs in that field.
import { isUnsegmented, stemWord, tokenizeText } from './tokens.js'
import { createWordList } from './wordList.js'

const INCH_MARK = /(\d)(?:["”″]|['’]{2})/g
const FOOT_MARK = /(\d)['’′](?!s)/g

/** Spells out the symbols of a size, which tokenization would drop: 8' × 30" is "8 ft x 30 inch". */
const expandSizeSymbols = (text) =>
  text.replace(INCH_MARK, '$1 inch ').replace(FOOT_MARK, '$1 ft ').replace(/×/g, ' x ')

const createTerm = (initialTerm) => ({ postings: [], lastDocumentNumber: 0, initialTerm })

export function createVocabulary() {
  const termsByStem = new Map()
  const termsBySpelling = new Map()
  const termsByInitial = new Map()
  const termsByChunk = new Map()
  const spellings = createWordList()
  const unsegmentedSpellings = []

  const getTerms = (words) => words.map((word) => termsBySpelling.get(word))

  // A one-letter prefix matches hundreds of terms, so their union is indexed as a term of its own.
  function internInitial(initial) {
    if (!termsByInitial.has(initial)) termsByInitial.set(initial, createTerm())
    return termsByInitial.get(initial)
  }

  function internWord(word) {
    if (termsBySpelling.has(word)) return termsBySpelling.get(word)
    const stem = stemWord(word)
    const term = termsByStem.get(stem) ?? createTerm(internInitial(word[0]))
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
      if (!termsByChunk.has(chunk)) {
        termsByChunk.set(chunk, tokenizeText(expandSizeSymbols(chunk)).map(internWord))
      }
      terms.push(...termsByChunk.get(chunk))
    })
    return terms
  }

  function findByPrefix(prefix) {
    // In an unsegmented script a word can start anywhere in a spelling.
    if (isUnsegmented(prefix)) {
      return getTerms(unsegmentedSpellings.filter((spelling) => spelling.includes(prefix)))
    }
    if (termsByInitial.has(prefix)) return [termsByInitial.get(prefix)]
    return getTerms(spellings.findByPrefix(prefix))
  }

  return {
    internText,
    findByPrefix,
    findByStem: (stem) => termsByStem.get(stem),
    findByTypo: (typo) => getTerms(spellings.findByTypo(typo)),
  }
}
