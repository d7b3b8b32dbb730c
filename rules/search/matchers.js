// Expands each query word into matchers. A matcher is `{ keySets, cost, synonym }`: the documents that
// match the word in one way and in one field. A lower cost ranks higher.
import { findCompoundTerms } from './compounds.js'
import { isUnsegmented, stemWord } from './tokens.js'

// The field index is added to these. The gaps exceed any sum of lower costs in one query.
const COSTS = { exact: 0, prefix: 1e3, synonym: 1e6, typo: 1e9, typoSynonym: 1e12 }
const MIN_TYPO_LENGTH = 4
// A shorter word that has matches is assumed correct: "vase" is not a typo for "base".
const MIN_TYPO_LENGTH_WITH_MATCHES = 7

function createMatchers(terms, baseCost, synonym) {
  const matchersByField = []
  terms.forEach((term) => {
    term.postings.forEach((keySet, fieldIndex) => {
      if (keySet.size === 0) return
      matchersByField[fieldIndex] ??= { keySets: [], cost: baseCost + fieldIndex, synonym }
      matchersByField[fieldIndex].keySets.push(keySet)
    })
  })
  return matchersByField.filter(Boolean)
}

function createSynonymMatchers(index, synonyms, baseCost) {
  const matchers = []
  for (const { label, stems } of synonyms) {
    const term = index.findPhrase(stems)
    if (term) matchers.push(...createMatchers([term], baseCost, label))
  }
  return matchers
}

/** Returns the exact, prefix and synonym matchers of each word. A compound ranks as a prefix. */
export function buildMatchers(index, thesaurus, words) {
  const stems = words.map(stemWord)
  const synonymsByWord = thesaurus.findSynonyms(stems.map((stem) => [stem]))
  const compoundTermsByWord = findCompoundTerms(index, words)
  return words.map((word, wordIndex) => {
    const exactTerm = index.vocabulary.findByStem(stems[wordIndex])
    const isPrefix = wordIndex === words.length - 1 || isUnsegmented(word)
    const prefixTerms = new Set(isPrefix ? index.vocabulary.findByPrefix(word) : [])
    prefixTerms.delete(exactTerm)
    return [
      ...createMatchers(exactTerm ? [exactTerm] : [], COSTS.exact),
      ...createMatchers(prefixTerms, COSTS.prefix),
      ...createMatchers(compoundTermsByWord[wordIndex], COSTS.prefix),
      ...createSynonymMatchers(index, synonymsByWord[wordIndex], COSTS.synonym),
    ]
  })
}

function isPossibleTypo(word, matchers) {
  const minLength = matchers.length > 0 ? MIN_TYPO_LENGTH_WITH_MATCHES : MIN_TYPO_LENGTH
  return word.length >= minLength && !/^\d/.test(word)
}

/** Returns each word's additional matchers: typos, and synonyms of a misspelled or incomplete word. */
export function buildFuzzyMatchers(index, thesaurus, words, matchersByWord) {
  const isTypoByWord = words.map((word, wordIndex) =>
    isPossibleTypo(word, matchersByWord[wordIndex]),
  )
  const stemsByWord = words.map((word, wordIndex) => {
    const stems = [stemWord(word)]
    if (isTypoByWord[wordIndex]) stems.push(...thesaurus.stemList.findByTypo(word))
    const isIncomplete = wordIndex === words.length - 1 && matchersByWord[wordIndex].length === 0
    if (isIncomplete) stems.push(...thesaurus.stemList.findByPrefix(word))
    return stems
  })

  return thesaurus.findSynonyms(stemsByWord).map((synonyms, wordIndex) => {
    const typoTerms = isTypoByWord[wordIndex] ? index.vocabulary.findByTypo(words[wordIndex]) : []
    const usedLabels = matchersByWord[wordIndex].map((matcher) => matcher.synonym)
    const newSynonyms = synonyms.filter(({ label }) => !usedLabels.includes(label))
    return [
      ...createMatchers(typoTerms, COSTS.typo),
      ...createSynonymMatchers(index, newSynonyms, COSTS.typoSynonym),
    ]
  })
}
