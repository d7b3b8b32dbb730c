// Describes a planned import for the user: its columns, its rows and whatever is not imported.
import { LIMITS } from '../limits.js'
import { formatTruncatedList } from '../text.js'
import { cleanLine, formatTags, getTextKey, quoteCell, truncateText } from './cellText.js'
import { IMPORT_FIELDS } from './fields.js'
import { countRows } from './rowStatus.js'

const SAMPLE_COUNT = 3
const TOP_ROW_COUNT = 10
const MAX_SAMPLE_LENGTH = 60
const MAX_LISTED_NAMES = 6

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

const formatNames = (names) => formatTruncatedList(names, MAX_LISTED_NAMES)

const formatColumn = ({ header, letter }) => (header ? quoteCell(header) : `column ${letter}`)

function describeIgnoredColumns(columns) {
  const names = columns
    .filter(({ field, samples }) => !field && samples.length > 0)
    .map(formatColumn)
  return names.length > 0 && `Columns not imported: ${formatNames(names)}.`
}

function describeOtherSheets(sheetNames, columns) {
  if (sheetNames.length === 0) return false
  const notice = `Sheets not imported: ${formatNames(sheetNames.map(quoteCell))}.`
  // A workbook that Festoon exported has all its items on one sheet.
  const isFestoonExport = columns.some(({ field }) => field === 'itemId')
  return isFestoonExport ? notice : `${notice} Import the file again for each one that has items.`
}

function describeRepeatedNames(columns, plan) {
  const detailColumn = columns.find(({ field }) => field === 'detail')
  if (!detailColumn) return false
  const names = plan.rows.filter((row) => row.status === 'new').map((row) => getTextKey(row.name))
  return (
    new Set(names).size < names.length &&
    `Some names repeat. To tell them apart, tap Previous and change a column such as ${formatColumn(detailColumn)} to “${IMPORT_FIELDS.nameSuffix.title}”.`
  )
}

const describeGrouping = ({ source, sections, isApplied }) => ({
  source,
  isApplied,
  samples: sections.slice(0, SAMPLE_COUNT).map(({ title }) => formatSample(title)),
})

const listNotices = ({ layout, columns, plan, otherSheetNames }) =>
  [
    describeOtherSheets(otherSheetNames, columns),
    layout.titleRows.length > 0 &&
      `Row ${layout.headerRowNumber} has the column names, so nothing above it is imported.`,
    describeIgnoredColumns(columns),
    describeRepeatedNames(columns, plan),
    !columns.some(({ field }) => field === 'rentalPrice' || field === 'fallbackPrice') &&
      'No column is the rental price, so new items start at 0.',
    !plan.areIdsComparable &&
      'Items with other names already have this file’s IDs, so rows are matched by name and location instead.',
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

export function buildPreview({ rows, layout, parsedRows, plan, blockingProblem, otherSheetNames }) {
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
    grouping: layout.grouping && describeGrouping(layout.grouping),
    notices: listNotices({ layout, columns, plan, otherSheetNames }),
    counts: countRows(plan.rows),
    newCategoryCount: plan.newCategories.length,
    newLocationCount: plan.newLocations.length,
    rows: plan.rows.map((row) => describeRow(row, plan)),
  }
}
