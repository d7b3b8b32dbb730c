// Ranks the items that could stand in for another, by category and by the words in their names.
import { stemWord, tokenizeText } from '../search/tokens.js'

const MAX_CANDIDATES = 200
const HEAD_NOUN_SCORE = 4
const CATEGORY_SCORE = 4
const QUALIFIER_SEPARATOR = /[,(]|\s[-–]\s|\s(?:with|for|in|on)\s/i

const getStems = (text) => tokenizeText(text).map(stemWord)

/** Returns the word that names the thing: "chair" in "Gold chairs", "vase" in "Vase, tall, gold". */
export function getHeadNoun(itemName) {
  const [mainPhrase] = itemName.split(QUALIFIER_SEPARATOR)
  // Words of up to 2 characters are usually units, such as "cm" or "ft".
  const nouns = getStems(mainPhrase).filter((stem) => stem.length > 2 && !/^\d/.test(stem))
  return nouns.at(-1) ?? itemName
}

/**
 * Returns items with at least `minQty` owned, most similar first. `nounMatches` are the search
 * results for `getHeadNoun(item.name)`. The rest of the category is used only when none qualifies.
 */
export function rankSimilarItems({ item, minQty, nounMatches, items }) {
  const headNoun = getHeadNoun(item.name)
  const nameStems = new Set(getStems(item.name))
  const isEligible = (candidate) => candidate.id !== item.id && candidate.qtyOwned >= minQty
  const hasSameCategory = (candidate) => candidate.categoryId === item.categoryId
  const hasSameHeadNoun = (candidate) => getHeadNoun(candidate.name) === headNoun

  function getScore(candidate) {
    const sharedStemCount = getStems(candidate.name).filter((stem) => nameStems.has(stem)).length
    const headNounScore = hasSameHeadNoun(candidate) ? HEAD_NOUN_SCORE : 0
    const categoryScore = hasSameCategory(candidate) ? CATEGORY_SCORE : 0
    return sharedStemCount + headNounScore + categoryScore
  }

  let candidates = nounMatches
    .filter(isEligible)
    .slice(0, MAX_CANDIDATES)
    .filter((candidate) => hasSameCategory(candidate) || hasSameHeadNoun(candidate))
  if (candidates.length === 0 && item.categoryId) {
    candidates = [...items.values()]
      .filter(hasSameCategory)
      .filter(isEligible)
      .slice(0, MAX_CANDIDATES)
  }
  return candidates
    .map((candidate) => ({ candidate, score: getScore(candidate) }))
    .sort((a, b) => b.score - a.score)
    .map(({ candidate }) => candidate)
}
