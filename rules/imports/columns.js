// Proposes a field for each column from its header text.
import { tokenizeText } from '../search/tokens.js'
import { IMPORT_FIELDS } from './fields.js'
import { GLOBAL_STOP_WORDS, HEADER_NAMES } from './headerNames.js'

const MAX_HEADER_LENGTH = 60
// A lower rank is a better match.
const KEYWORD_RANK = 100
const GENERIC_NAME_RANK = 200
const LEVEL_FIELDS = ['aisle', 'shelf', 'bin']

const parseList = (list = '') => list.replace(/\s/g, '').split(',').filter(Boolean)

const HEADER_PATTERNS = HEADER_NAMES.map(
  ({ field, names, keywords, genericNames, stopWords, onlyWith }) => ({
    field,
    names: parseList(names),
    keywords: parseList(keywords),
    genericNames: parseList(genericNames),
    stopWords: [...parseList(stopWords), ...parseList(GLOBAL_STOP_WORDS)],
    onlyWith: parseList(onlyWith),
  }),
)

export function tokenizeHeader(header) {
  if (typeof header !== 'string' || header.length > MAX_HEADER_LENGTH) return []
  return tokenizeText(header.replaceAll('#', ' number '))
}

/** Returns the patterns that apply to a sheet with `headers`. */
function selectPatterns(headers) {
  const keys = headers.map((header) => tokenizeHeader(header).join(''))
  return HEADER_PATTERNS.filter(
    ({ onlyWith }) => onlyWith.length === 0 || onlyWith.some((key) => keys.includes(key)),
  )
}

/** Returns every `{ field, rank, key }` that `header` may denote. */
function matchHeader(header, patterns) {
  const words = tokenizeHeader(header)
  const key = words.join('')
  const matches = []
  for (const { field, names, genericNames } of patterns) {
    if (names.includes(key)) matches.push({ field, key, rank: names.indexOf(key) })
    if (genericNames.includes(key)) {
      matches.push({ field, key, rank: GENERIC_NAME_RANK + genericNames.indexOf(key) })
    }
  }
  if (matches.length > 0) return matches

  const containsAny = (list) => list.some((word) => words.includes(word))
  const pattern = patterns.find(
    ({ keywords, stopWords }) => containsAny(keywords) && !containsAny(stopWords),
  )
  return pattern ? [{ field: pattern.field, key, rank: KEYWORD_RANK + words.length }] : []
}

// Ties are broken by header text, so the result does not depend on the column order.
function compareMatches(a, b) {
  if (a.rank !== b.rank) return a.rank - b.rank
  if (a.key === b.key) return 0
  return a.key < b.key ? -1 : 1
}

/** Gives `targetField` to the first `sourceField` column, unless a column already has it. */
function promoteField(fields, sourceField, targetField) {
  if (fields.includes(sourceField) && !fields.includes(targetField)) {
    fields[fields.indexOf(sourceField)] = targetField
  }
}

/** Returns a key of IMPORT_FIELDS, or null, for each of `headers`. */
export function proposeFields(headers) {
  const fields = headers.map(() => null)
  const patterns = selectPatterns(headers)
  const matches = headers.flatMap((header, columnIndex) =>
    matchHeader(header, patterns).map((match) => ({ ...match, columnIndex })),
  )
  for (const { field, rank, columnIndex } of matches.sort(compareMatches)) {
    const canRepeat = IMPORT_FIELDS[field].isRepeatable && rank < KEYWORD_RANK
    if (canRepeat || !fields.includes(field)) fields[columnIndex] ??= field
  }

  // Many stock lists have no name column, and put each item's name under "Description".
  const descriptionMatch = matches.find(({ key }) => /^(item)?description$/.test(key))
  if (descriptionMatch && !fields.includes('name')) fields[descriptionMatch.columnIndex] = 'name'
  promoteField(fields, 'fallbackPrice', 'rentalPrice')
  // A single "Bin" or "Shelf" column holds whole paths, except in a file that Festoon exported.
  const levelFields = fields.filter((field) => LEVEL_FIELDS.includes(field))
  if (levelFields.length === 1 && !fields.includes('itemId')) {
    promoteField(fields, levelFields[0], 'location')
  }
  const hasEveryLevel = LEVEL_FIELDS.every((field) => fields.includes(field))
  return fields.map((field) => (hasEveryLevel && field === 'location' ? null : field))
}

/** Returns how strongly `cells` resemble a header row. 0 means that they are not one. */
export function scoreHeader(cells) {
  const ranks = cells.flatMap((cell) => matchHeader(cell, HEADER_PATTERNS)[0]?.rank ?? [])
  const exactCount = ranks.filter((rank) => rank < KEYWORD_RANK).length
  const numberCount = cells.filter((cell) => /^\W{0,3}\d[\d\W]{0,20}$/.test(cell)).length
  const hasName = proposeFields(cells).includes('name')
  // An item called "Name cards" in "Bin 3" matches keywords too, but its row contains numbers.
  if (numberCount > 0 && !(hasName && exactCount >= 2)) return 0
  if (ranks.length < 2 && !(hasName && exactCount === 1)) return 0
  return ranks.length + exactCount + Number(hasName)
}
