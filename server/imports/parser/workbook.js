// Parses XLSX.
import { unzipSync, zipSync } from 'fflate'
import readExcelFile from 'read-excel-file/universal'
import { LIMITS } from '../../../rules/limits.js'
import { Refusal } from '../../../rules/refusal.js'
import { formatMegabytes } from '../../../rules/text.js'
import { createFileError, createSizeError } from './errors.js'
import { createSheetBuilder } from './sheetRows.js'

/**
 * Returns an uncompressed archive of the XML parts. read-excel-file inflates without a limit,
 * whereas fflate never outputs more than the size that an entry declares.
 */
function unpackWithinLimit(bytes) {
  let unpackedBytes = 0
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false
      unpackedBytes += Math.max(size, originalSize)
      if (unpackedBytes <= LIMITS.importUnpackedBytes) return true
      throw createSizeError(
        `This workbook unpacks to more than ${formatMegabytes(LIMITS.importUnpackedBytes)}. Save the sheet you need as CSV.`,
      )
    },
  })
  if (!parts['xl/workbook.xml']) {
    throw createFileError(
      'This is a Numbers, OpenDocument, Word or ZIP file, not an Excel workbook. Save it as XLSX or CSV.',
    )
  }
  return zipSync(parts, { level: 0 }).buffer
}

async function readSheets(bytes) {
  try {
    return await readExcelFile(unpackWithinLimit(bytes))
  } catch (error) {
    if (error instanceof Refusal) throw error
    throw createFileError('This workbook is damaged or incomplete. Open it and save it again.')
  }
}

export async function parseWorkbook(bytes) {
  return (await readSheets(bytes)).map(({ sheet, data }) => {
    const { addRow, buildSheet } = createSheetBuilder(String(sheet).slice(0, LIMITS.name))
    for (const [index, values] of data.entries()) {
      if (!addRow(index + 1, values)) break
    }
    return buildSheet()
  })
}
