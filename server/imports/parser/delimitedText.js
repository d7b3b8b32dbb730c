// Parses CSV and TSV.
import { isUtf8 } from 'node:buffer'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import Papa from 'papaparse'
import { findHeader, HEADER_SEARCH_ROW_COUNT } from '../../../rules/imports/layout.js'
import { LIMITS } from '../../../rules/limits.js'
import { createFileError } from './errors.js'
import { createSheetBuilder } from './sheetRows.js'

const DELIMITERS = [',', ';', '\t', '|']
const SAMPLE_LENGTH = 64 * 1024
const MAX_CONTROL_CHARACTER_RATIO = 0.05

function assertIsTable(sample) {
  const controlCharacterCount = sample.match(/[^\P{Cc}\s]/gu)?.length ?? 0
  if (controlCharacterCount > sample.length * MAX_CONTROL_CHARACTER_RATIO) {
    throw createFileError(
      'This file isn’t a spreadsheet, or it is damaged. Save it as CSV or XLSX.',
    )
  }
  if (/^\s*(<(!doctype|html|table|\?xml)|(\[\s*)?\{\s*"|\{\\rtf)/i.test(sample)) {
    throw createFileError('This is a web page or a document, not a table. Save it as CSV or XLSX.')
  }
}

/** Returns the delimiter that yields the best header, or '' to let Papa Parse guess. */
function chooseDelimiter(sample) {
  // Papa Parse prefers equal row lengths, which title rows and decimal commas defeat.
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT })
    return findHeader(data.map((cells) => ({ cells: cells.slice(0, LIMITS.importColumns) }))).score
  })
  const bestScore = Math.max(...scores)
  return bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : ''
}

// Papa Parse recognizes a quoted field only when the quote directly follows the delimiter.
const removeSpacesBeforeQuotes = (text, delimiter) =>
  text.replace(new RegExp(`(^|[${delimiter || ','}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2')

export function parseDelimitedText(bytes) {
  const decodedText = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252')
  const text = decodedText.replace(/\r\n?/g, '\n')
  const sample = text.slice(0, SAMPLE_LENGTH)
  assertIsTable(sample)

  const delimiter = chooseDelimiter(sample)
  const { addRow, buildSheet } = createSheetBuilder('Sheet 1')
  let rowNumber = 0
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter).trimEnd(), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole input before the first step, so it cannot stop at a limit.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1
      if (errors.some((error) => error.type === 'Quotes')) {
        throw createFileError(
          `Row ${rowNumber} has a quotation mark that isn’t closed properly. Fix it, or save the file as XLSX.`,
        )
      }
      if (!addRow(rowNumber, data)) parser.abort()
    },
  })
  return [buildSheet()]
}
