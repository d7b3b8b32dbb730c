// Turns data rows into item values, without looking at the catalog.
//
// A parsed row is `{ rowNumber, name, problems, values }`. `values` is absent when the row is left
// out, and a value is undefined when its cell is blank or unreadable.
import { LIMITS } from '../limits.js'
import { cleanLine, cleanText, parseTags, quoteCell, truncateText } from './cellText.js'
import { createRowReader } from './rowReader.js'

const TOTAL_LABEL = /^((grand|sub)[ -]?)?(totals?|sum|summe|gesamt)( (items|units|stock))?:?$/i
const AFFIRMATIVE = /^(1|1[.,]0+|x|y|yes|true|ja|oui|s[ií]|wahr|archived)$/i
const NON_ITEM_TYPE =
  /^(services?|labou?r|discount|folder|archived|inactive|deleted)$|^\/location\//i
const BLANK_PLACEHOLDER = /^([-–—?]+|n\/?a|#n\/a|none|null|tb[cd])$/i

const omitPlaceholder = (text) => (BLANK_PLACEHOLDER.test(text) ? undefined : text)

function findExclusionReason(cells, name, { readText, readTexts }, layout) {
  if (AFFIRMATIVE.test(readText(cells, 'archived'))) return 'It is archived.'
  const rowType = readTexts(cells, 'rowType').find((text) => NON_ITEM_TYPE.test(text))
  if (rowType) return `It is marked ${quoteCell(rowType)}, so it isn’t stock.`
  // An exported item is an item whatever its name.
  if (name && readText(cells, 'itemId')) return undefined

  if (TOTAL_LABEL.test(name) || TOTAL_LABEL.test(cells[0])) return 'It is a total, not an item.'
  if (!name) return 'It has no name.'
  if (cells.length === 1 && !/[\p{L}\p{N}]/u.test(name)) return 'It has only punctuation.'
  const isHeaderCell = (cell, index) => cell === layout.columns[index].header
  return cells.length > 1 && cells.every(isHeaderCell) ? 'It repeats the column names.' : undefined
}

function readNumbers(cells, { readNumber }) {
  const price = readNumber(cells, 'rentalPrice')
  const hasPrice = price.problem || Number(price.value) > 0
  return {
    qtyOwned: readNumber(cells, 'qtyOwned'),
    rentalPrice: hasPrice ? price : { ...price, ...readNumber(cells, 'fallbackPrice') },
    replacementCost: readNumber(cells, 'replacementCost'),
    turnaroundHours: readNumber(cells, 'turnaroundHours'),
  }
}

function readTags(cells, { readTexts }, problems) {
  const tags = parseTags(readTexts(cells, 'tags').join(','))
  if (tags.length > LIMITS.tagsPerItem) {
    problems.push(`Only the first ${LIMITS.tagsPerItem} of its ${tags.length} tags are kept.`)
  }
  if (tags.some((tag) => tag.length > LIMITS.tag)) {
    problems.push(`A tag is shortened to ${LIMITS.tag} characters.`)
  }
  if (tags.length === 0) return undefined
  return tags.slice(0, LIMITS.tagsPerItem).map((tag) => truncateText(tag, LIMITS.tag))
}

function parseRow({ rowNumber, cells }, reader, layout) {
  const { readText, readTexts } = reader
  const fullName = readText(cells, 'name')
  const name = truncateText(fullName ?? cleanLine(cells.find(Boolean)), LIMITS.name)
  const exclusionReason = findExclusionReason(cells, fullName, reader, layout)
  if (exclusionReason) return { rowNumber, name, problems: [exclusionReason] }

  const numbers = readNumbers(cells, reader)
  const numberErrors = Object.values(numbers).filter((result) => result.problem)
  const problems = numberErrors.map((result) => result.problem)
  if (cells.length > layout.headerWidth && !layout.columns[cells.length - 1].field) {
    problems.push(`${quoteCell(cells.at(-1))} is past the last named column. Check the row.`)
  }
  const values = {
    fullName,
    itemId: readText(cells, 'itemId')?.toLowerCase(),
    sourceId: omitPlaceholder(readText(cells, 'sourceId')),
    description: readTexts(cells, 'description', cleanText).join('\n') || undefined,
    category: readText(cells, 'category'),
    locationPath: omitPlaceholder(readText(cells, 'location')),
    locationLevels: [
      ...readTexts(cells, 'aisle'),
      ...readTexts(cells, 'shelf'),
      ...readTexts(cells, 'bin'),
    ],
    tags: readTags(cells, reader, problems),
    qtyOwned: numbers.qtyOwned.value,
    rentalPrice: numbers.rentalPrice.value,
    replacementCost: numbers.replacementCost.value,
    turnaroundHours: numbers.turnaroundHours.value,
  }
  const hasAmbiguousNumber = numberErrors.some((result) => result.isAmbiguous)
  return { rowNumber, name, problems, values, hasAmbiguousNumber }
}

/** Returns a function that parses one of `layout.dataRows`. */
export function createRowParser(layout, decimalMark) {
  const reader = createRowReader(layout, decimalMark)
  return (row) => parseRow(row, reader, layout)
}
