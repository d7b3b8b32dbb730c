// Finds the match of a word, phrase, prefix or typo in an index. A match is built on first use, which
// keeps indexing cheap, and is then cached, so a reader is valid only until its index changes.
import { findSplitStems } from './compounds.js'
import { concatLists } from './keyLists.js'
import { createMatch } from './match.js'
import { memoize } from './memoize.js'
import { stemWord } from './tokens.js'

function containsSequence(terms, sequence) {
  let start = terms.indexOf(sequence[0])
  while (start >= 0) {
    if (sequence.every((term, offset) => terms[start + offset] === term)) return true
    start = terms.indexOf(sequence[0], start + 1)
  }
  return false
}

const intersectFields = (first, second) =>
  first.keys.length < second.keys.length
    ? first.filterKeys(second.keys)
    : second.filterKeys(first.keys)

/** `compareKeys` is the order of the documents within one rank. */
export function createIndexReader({ vocabulary, getFieldTerms }, compareKeys) {
  const sortKeys = (keys) => keys.sort(compareKeys)
  const matchTerms = (terms) => createMatch(terms, sortKeys)
  const findExactTerm = (word) => vocabulary.findByStem(stemWord(word))
  const matchStem = memoize((stem) => matchTerms([vocabulary.findByStem(stem)]))

  function findCommonKeys(firstStem, secondStem) {
    const keyLists = matchStem(firstStem).flatMap((first) =>
      matchStem(secondStem).map((second) => intersectFields(first, second)),
    )
    return concatLists(keyLists)
  }

  /** Returns a term for the documents that contain two or more `stems` consecutively. */
  function buildPhraseTerm(stems) {
    const sequence = stems.map(vocabulary.findByStem)
    if (sequence.includes(undefined)) return undefined
    const hasPhrase = (terms) => containsSequence(terms, sequence)
    const postings = []
    findCommonKeys(stems[0], stems[1]).forEach((key) => {
      const fieldIndex = getFieldTerms(key).findIndex(hasPhrase)
      if (fieldIndex < 0) return
      postings[fieldIndex] ??= []
      postings[fieldIndex].push(key)
    })
    return { postings }
  }

  function matchPhrase(stemmedText) {
    const stems = stemmedText.split(' ')
    return stems.length === 1 ? matchStem(stems[0]) : matchTerms([buildPhraseTerm(stems)])
  }

  /** Matches the terms that start with `word`, except its own. */
  function matchCompletions(word) {
    const terms = new Set(vocabulary.findByPrefix(word))
    terms.delete(findExactTerm(word))
    return matchTerms(terms)
  }

  return {
    sortKeys,
    matchStem,
    matchPhrase: memoize(matchPhrase),
    matchCompletions: memoize(matchCompletions),
    matchPrefix: memoize((word) =>
      matchTerms([findExactTerm(word), ...vocabulary.findByPrefix(word)]),
    ),
    matchSplitWord: memoize((word) =>
      matchTerms(findSplitStems(vocabulary, word).map(buildPhraseTerm)),
    ),
    matchTypo: memoize((word) => matchTerms(vocabulary.findByTypo(word))),
  }
}
