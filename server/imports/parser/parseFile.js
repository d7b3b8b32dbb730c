// Parses an uploaded spreadsheet. The format comes from the file's signature, never from its name.
import { LIMITS } from '../../../rules/limits.js'
import { formatMegabytes } from '../../../rules/text.js'
import { createFileError, createSizeError } from './errors.js'

const ZIP_SIGNATURE = '504b0304'
const PICTURE_MESSAGE = 'This is a picture, not a spreadsheet. Choose a CSV or XLSX file.'

const MESSAGES_BY_SIGNATURE = {
  '255044462d': 'This is a PDF, which has no cells to read. Export the list as CSV or XLSX.',
  d0cf11e0:
    'This is an old Excel file (.xls), or it has a password. Save it as XLSX or CSV with no password.',
  '89504e47': PICTURE_MESSAGE,
  ffd8ff: PICTURE_MESSAGE,
}

async function parseSheets(bytes) {
  const signature = bytes.toString('hex', 0, 8)
  for (const [prefix, message] of Object.entries(MESSAGES_BY_SIGNATURE)) {
    if (signature.startsWith(prefix)) throw createFileError(message)
  }
  // The process parses one file, so it loads only the libraries for that format.
  if (signature.startsWith(ZIP_SIGNATURE)) {
    const { parseWorkbook } = await import('./workbook.js')
    return parseWorkbook(bytes)
  }
  const { parseDelimitedText } = await import('./delimitedText.js')
  return parseDelimitedText(bytes)
}

function assertWithinLimits(sheets) {
  if (sheets.length > LIMITS.importSheets) {
    throw createSizeError(
      `This workbook has more than ${LIMITS.importSheets} sheets. Save the one you need as CSV.`,
    )
  }
  // Shared strings let a small workbook repeat a long text in every cell.
  const characterCount = sheets.reduce((sum, sheet) => sum + sheet.characterCount, 0)
  if (characterCount > LIMITS.uploadBytes) {
    throw createSizeError(
      `This workbook holds more than ${formatMegabytes(LIMITS.uploadBytes)} of text. Split it into smaller files.`,
    )
  }
}

/**
 * Returns `{ sheets, sheetIndex }`: the sheets that have data rows, each
 * `{ name, rowCount, problem, rowsJson }`, and the index of the one most like a list of items.
 */
export async function parseFile(bytes) {
  const allSheets = await parseSheets(bytes)
  const sheets = allSheets.filter((sheet) => sheet.rowCount > 0 || sheet.problem)
  if (sheets.length === 0) {
    const hasHeader = allSheets.some((sheet) => sheet.rows.length > 0)
    throw createFileError(
      hasHeader ? 'This file has column names but no rows under them.' : 'This file is empty.',
    )
  }
  assertWithinLimits(sheets)

  const scores = sheets.map((sheet) => sheet.headerScore)
  const sheetIndex = scores.indexOf(Math.max(...scores))
  if (sheets[sheetIndex].problem) throw createSizeError(sheets[sheetIndex].problem)
  return {
    sheetIndex,
    sheets: sheets.map(({ name, rowCount, problem, rows }) => ({
      name,
      rowCount,
      problem,
      rowsJson: JSON.stringify(rows),
    })),
  }
}
