// Matches a compound however it is spaced: "cakestand" finds "cake stand", and the reverse.
import { stemWord } from './tokens.js'

const MIN_PART_LENGTH = 2

// Numbers are excluded, because "1 20" is not "120".
const isCompoundPart = (word) => word.length >= MIN_PART_LENGTH && !/^\d/.test(word)

/** Returns the terms of the two-word phrases that spell `word`. */
function findSplitTerms({ vocabulary, findPhrase }, word) {
  if (!isCompoundPart(word)) return []
  const terms = []
  for (let offset = MIN_PART_LENGTH; offset <= word.length - MIN_PART_LENGTH; offset++) {
    const firstPart = word.slice(0, offset)
    if (!vocabulary.findByStem(firstPart)) continue
    terms.push(findPhrase([firstPart, stemWord(word.slice(offset))]))
  }
  return terms
}

/** Returns the terms that spell `words[wordIndex]` and the next word as one. */
function findJoinedTerms({ vocabulary }, words, wordIndex) {
  const parts = words.slice(wordIndex, wordIndex + 2)
  if (parts.length < 2 || !parts.every(isCompoundPart)) return []
  const compound = parts.join('')
  const isPrefix = wordIndex + 2 === words.length
  const prefixTerms = isPrefix ? vocabulary.findByPrefix(compound) : []
  return [vocabulary.findByStem(stemWord(compound)), ...prefixTerms]
}

/** Returns, for each of `words`, the terms that match it with different spacing. */
export function findCompoundTerms(index, words) {
  const joinedTermsByWord = words.map((_, wordIndex) => findJoinedTerms(index, words, wordIndex))
  return words.map((word, wordIndex) =>
    [
      ...findSplitTerms(index, word),
      ...joinedTermsByWord[wordIndex],
      ...(joinedTermsByWord[wordIndex - 1] ?? []),
    ].filter(Boolean),
  )
}
