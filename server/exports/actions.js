// Streams the catalog as CSV, and the whole workspace as a workbook.
import Papa from 'papaparse'
import { FORMULA_PATTERN } from '../../rules/imports/cellText.js'
import { readPages } from '../db/pagedRows.js'
import { streamResponse } from '../http/streamResponse.js'
import { COLUMN_TYPES, toCellValues } from './columnTypes.js'
import { ITEMS_QUERY } from './queries.js'
import { ITEM_COLUMNS, WORKBOOK_SHEETS } from './sheets.js'
import { generateWorkbook } from './workbookStream.js'

const CSV_OPTIONS = {
  escapeFormulae: FORMULA_PATTERN,
  // Some spreadsheets also split on a semicolon or a tab, which could start a formula mid-cell.
  quotes: (value) => /[;\t]/.test(value),
}

const formatCsvRows = (rows) => `${Papa.unparse(rows, CSV_OPTIONS)}\r\n`

async function* readCellPages(call, { query, columns }, context) {
  for await (const rows of readPages(call, query)) {
    yield rows.map((row) => toCellValues(row, columns, context))
  }
}

async function* generateItemsCsv(call) {
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  yield Papa.BYTE_ORDER_MARK + formatCsvRows([ITEM_COLUMNS.map(([header]) => header)])
  for await (const page of readCellPages(call, { query: ITEMS_QUERY, columns: ITEM_COLUMNS })) {
    yield formatCsvRows(page)
  }
}

export const sendItemsCsv = (call, response) =>
  streamResponse(response.attachment('festoon-items.csv'), generateItemsCsv(call))

export function sendWorkspaceWorkbook(call, response) {
  const { timeZone } = call.query
  const context = {
    origin: call.settings.publicUrl ?? `${response.req.protocol}://${response.req.host}`,
    // The Swedish locale formats a date in ISO 8601 order.
    wallClockFormat: new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    }),
  }
  const sheets = WORKBOOK_SHEETS.map((sheet) => ({
    name: sheet.name,
    columns: sheet.columns.map(([header, type]) => ({
      ...COLUMN_TYPES[type],
      header: type === 'time' ? `${header} (${timeZone})` : header,
    })),
    pages: readCellPages(call, sheet, context),
  }))
  return streamResponse(response.attachment('festoon-workspace.xlsx'), generateWorkbook(sheets))
}
