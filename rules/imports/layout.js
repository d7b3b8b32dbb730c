// Splits a sheet into title rows, a header and data rows. A row is `{ rowNumber, cells }`, and
// empty rows are omitted. A cell is a string, or a number from a workbook.
import { cleanLine } from './cellText.js'
import { proposeFields, scoreHeader } from './columns.js'
import { resolveGrouping } from './sections.js'

export const HEADER_SEARCH_ROW_COUNT = 50

/** The `headerRowNumber` of a sheet without a header. */
export const NO_HEADER = 0

/** Returns `{ rowNumber, score }` of the most likely header. */
export function findHeader(rows) {
  let bestHeader = { rowNumber: NO_HEADER, score: 0 }
  for (const { rowNumber, cells } of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    const score = scoreHeader(cells)
    if (score > bestHeader.score) bestHeader = { rowNumber, score }
  }
  return bestHeader
}

/** Returns the spreadsheet letter of the zero-based `columnIndex`: A, B, … Z, AA. */
function getColumnLetter(columnIndex) {
  const letter = String.fromCharCode(65 + (columnIndex % 26))
  return columnIndex < 26 ? letter : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter
}

// An empty column must not take a field from a populated one, such as "ID" from "SKU".
function proposeSheetFields(headers, dataRows) {
  const allFields = proposeFields(headers)
  const isEmptyIdColumn = (index) =>
    allFields[index] === 'sourceId' && dataRows.every(({ cells }) => !cells[index])
  return proposeFields(headers.map((header, index) => (isEmptyIdColumn(index) ? '' : header)))
}

/**
 * Returns `{ headerRowNumber, headerWidth, titleRows, dataRows, columns, grouping }`, where a column
 * is `{ header, letter, field }`. `options.headerRowNumber`, `options.fields` and
 * `options.shouldApplyGrouping` override detection. `sheetName` is given for one of several sheets.
 */
export function resolveLayout(rows, options, sheetName) {
  const headerRowNumber = options.headerRowNumber ?? findHeader(rows).rowNumber
  const headerCells = rows.find((row) => row.rowNumber === headerRowNumber)?.cells ?? []
  const titleRows = rows.filter((row) => row.rowNumber < headerRowNumber)
  const dataRows = rows.filter((row) => row.rowNumber > headerRowNumber)
  const columnCount = dataRows.reduce(
    (count, { cells }) => Math.max(count, cells.length),
    headerCells.length,
  )
  const headers = Array.from({ length: columnCount }, (_, index) => cleanLine(headerCells[index]))
  const fields = options.fields ?? proposeSheetFields(headers, dataRows)
  const columns = headers.map((header, index) => ({
    header,
    letter: getColumnLetter(index),
    field: fields[index] ?? null,
  }))
  const shouldApply = options.shouldApplyGrouping
  return {
    headerRowNumber,
    headerWidth: headerCells.length || columnCount,
    titleRows,
    dataRows,
    columns,
    grouping: resolveGrouping({ columns, titleRows, dataRows }, { sheetName, shouldApply }),
  }
}
