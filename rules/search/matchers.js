// Expands each query word into matchers. A matcher is `{ match, field, cost, synonym }`: the documents
// that match the word in one way and in one field. A lower cost ranks higher.
import { matchJoinedWords } from './compounds.js'
import { isNumber, isUnsegmented, stemWord } from './tokens.js'

// The field index is added to these. The gaps exceed any sum of lower costs in one query.
const COSTS = { exact: 0, prefix: 1e3, synonym: 1e6, typo: 1e9, typoSynonym: 1e12 }
const MIN_TYPO_LENGTH = 4
// A shorter word that has matches is assumed correct: "vase" is not a typo for "base".
const MIN_TYPO_LENGTH_WITH_MATCHES = 7

function addMatchers(matchers, match, baseCost, synonym) {
  if (match.length === 0) return
  match.forEach((field) =>
    matchers.push({ match, field, cost: baseCost + field.fieldIndex, synonym }),
  )
}

function addSynonymMatchers(matchers, reader, synonyms, baseCost) {
  synonyms.forEach(({ label, stemmedText }) => {
    addMatchers(matchers, reader.matchPhrase(stemmedText), baseCost, label)
  })
}

/** Returns the exact, prefix and synonym matchers of each word. A compound ranks as a prefix. */
export function buildMatchers(reader, thesaurus, words) {
  const stems = words.map(stemWord)
  const synonymsByWord = thesaurus.findSynonyms(stems.map((stem) => [stem]))
  const joinedMatches = words.map((_, wordIndex) => matchJoinedWords(reader, words, wordIndex))
  return words.map((word, wordIndex) => {
    const matchers = []
    const isPrefix = wordIndex === words.length - 1 || isUnsegmented(word)
    addMatchers(matchers, reader.matchStem(stems[wordIndex]), COSTS.exact)
    if (isPrefix) addMatchers(matchers, reader.matchCompletions(word), COSTS.prefix)
    addMatchers(matchers, reader.matchSplitWord(word), COSTS.prefix)
    addMatchers(matchers, joinedMatches[wordIndex], COSTS.prefix)
    if (wordIndex > 0) addMatchers(matchers, joinedMatches[wordIndex - 1], COSTS.prefix)
    addSynonymMatchers(matchers, reader, synonymsByWord[wordIndex], COSTS.synonym)
    return matchers
  })
}

function isPossibleTypo(word, matchers) {
  const minLength = matchers.length > 0 ? MIN_TYPO_LENGTH_WITH_MATCHES : MIN_TYPO_LENGTH
  return word.length >= minLength && !isNumber(word)
}

/** Returns each word's additional matchers: typos, and synonyms of a misspelled or incomplete word. */
export function buildFuzzyMatchers(reader, thesaurus, words, matchersByWord) {
  const isTypoByWord = words.map((word, wordIndex) =>
    isPossibleTypo(word, matchersByWord[wordIndex]),
  )
  const stemsByWord = words.map((word, wordIndex) => {
    const stems = [stemWord(word)]
    if (isTypoByWord[wordIndex]) stems.push(...thesaurus.findStemsByTypo(word))
    const isIncomplete = wordIndex === words.length - 1 && matchersByWord[wordIndex].length === 0
    if (isIncomplete) stems.push(...thesaurus.findStemsByPrefix(word))
    return stems
  })

  return thesaurus.findSynonyms(stemsByWord).map((synonyms, wordIndex) => {
    const typoMatch = isTypoByWord[wordIndex] ? reader.matchTypo(words[wordIndex]) : []
    const usedLabels = matchersByWord[wordIndex].map((matcher) => matcher.synonym)
    const newSynonyms = synonyms.filter(({ label }) => !usedLabels.includes(label))
    const matchers = []
    addMatchers(matchers, typoMatch, COSTS.typo)
    addSynonymMatchers(matchers, reader, newSynonyms, COSTS.typoSynonym)
    return matchers
  })
}
