// Text in spreadsheet cells: cleaning it on import, and the escapes that export and import share.

/** Matches text that a CSV export prefixes with an apostrophe, so that it is not run as a formula. */
export const FORMULA_PATTERN = /^'*[=+\-@]/

// Trimmed, printable ASCII is most of any sheet, and is already clean.
const NEEDS_CLEANING = /[^ -~]|^[ ']| $/
const FORMULA_ESCAPE = /^'(?='*[=+\-@])/
const INVISIBLE_CHARACTERS = /[^\P{Cc}\s]|[\v\f\u200b\ufeff]/gu
const TAG_PATTERN = / ?"((?:[^"]|"")+)" ?(?=[,;]|$)|[^,;]+/g
const PLACEHOLDER = /^([-–—?]+|n\/?a|#n\/a|none|null|tb[acd]|uncategori[sz]ed)$/i
const MAX_QUOTED_LENGTH = 40

/** Returns `cell` as trimmed NFC text, without control characters or the formula escape. */
export function cleanText(cell = '') {
  const text = String(cell)
  if (!NEEDS_CLEANING.test(text)) return text
  return text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim()
    .replace(FORMULA_ESCAPE, '')
}

export const cleanLine = (cell) => cleanText(cell).replace(/\s{2,}|[^\S ]/g, ' ')

/** True for text that people write in place of a blank cell. */
export const isPlaceholder = (text) => PLACEHOLDER.test(text)

/** Returns a key that is equal for texts that differ only in case or spacing. */
export const getTextKey = (text) => cleanLine(text ?? '').toLowerCase()

/** As getTextKey, but "01" equals "1", because a spreadsheet drops the zero when it opens a CSV file. */
export const getCodeKey = (text) => getTextKey(text).replace(/^0+(?=\d+$)/, '')

/** Returns at most `maxLength` UTF-16 units, ending with an ellipsis and never inside a character. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')
  return `${prefix.trimEnd()}…`
}

export const quoteCell = (cell) => `“${truncateText(cleanLine(cell), MAX_QUOTED_LENGTH)}”`

/** Joins `tags` for one cell. A tag that contains a separator or a quote is quoted, as in CSV. */
export const formatTags = (tags) =>
  tags.map((tag) => (/[,;"]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag)).join(', ')

/** The inverse of formatTags. `line` is the result of cleanLine. Duplicates are removed. */
export function parseTags(line) {
  const tags = [...line.matchAll(TAG_PATTERN)].map(([unquotedTag, quotedTag]) =>
    (quotedTag?.replaceAll('""', '"') ?? unquotedTag).trim(),
  )
  return [...new Set(tags.filter(Boolean))]
}
