// Counts the rows of a plan or a preview. `confirmedRowNumbers` is the Set of rows whose quantity
// change the user has ticked.

export const isQuantityConfirmed = (row, confirmedRowNumbers) =>
  row.newQuantity !== undefined && confirmedRowNumbers.has(row.rowNumber)

/** Returns 'new', 'updated', 'unchanged' or 'leftOut'. */
export const getRowStatus = (row, confirmedRowNumbers) =>
  isQuantityConfirmed(row, confirmedRowNumbers) ? 'updated' : row.status

export const isFlagged = (row) => row.status !== 'leftOut' && row.problems.length > 0

/** A flagged row is also counted under its status. */
export function countRows(rows, confirmedRowNumbers = new Set()) {
  const counts = { new: 0, updated: 0, unchanged: 0, flagged: 0, leftOut: 0 }
  for (const row of rows) {
    counts[getRowStatus(row, confirmedRowNumbers)] += 1
    if (isFlagged(row)) counts.flagged += 1
  }
  return counts
}
