// The filters of the review list.
import { getRowStatus, isFlagged } from '../../../rules/imports/rowStatus.js'
import { ROW_STATUSES } from './importText.js'

export const hasQuantityChange = (row) => row.newQuantity !== undefined

const needsAttention = (row) => row.problems.length > 0 || hasQuantityChange(row)

const createStatusFilter = (status) => ({
  title: ROW_STATUSES[status].title,
  matchesRow: (row, confirmedRowNumbers) => getRowStatus(row, confirmedRowNumbers) === status,
})

export const ROW_FILTERS = [
  { title: 'All', matchesRow: () => true },
  { title: 'Flagged', matchesRow: isFlagged },
  createStatusFilter('leftOut'),
  { title: 'Quantities', matchesRow: hasQuantityChange },
  ...['new', 'updated', 'unchanged'].map(createStatusFilter),
]

function getRank(row) {
  if (needsAttention(row)) return 0
  return row.status === 'unchanged' ? 2 : 1
}

/** Returns the rows that need attention, then those that change something, then the rest. */
export function sortRowsForReview(rows) {
  return [...rows].sort((a, b) => getRank(a) - getRank(b) || a.rowNumber - b.rowNumber)
}
