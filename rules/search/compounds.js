// Matches a compound however it is spaced: "cakestand" finds "cake stand", and the reverse.
import { isNumber, stemWord } from './tokens.js'

const MIN_PART_LENGTH = 2

// Numbers are excluded, because "1 20" is not "120".
const isCompoundPart = (word) => word.length >= MIN_PART_LENGTH && !isNumber(word)

/** Returns the stems of each two-word phrase that spells `word` and starts with an indexed stem. */
export function findSplitStems(vocabulary, word) {
  if (!isCompoundPart(word)) return []
  const phrases = []
  for (let offset = MIN_PART_LENGTH; offset <= word.length - MIN_PART_LENGTH; offset++) {
    const firstPart = word.slice(0, offset)
    if (vocabulary.findByStem(firstPart)) phrases.push([firstPart, stemWord(word.slice(offset))])
  }
  return phrases
}

/** Matches `words[wordIndex]` and the next word, spelled as one. */
export function matchJoinedWords(reader, words, wordIndex) {
  const word = words[wordIndex]
  const nextWord = words[wordIndex + 1]
  if (!nextWord || !isCompoundPart(word) || !isCompoundPart(nextWord)) return []
  const isPrefix = wordIndex + 2 === words.length
  return isPrefix
    ? reader.matchPrefix(word + nextWord)
    : reader.matchStem(stemWord(word + nextWord))
}
