// Reads a row's cells by field name, using the column mapping and the sheet's number format.
import { LIMITS } from '../limits.js'
import { detectDecimalMark, parseAmountCell, parseCountCell } from './cellNumbers.js'
import { cleanLine, isPlaceholder } from './cellText.js'
import { tokenizeHeader } from './columns.js'
import { IMPORT_FIELDS } from './fields.js'

const NUMBER_FIELDS = {
  qtyOwned: { parseCell: parseCountCell, max: LIMITS.quantity },
  rentalPrice: { parseCell: parseAmountCell },
  fallbackPrice: { parseCell: parseAmountCell },
  replacementCost: { parseCell: parseAmountCell },
  turnaroundHours: { parseCell: parseCountCell, max: LIMITS.turnaroundHours },
}

function resolveNumberFormats({ columns, dataRows }, chosenDecimalMark) {
  const formats = columns.flatMap(({ field, header }, columnIndex) => {
    if (!NUMBER_FIELDS[field]) return []
    return {
      ...NUMBER_FIELDS[field],
      field,
      columnIndex,
      resultsByCell: new Map(),
      label: IMPORT_FIELDS[field].title,
      isInCents: tokenizeHeader(header).includes('cents'),
      decimalMark: detectDecimalMark(dataRows.map(({ cells }) => cells[columnIndex])),
    }
  })
  const sheetMarks = [...new Set(formats.flatMap((format) => format.decimalMark ?? []))]
  const defaultMark = chosenDecimalMark ?? (sheetMarks.length === 1 ? sheetMarks[0] : undefined)
  for (const format of formats) format.decimalMark ??= defaultMark
  return new Map(formats.map((format) => [format.field, format]))
}

/** `decimalMark` applies to number columns whose own cells do not show one. */
export function createRowReader(layout, decimalMark) {
  const formatsByField = resolveNumberFormats(layout, decimalMark)
  const indexesByField = new Map(Object.keys(IMPORT_FIELDS).map((field) => [field, []]))
  layout.columns.forEach(({ field }, index) => indexesByField.get(field)?.push(index))

  /** Returns the non-blank cells of every column that is mapped to `field`. */
  function readTexts(cells, field, cleanCell = cleanLine) {
    const texts = []
    for (const index of indexesByField.get(field)) {
      const text = cleanCell(cells[index])
      if (text) texts.push(text)
    }
    return texts
  }

  /** Returns "header: cell" for each detail column that has a value. */
  const readDetails = (cells) =>
    indexesByField.get('detail').flatMap((index) => {
      const text = cleanLine(cells[index])
      const label = layout.columns[index].header.replace(/ ?:$/, '')
      if (!text || isPlaceholder(text)) return []
      return label ? `${label}: ${text}` : text
    })

  function readNumber(cells, field) {
    const format = formatsByField.get(field)
    if (!format) return {}
    const { columnIndex, resultsByCell, parseCell } = format
    const cell = cells[columnIndex]
    if (!resultsByCell.has(cell)) resultsByCell.set(cell, parseCell(cell, format))
    return resultsByCell.get(cell)
  }

  return {
    readTexts,
    readText: (cells, field) => readTexts(cells, field)[0],
    readDetails,
    readNumber,
  }
}
