// Finds the documents that match every query word, as buckets `{ keys, cost, synonym }` in rank order.
// The documents in one bucket matched each word through the same matcher.
import { buildFuzzyMatchers, buildMatchers } from './matchers.js'
import { extractIntersection } from './setOperations.js'

// Typos are matched only when a query has fewer results than this.
const MIN_RESULT_COUNT = 3
const STOP_WORDS = new Set(['and', 'by', 'for', 'of', 'the', 'with'])

const sortByCost = (list) => [...list].sort((a, b) => a.cost - b.cost)

function countPostings(matchers) {
  let postingCount = 0
  for (const { keySets } of matchers) {
    postingCount = keySets.reduce((count, keys) => count + keys.size, postingCount)
  }
  return postingCount
}

/** Puts each document in the bucket of the first of `matchers` that contains it. */
function createBuckets(matchers) {
  // A Set keeps insertion order, so each matcher's new keys form one contiguous range of the union.
  const union = new Set()
  const ranges = matchers.map(({ keySets, cost, synonym }) => {
    const start = union.size
    keySets.forEach((keySet) => keySet.forEach(union.add, union))
    return { start, end: union.size, cost, synonym }
  })
  const keys = Array.from(union)
  return ranges.map(({ start, end, cost, synonym }) => ({
    keys: keys.slice(start, end),
    cost,
    synonym,
  }))
}

/** Splits `bucket` by the first of `matchers` that contains each document, and drops the others. */
function splitBucket(bucket, matchers) {
  const remainingKeys = new Set(bucket.keys)
  const buckets = []
  for (const { keySets, cost, synonym } of matchers) {
    if (remainingKeys.size === 0) break
    const keys = [].concat(...keySets.map((keySet) => extractIntersection(remainingKeys, keySet)))
    if (keys.length === 0) continue
    buckets.push({ keys, cost: bucket.cost + cost, synonym: bucket.synonym ?? synonym })
  }
  return buckets
}

function matchAllWords(matchersByWord) {
  // Starting from the rarest word minimizes the number of candidates.
  const [rarestMatchers, ...otherMatchers] = matchersByWord
    .map(sortByCost)
    .sort((a, b) => countPostings(a) - countPostings(b))
  let buckets = createBuckets(rarestMatchers)
  for (const matchers of otherMatchers) {
    buckets = buckets.flatMap((bucket) => splitBucket(bucket, matchers))
  }
  return sortByCost(buckets)
}

function matchQuery(index, thesaurus, words) {
  const matchersByWord = buildMatchers(index, thesaurus, words)
  const buckets = matchAllWords(matchersByWord)
  const resultCount = buckets.reduce((count, { keys }) => count + keys.length, 0)
  if (resultCount >= MIN_RESULT_COUNT) return buckets

  const fuzzyMatchersByWord = buildFuzzyMatchers(index, thesaurus, words, matchersByWord)
  if (fuzzyMatchersByWord.flat().length === 0) return buckets
  return matchAllWords(
    matchersByWord.map((matchers, wordIndex) => matchers.concat(fuzzyMatchersByWord[wordIndex])),
  )
}

/**
 * `words` is a non-empty list of normalized query words. Stop words are optional, so "mr and mrs"
 * finds "Mr & Mrs". The whole query is matched too, because a synonym phrase may contain one.
 */
export function rankDocuments(index, thesaurus, words) {
  const buckets = matchQuery(index, thesaurus, words)
  const contentWords = words.filter((word) => !STOP_WORDS.has(word))
  if (contentWords.length === 0 || contentWords.length === words.length) return buckets

  const allBuckets = sortByCost([...buckets, ...matchQuery(index, thesaurus, contentWords)])
  return createBuckets(allBuckets.map((bucket) => ({ ...bucket, keySets: [bucket.keys] })))
}
