// A set of words with lookup by prefix and by single-character typo.
import { distance } from 'fastest-levenshtein'
import { appendToKey } from '../collections.js'
import { isNumber } from './tokens.js'

const AFFIX_LENGTH = 2

// One edit cannot change both the first two characters of a word and the last two.
const getTypoKeys = (word, length) => [
  `${word.slice(0, AFFIX_LENGTH)}-${length}`,
  `${length}-${word.slice(-AFFIX_LENGTH)}`,
]

/** Returns every spelling of `word` with two adjacent characters swapped. */
function getTranspositions(word) {
  const transpositions = []
  for (let index = 1; index < word.length; index++) {
    const swappedPair = word[index] + word[index - 1]
    transpositions.push(word.slice(0, index - 1) + swappedPair + word.slice(index + 1))
  }
  return transpositions
}

export function createWordList() {
  const words = new Set()
  const wordsByPrefix = new Map()
  const wordsByTypoKey = new Map()

  function addWord(word) {
    if (words.has(word)) return
    words.add(word)
    appendToKey(wordsByPrefix, word[0], word)
    if (word.length < AFFIX_LENGTH) return
    appendToKey(wordsByPrefix, word.slice(0, AFFIX_LENGTH), word)
    // A number is never matched as a typo.
    if (isNumber(word)) return
    for (const key of getTypoKeys(word, word.length)) appendToKey(wordsByTypoKey, key, word)
  }

  function findByPrefix(prefix) {
    const candidates = wordsByPrefix.get(prefix.slice(0, AFFIX_LENGTH)) ?? []
    if (prefix.length <= AFFIX_LENGTH) return candidates
    return candidates.filter((word) => word.startsWith(prefix))
  }

  /** Returns the words that are one edit or one transposition from `typo` (`typo.length >= 4`). */
  function findByTypo(typo) {
    const firstHalf = typo.slice(0, Math.floor(typo.length / 2))
    const secondHalf = typo.slice(firstHalf.length)
    // One edit leaves one half unchanged, which is much cheaper to check than the distance.
    const isOneEditAway = (word) =>
      (word.startsWith(firstHalf) || word.endsWith(secondHalf)) &&
      word !== typo &&
      distance(typo, word) === 1
    const edits = [typo.length - 1, typo.length, typo.length + 1]
      .flatMap((length) => getTypoKeys(typo, length))
      .flatMap((key) => wordsByTypoKey.get(key)?.filter(isOneEditAway) ?? [])
    const transpositions = getTranspositions(typo).filter(
      (word) => word !== typo && words.has(word),
    )
    return edits.concat(transpositions)
  }

  return { addWord, findByPrefix, findByTypo }
}
