// Merges the parsed rows of one file that share an id. Rows never merge on their names.
import { getTextKey, quoteCell } from './cellText.js'

const isBlank = (value) => value === undefined || value.length === 0

/** Fills the blank values of `firstRow` from `row`. Returns false when any other value differs. */
function mergeValues(firstRow, row) {
  const entries = Object.entries(row.values).filter(([, value]) => !isBlank(value))
  const hasConflict = entries.some(([key, value]) => {
    const firstValue = firstRow.values[key]
    return !isBlank(firstValue) && getTextKey(firstValue) !== getTextKey(value)
  })
  if (hasConflict) return false
  for (const [key, value] of entries) {
    if (isBlank(firstRow.values[key])) firstRow.values[key] = value
  }
  return true
}

function excludeConflictingRow({ rowNumber, name }, firstRow) {
  const problem = `Row ${firstRow.rowNumber}, ${quoteCell(firstRow.name)}, has the same ID and is used instead. If this is another item, give it its own ID or none.`
  return { rowNumber, name, problems: [problem] }
}

/** Returns copies of `parsedRows`. A merged row lists the rows it absorbed in `mergedRowNumbers`. */
export function mergeRows(parsedRows) {
  const firstRowsById = new Map()
  const rows = []
  for (const row of parsedRows) {
    const id = getTextKey(row.values?.itemId ?? row.values?.sourceId)
    const firstRow = firstRowsById.get(id)
    if (!firstRow) {
      rows.push({ ...row, problems: [...row.problems], values: row.values && { ...row.values } })
      if (id) firstRowsById.set(id, rows.at(-1))
    } else if (mergeValues(firstRow, row)) {
      firstRow.mergedRowNumbers ??= []
      firstRow.mergedRowNumbers.push(row.rowNumber)
    } else {
      rows.push(excludeConflictingRow(row, firstRow))
    }
  }
  return rows
}
