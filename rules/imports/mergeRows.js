// Merges the parsed rows of one file that share an id. Rows never merge on their names.
import { getTextKey, quoteCell } from './cellText.js'

const MAX_PROBLEM_COUNT = 10

/** Returns `{ field, value, key }` for each non-blank value of `row`. */
const listEntries = (row) =>
  Object.entries(row.values)
    .filter(([, value]) => value !== undefined && value.length !== 0)
    .map(([field, value]) => ({ field, value, key: getTextKey(value) }))

/** Fills the blank values of `group.row` from `row`. Returns false when any other value differs. */
function mergeIntoGroup(group, row) {
  group.keysByField ??= new Map(listEntries(group.row).map(({ field, key }) => [field, key]))
  const { row: firstRow, keysByField } = group
  const entries = listEntries(row)
  if (entries.some(({ field, key }) => (keysByField.get(field) ?? key) !== key)) return false

  for (const { field, value, key } of entries) {
    if (!keysByField.has(field)) firstRow.values[field] = value
    keysByField.set(field, key)
  }
  const problems = new Set([...firstRow.problems, ...row.problems])
  firstRow.problems = [...problems].slice(0, MAX_PROBLEM_COUNT)
  firstRow.mergedRowNumbers ??= []
  firstRow.mergedRowNumbers.push(row.rowNumber)
  return true
}

function excludeConflictingRow({ rowNumber, name }, firstRow) {
  const problem = `Row ${firstRow.rowNumber}, ${quoteCell(firstRow.name)}, has the same ID and is used instead. If this is another item, give it its own ID or none.`
  return { rowNumber, name, problems: [problem] }
}

/** Does not mutate `parsedRows`. A merged row lists the rows it absorbed in `mergedRowNumbers`. */
export function mergeRows(parsedRows) {
  const groupsById = new Map()
  const rows = []
  for (const row of parsedRows) {
    const id = getTextKey(row.values?.itemId ?? row.values?.sourceId)
    const group = groupsById.get(id)
    if (!id) {
      rows.push(row)
    } else if (!group) {
      const firstRow = { ...row, values: { ...row.values } }
      rows.push(firstRow)
      groupsById.set(id, { row: firstRow })
    } else if (!mergeIntoGroup(group, row)) {
      rows.push(excludeConflictingRow(row, group.row))
    }
  }
  return rows
}
