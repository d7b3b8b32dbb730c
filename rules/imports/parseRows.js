// Turns data rows into item values, without looking at the catalog.
//
// A parsed row is `{ rowNumber, name, problems, values }`. `values` is absent when the row is left
// out, and a value is undefined when its cell is blank or unreadable.
import { LIMITS } from '../limits.js'
import {
  cleanLine,
  cleanText,
  isPlaceholder,
  parseTags,
  quoteCell,
  truncateText,
} from './cellText.js'
import { createRowReader } from './rowReader.js'
import { indexSectionsByRow } from './sections.js'

const TOTAL_LABEL = /^((grand|sub)[ -]?)?(totals?|sum|summe|gesamt)( (items|units|stock))?:?$/i
const AFFIRMATIVE = /^(1|1[.,]0+|x|y|yes|true|ja|oui|s[ií]|wahr|archived)$/i
const NON_ITEM_TYPE =
  /^(services?|labou?r|discount|folder|archived|inactive|deleted)$|^\/location\//i
const HEADING_REASON = 'It is a heading, so it becomes the category of the rows under it.'

const omitPlaceholder = (text) => (isPlaceholder(text) ? undefined : text)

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

function readFullName(cells, { readText, readTexts }) {
  const name = readText(cells, 'name')
  return name && [name, ...readTexts(cells, 'nameSuffix').filter(omitPlaceholder)].join(', ')
}

/** Returns `[aisle, shelf, ...bins]`, with undefined for a blank level, or [] when all are blank. */
function readLocationLevels(cells, { readText, readTexts }, parseName) {
  const texts = [readText(cells, 'aisle'), readText(cells, 'shelf'), ...readTexts(cells, 'bin')]
  const levels = texts.map(parseName)
  return levels.some(Boolean) ? levels : []
}

function parseRow({ rowNumber, cells }, section, reader, layout) {
  const { readText, readTexts, readDetails } = reader
  const fullName = readFullName(cells, reader)
  const name = truncateText(fullName ?? cleanLine(cells.find(Boolean)), LIMITS.name)
  const exclusionReason = section?.isHeading
    ? HEADING_REASON
    : findExclusionReason(cells, fullName, reader, layout)
  if (exclusionReason) return { rowNumber, name, problems: [exclusionReason] }

  const numbers = readNumbers(cells, reader)
  const numberErrors = Object.values(numbers).filter((result) => result.problem)
  const problems = numberErrors.map((result) => result.problem)
  if (cells.length > layout.headerWidth && !layout.columns[cells.length - 1].field) {
    problems.push(`${quoteCell(cells.at(-1))} is past the last named column. Check the row.`)
  }
  const itemId = readText(cells, 'itemId')?.toLowerCase()
  // In a row that Festoon exported, "None" or "-" is the real name of a category or a location.
  const parseName = (text) => (itemId ? text : omitPlaceholder(text))
  const descriptionLines = [...readTexts(cells, 'description', cleanText), ...readDetails(cells)]
  const values = {
    fullName,
    itemId,
    sourceId: omitPlaceholder(readText(cells, 'sourceId')),
    description: descriptionLines.join('\n') || undefined,
    category: parseName(readText(cells, 'category') ?? section?.title),
    locationPath: omitPlaceholder(readText(cells, 'location')),
    locationLevels: readLocationLevels(cells, reader, parseName),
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
  const sectionsByRowNumber = indexSectionsByRow(layout)
  return (row) => parseRow(row, sectionsByRowNumber.get(row.rowNumber), reader, layout)
}
