// Describes a planned import for the user: its columns, its rows and whatever is not imported.
import { LIMITS } from '../limits.js'
import { cleanLine, formatTags, quoteCell, truncateText } from './cellText.js'
import { countRows } from './rowStatus.js'

const SAMPLE_COUNT = 3
const TOP_ROW_COUNT = 10
const MAX_SAMPLE_LENGTH = 60
const MAX_LISTED_COLUMNS = 6

const formatSample = (cell) => truncateText(cleanLine(cell), MAX_SAMPLE_LENGTH)

function collectSamples(dataRows, columnIndex) {
  const samples = new Set()
  for (const { cells } of dataRows) {
    if ((cells[columnIndex] ?? '') !== '') samples.add(cells[columnIndex])
    if (samples.size === SAMPLE_COUNT) break
  }
  return [...samples].map(formatSample)
}

function describeChange(field, { item, previousItem }, plan) {
  const buildChange = (importField, formatValue) => ({
    field: importField,
    from: formatValue(previousItem[field] ?? ''),
    to: formatValue(item[field]),
  })
  if (field === 'categoryId') return buildChange('category', plan.getCategoryName)
  if (field === 'locationId') return buildChange('location', plan.getLocationPath)
  if (field === 'tags') return buildChange(field, (tags) => formatSample(formatTags(tags)))
  return buildChange(field, formatSample)
}

function describeRow(row, plan) {
  const { rowNumber, name, status, problems, item } = row
  if (!item) return { rowNumber, name, status, problems }
  return {
    rowNumber,
    name: item.name,
    status,
    problems,
    qtyOwned: item.qtyOwned,
    rentalPrice: item.rentalPrice,
    category: plan.getCategoryName(item.categoryId),
    location: plan.getLocationPath(item.locationId),
    changes: row.changedFields?.map((field) => describeChange(field, row, plan)),
    newQuantity: row.newQuantity,
    mergedRowNumbers: row.mergedRowNumbers,
  }
}

function describeIgnoredColumns(columns) {
  const names = columns
    .filter(({ field, samples }) => !field && samples.length > 0)
    .map(({ header, letter }) => (header ? quoteCell(header) : `column ${letter}`))
  const unlistedCount = names.length - MAX_LISTED_COLUMNS
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : ''
  const list = names.slice(0, MAX_LISTED_COLUMNS).join(', ')
  return names.length > 0 && `Columns not imported: ${list}${suffix}.`
}

const listNotices = (layout, columns, plan) =>
  [
    layout.titleRows.length > 0 &&
      `Row ${layout.headerRowNumber} has the column names, so nothing above it is imported.`,
    describeIgnoredColumns(columns),
    !columns.some(({ field }) => field === 'rentalPrice' || field === 'fallbackPrice') &&
      'No column is the rental price, so new items start at 0.',
    !plan.areIdsComparable &&
      'Items with quite different names already have this file’s IDs, so rows are matched by name and location instead.',
  ].filter(Boolean)

/** Returns the reason why the import cannot be committed, or null. */
export function findBlockingProblem(layout, plan) {
  if (layout.dataRows.length === 0) return 'This sheet has no rows under its column names.'
  if (!layout.columns.some(({ field }) => field === 'name')) {
    return 'Choose the column that has the item names.'
  }
  if (plan.newCategories.length + plan.newLocations.length > LIMITS.importNewGroups) {
    return `One import can add ${LIMITS.importNewGroups} categories and locations. Check those columns, or split the file.`
  }
  return null
}

export function buildPreview({ rows, layout, parsedRows, plan, blockingProblem }) {
  const columns = layout.columns.map((column, index) => ({
    ...column,
    header: formatSample(column.header),
    samples: collectSamples(layout.dataRows, index),
  }))
  return {
    headerRowNumber: layout.headerRowNumber,
    topRows: rows.slice(0, TOP_ROW_COUNT).map(({ rowNumber, cells }) => ({
      rowNumber,
      text: formatSample(cells.filter((cell) => cell !== '').join(' · ')),
    })),
    columns,
    hasAmbiguousNumbers: parsedRows.some((row) => row.hasAmbiguousNumber),
    blockingProblem,
    notices: listNotices(layout, columns, plan),
    counts: countRows(plan.rows),
    newCategoryCount: plan.newCategories.length,
    newLocationCount: plan.newLocations.length,
    rows: plan.rows.map((row) => describeRow(row, plan)),
  }
}
