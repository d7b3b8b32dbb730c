// Collects a sheet's non-empty rows, within the import limits.
import { findHeader, HEADER_SEARCH_ROW_COUNT } from '../../../rules/imports/layout.js'
import { LIMITS } from '../../../rules/limits.js'

const formatNumber = (number) => number.toLocaleString('en-US')

const ROW_LIMIT_PROBLEM = `One import can take ${formatNumber(LIMITS.importRows)} rows, and this sheet has more. Split it into smaller files.`

function normalizeCell(value) {
  if (typeof value === 'number' && Number.isFinite(value)) return value
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? ''
  return String(value ?? '').trim()
}

function findLimitProblem(rowNumber, cells, rowCount) {
  if (rowCount > LIMITS.importRows + HEADER_SEARCH_ROW_COUNT) return ROW_LIMIT_PROBLEM
  if (cells.length > LIMITS.importColumns) {
    return `Row ${rowNumber} has more than ${LIMITS.importColumns} columns. Delete those you don’t need.`
  }
  if (cells.some((cell) => cell.length > LIMITS.importCellLength)) {
    return `A cell in row ${rowNumber} has more than ${formatNumber(LIMITS.importCellLength)} characters. Shorten it.`
  }
  return null
}

export function createSheetBuilder(name) {
  const rows = []
  let characterCount = 0
  let problem = null

  /** Returns false once the sheet exceeds a limit, so that the caller stops reading. */
  function addRow(rowNumber, values) {
    const cells = values.map(normalizeCell)
    while (cells.at(-1) === '') cells.pop()
    if (cells.length === 0) return true
    rows.push({ rowNumber, cells })
    for (const cell of cells) characterCount += cell.length ?? 1
    problem = findLimitProblem(rowNumber, cells, rows.length)
    return problem === null
  }

  /** Returns `{ name, rows, rowCount, headerScore, characterCount, problem }`. */
  function buildSheet() {
    const header = findHeader(rows.filter(({ cells }) => cells.length <= LIMITS.importColumns))
    const rowCount = rows.filter((row) => row.rowNumber > header.rowNumber).length
    if (rowCount > LIMITS.importRows) problem = ROW_LIMIT_PROBLEM
    const contents = problem ? { rows: [], characterCount: 0 } : { rows, characterCount }
    return { name, rowCount, headerScore: header.score, problem, ...contents }
  }

  return { addRow, buildSheet }
}
