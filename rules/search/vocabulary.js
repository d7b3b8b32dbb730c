// The term dictionary. A term represents every spelling that has one stem. `term.postings[fieldIndex]`
// lists the keys of the documents in which the term first occurs in that field.
import { concatLists } from './keyLists.js'
import { memoize } from './memoize.js'
import { isUnsegmented, stemWord, tokenizeText } from './tokens.js'
import { createWordList } from './wordList.js'

const SIZE_SYMBOL = /["”″'’′×]/
const INCH_MARK = /(\d)(?:["”″]|['’]{2})/g
const FOOT_MARK = /(\d)['’′](?!s)/g

/** Spells out the symbols of a size, which tokenization would drop: 8' × 30" is "8 ft x 30 inch". */
function expandSizeSymbols(text) {
  if (!SIZE_SYMBOL.test(text)) return text
  return text.replace(INCH_MARK, '$1 inch ').replace(FOOT_MARK, '$1 ft ').replace(/×/g, ' x ')
}

export function createVocabulary() {
  const termsByStem = new Map()
  const termsBySpelling = new Map()
  const spellings = createWordList()
  const unsegmentedSpellings = []

  const getTerms = (words) => words.map((word) => termsBySpelling.get(word))

  function internWord(word) {
    if (termsBySpelling.has(word)) return termsBySpelling.get(word)
    const stem = stemWord(word)
    const term = termsByStem.get(stem) ?? { postings: [], lastKey: null }
    termsByStem.set(stem, term)
    termsBySpelling.set(word, term)
    spellings.addWord(word)
    if (isUnsegmented(word)) unsegmentedSpellings.push(word)
    if (stem !== word) internWord(stem)
    return term
  }

  const internChunk = memoize((chunk) => tokenizeText(expandSizeSymbols(chunk)).map(internWord))

  /** Returns the terms of `text` in order. Each distinct space-separated chunk is tokenized once. */
  const internText = (text) => concatLists(text.split(' ').map(internChunk))

  function findByPrefix(prefix) {
    // In an unsegmented script a word can start anywhere in a spelling.
    if (isUnsegmented(prefix)) {
      return getTerms(unsegmentedSpellings.filter((spelling) => spelling.includes(prefix)))
    }
    return getTerms(spellings.findByPrefix(prefix))
  }

  return {
    internText,
    findByPrefix,
    findByStem: (stem) => termsByStem.get(stem),
    findByTypo: (typo) => getTerms(spellings.findByTypo(typo)),
  }
}
