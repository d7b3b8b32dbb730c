// Finds the documents that match every query word, as buckets `{ keys, cost, synonym }` in rank order.
// The documents in one bucket matched each word through the same matcher.
import { removeDuplicates } from './keyLists.js'
import { buildFuzzyMatchers, buildMatchers } from './matchers.js'

// Typos are matched only when a query has fewer results than this.
const MIN_RESULT_COUNT = 3
const STOP_WORDS = new Set(['and', 'by', 'for', 'of', 'the', 'with'])

const compareCosts = (a, b) => a.cost - b.cost
const isEmpty = (list) => list.length === 0
const countPostings = (matchers) =>
  matchers.reduce((count, { field }) => count + field.keys.length, 0)

/** Keeps each document only in the first of `buckets` that contains it. */
function deduplicateBuckets(buckets) {
  const keyLists = removeDuplicates(buckets.map((bucket) => bucket.keys))
  return buckets.map(({ cost, synonym }, index) => ({ keys: keyLists[index], cost, synonym }))
}

/** Splits each bucket by the first of `matchers` that contains each document, and drops the others. */
function splitBuckets(buckets, matchers) {
  const nextBuckets = []
  buckets.forEach((bucket) => {
    let remainingKeys = bucket.keys
    for (let index = 0; index < matchers.length; index++) {
      const { field, cost, synonym } = matchers[index]
      const keys = field.filterKeys(remainingKeys)
      if (keys.length === 0) continue
      nextBuckets.push({ keys, cost: bucket.cost + cost, synonym: bucket.synonym ?? synonym })
      if (keys.length === remainingKeys.length || index === matchers.length - 1) break
      const matchedKeys = new Set(keys)
      remainingKeys = remainingKeys.filter((key) => !matchedKeys.has(key))
    }
  })
  return nextBuckets
}

/** One word can match most of the catalog, so this uses the keys that its matches keep sorted. */
function matchOneWord(matchers) {
  const buckets = matchers.map(({ field, cost, synonym }) => ({
    keys: field.getSortedKeys(),
    cost,
    synonym,
  }))
  const isSingleMatch = matchers.length === matchers[0].match.length
  return isSingleMatch ? buckets : deduplicateBuckets(buckets)
}

function matchSeveralWords(reader, matchersByWord) {
  // Starting from the rarest word minimizes the number of candidates.
  const rarestFirst = [...matchersByWord].sort((a, b) => countPostings(a) - countPostings(b))
  const candidates = rarestFirst[0].map(({ field, cost, synonym }) => ({
    keys: field.keys,
    cost,
    synonym,
  }))
  const buckets = deduplicateBuckets(rarestFirst.slice(1).reduce(splitBuckets, candidates))
  buckets.forEach(({ keys }) => reader.sortKeys(keys))
  return buckets.sort(compareCosts)
}

function matchAllWords(reader, matchersByWord) {
  if (matchersByWord.some(isEmpty)) return []
  matchersByWord.forEach((matchers) => matchers.sort(compareCosts))
  if (matchersByWord.length === 1) return matchOneWord(matchersByWord[0])
  return matchSeveralWords(reader, matchersByWord)
}

function matchQuery(reader, thesaurus, words) {
  const matchersByWord = buildMatchers(reader, thesaurus, words)
  const buckets = matchAllWords(reader, matchersByWord)
  const resultCount = buckets.reduce((count, { keys }) => count + keys.length, 0)
  if (resultCount >= MIN_RESULT_COUNT) return buckets

  const fuzzyMatchersByWord = buildFuzzyMatchers(reader, thesaurus, words, matchersByWord)
  if (fuzzyMatchersByWord.every(isEmpty)) return buckets
  return matchAllWords(
    reader,
    matchersByWord.map((matchers, wordIndex) => matchers.concat(fuzzyMatchersByWord[wordIndex])),
  )
}

/**
 * `words` is a non-empty list of normalized query words. Stop words are optional, so "mr and mrs"
 * finds "Mr & Mrs". The whole query is matched too, because a synonym phrase may contain one.
 */
export function rankDocuments(reader, thesaurus, words) {
  const buckets = matchQuery(reader, thesaurus, words)
  const contentWords = words.filter((word) => !STOP_WORDS.has(word))
  if (contentWords.length === 0 || contentWords.length === words.length) return buckets

  const contentBuckets = matchQuery(reader, thesaurus, contentWords)
  return deduplicateBuckets(buckets.concat(contentBuckets).sort(compareCosts))
}
