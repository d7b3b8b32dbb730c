// Converts text to search tokens: lowercase, without accents, and stemmed to the singular.
import pluralize from 'pluralize'
import { memoize } from './memoize.js'

const ASCII_TEXT = /^[ -~]*$/
const ASCII_WORDS = /[a-z]+|\d+/g
const UNICODE_WORDS = /\p{L}[\p{L}\p{M}]*|\p{N}+/gu
const POSSESSIVE_SUFFIXES = /['’]s\b/g
// Accents, and the optional vowel marks of Hebrew and Arabic. In other scripts a mark is significant.
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]/g
// NFD does not decompose these letters.
const LETTER_REPLACEMENTS = { ø: 'o', ß: 'ss', ł: 'l', æ: 'ae', đ: 'd', ı: 'i', œ: 'oe', ς: 'σ' }
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g')
// Thai, Lao, Burmese, Korean, Khmer, Japanese and Chinese join words without spaces.
const UNSEGMENTED_RUNS = /[\u0e01-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3041-\u9fff]+/g
const POSSIBLE_PLURAL = /^[a-z]{2,30}s$/

// Nouns whose singular and plural get different stems from pluralize's default rules.
const SINGULAR_RULES = [
  /^(canvas|dais|lens|trellis|pampas|chassis|thermos|cosmos|amaryllis|clematis|christmas)(es)?$/,
  /^(cloche|niche|quiche|brioche|ganache|creche|mo?ustache|mousse|carafe|giraffe|safe)s$/,
  /^(cookie|selfie|smoothie|brownie|beanie|hoodie|pixie|hippie|bowtie|necktie|patisserie)s$/,
  /^(chiavari|tutu|sari|safari|luau|tableau|gateau|plateau|bureau|chateau|tiramisu)s$/,
]
for (const rule of SINGULAR_RULES) pluralize.addSingularRule(rule, '$1')

/** Returns `text` in lowercase and without accents. */
export function normalizeText(text) {
  const lowercaseText = text.toLowerCase()
  // On Android, String.prototype.normalize calls into Java.
  if (ASCII_TEXT.test(lowercaseText)) return lowercaseText
  return lowercaseText
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
}

/** Returns the normalized words of `text`. Digits are separate words, so "6ft" equals "6 ft". */
export function tokenizeText(text) {
  const normalizedText = normalizeText(text).replace(POSSESSIVE_SUFFIXES, '')
  if (ASCII_TEXT.test(normalizedText)) return normalizedText.match(ASCII_WORDS) ?? []
  return normalizedText.replace(UNSEGMENTED_RUNS, ' $& ').match(UNICODE_WORDS) ?? []
}

export const isNumber = (word) => word[0] >= '0' && word[0] <= '9'

export const isUnsegmented = (word) => word.search(UNSEGMENTED_RUNS) >= 0

const getSingular = memoize(pluralize.singular)

/** A stem is for comparison only. It is not always a word, so it must not be displayed. */
export const stemWord = (word) => (POSSIBLE_PLURAL.test(word) ? getSingular(word) : word)

/** Returns the text of each searched field, in ranking order. */
export const getFieldTexts = (item, categoryName = '') => [
  item.name,
  item.tags.join(' '),
  categoryName,
  item.description,
]

export function buildSearchTokens(item, categoryName) {
  const words = tokenizeText(getFieldTexts(item, categoryName).join(' '))
  return [...new Set(words.map(stemWord))]
}
