// Generates an XLSX file page by page, in constant memory. write-excel-file holds every cell at once.
import { Zip, ZipDeflate } from 'fflate'
import {
  getSheetPath,
  renderPackageParts,
  renderRow,
  renderSheetStart,
  SHEET_END,
} from './workbookXml.js'

const EXCEL_ROW_LIMIT = 1_048_576
const COMPRESSION_OPTIONS = { level: 1 }

/**
 * Yields the bytes of a workbook. A sheet is `{ name, columns, pages }`: a column is
 * `{ header, format, width }`, and `pages` is an async iterable of arrays of cell values.
 * A sheet with more than `rowLimit` rows continues in "<name> 2", "<name> 3" and so on.
 */
export async function* generateWorkbook(sheets, rowLimit = EXCEL_ROW_LIMIT) {
  const sheetNames = []
  const pendingChunks = []
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    pendingChunks.push(chunk)
  })
  let zipEntry

  function startPart(path) {
    zipEntry = new ZipDeflate(path, COMPRESSION_OPTIONS)
    zip.add(zipEntry)
  }
  const writeXml = (xml) => zipEntry.push(Buffer.from(xml), false)
  const endPart = (xml) => zipEntry.push(Buffer.from(xml), true)

  function startSheet(name, columns) {
    startPart(`xl/${getSheetPath(sheetNames.length)}`)
    sheetNames.push(name)
    writeXml(renderSheetStart(columns))
  }

  for (const { name, columns, pages } of sheets) {
    let rowCount = 1
    let partCount = 1
    startSheet(name, columns)
    for await (const page of pages) {
      let xml = ''
      for (const values of page) {
        if (rowCount === rowLimit) {
          endPart(xml + SHEET_END)
          partCount += 1
          startSheet(`${name} ${partCount}`, columns)
          xml = ''
          rowCount = 1
        }
        xml += renderRow(values, columns, rowCount)
        rowCount += 1
      }
      writeXml(xml)
      yield* pendingChunks.splice(0)
    }
    endPart(SHEET_END)
  }

  for (const [path, xml] of Object.entries(renderPackageParts(sheetNames))) {
    startPart(path)
    endPart(xml)
  }
  zip.end()
  yield* pendingChunks
}
