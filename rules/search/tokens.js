// Turns text into the words that search compares: lowercased, unaccented and singular.
import pluralize from 'pluralize'

export const wordsOf = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? []

export function searchTokensOf(item, categoryName = '') {
  const text = [item.name, ...item.tags, categoryName, item.description].join(' ')
  return [...new Set(wordsOf(text).map((word) => pluralize.singular(word) || word))]
}
