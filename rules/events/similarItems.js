// Ranks the items that could substitute for another, by category and by the words in their names.
import { stemWord, tokenizeText } from '../search/tokens.js'

const MAX_CANDIDATES = 200
const MAX_PRICE_RATIO = 2.5
const HEAD_NOUN_SCORE = 4
const CATEGORY_SCORE = 4
const QUALIFIER_SEPARATOR = /[,(]|\s[-–]\s|\s(?:with|for|in|on)\s/i
const PACKAGING_NOUNS = new Set(['set', 'pair', 'duo', 'trio', 'pack', 'bundle', 'kit'])

const getStems = (text) => tokenizeText(text).map(stemWord)

/** Returns the head noun of `itemName`: "chair" in "Gold chairs", "vase" in "Vase, tall, gold". */
export function getHeadNoun(itemName) {
  const [mainPhrase] = itemName.split(QUALIFIER_SEPARATOR)
  // Words of up to 2 characters are usually units, such as "cm" or "ft".
  const nouns = getStems(mainPhrase).filter((stem) => stem.length > 2 && !/^\d/.test(stem))
  return nouns.filter((noun) => !PACKAGING_NOUNS.has(noun)).at(-1) ?? itemName
}

// A large price difference marks an accessory or an unrelated item, such as a sash for a chair.
function hasComparablePrice(item, candidate) {
  const prices = [Number(item.rentalPrice), Number(candidate.rentalPrice)]
  return Math.max(...prices) <= Math.min(...prices) * MAX_PRICE_RATIO
}

/**
 * Returns `{ similarItems, categoryItems }`: items with at least `minQty` owned, most similar first.
 * `nounMatchIds` are the search results for the item's head noun, and `items` is a Map by id.
 */
export function rankSimilarItems({ itemId, minQty, nounMatchIds, items }) {
  const item = items.get(itemId)
  if (!item) return { similarItems: [], categoryItems: [] }
  const headNoun = getHeadNoun(item.name)
  const nameStems = new Set(getStems(item.name))
  const isEligible = (candidate) => candidate.id !== item.id && candidate.qtyOwned >= minQty
  const hasSameCategory = (candidate) => candidate.categoryId === item.categoryId
  const hasSameHeadNoun = (candidate) => getHeadNoun(candidate.name) === headNoun
  const isComparable = (candidate) =>
    hasSameCategory(candidate) && hasComparablePrice(item, candidate)

  function getScore(candidate) {
    const sharedStemCount = getStems(candidate.name).filter((stem) => nameStems.has(stem)).length
    const headNounScore = hasSameHeadNoun(candidate) ? HEAD_NOUN_SCORE : 0
    const categoryScore = hasSameCategory(candidate) ? CATEGORY_SCORE : 0
    return sharedStemCount + headNounScore + categoryScore
  }

  const rankCandidates = (candidates) =>
    candidates
      .filter(isEligible)
      .slice(0, MAX_CANDIDATES)
      .map((candidate) => ({ candidate, score: getScore(candidate) }))
      .sort((a, b) => b.score - a.score)
      .map(({ candidate }) => candidate)

  const nounMatches = nounMatchIds.filter((id) => items.has(id)).map((id) => items.get(id))
  return {
    similarItems: rankCandidates(nounMatches).filter(
      (candidate) => hasSameHeadNoun(candidate) || isComparable(candidate),
    ),
    categoryItems: item.categoryId ? rankCandidates([...items.values()].filter(isComparable)) : [],
  }
}
