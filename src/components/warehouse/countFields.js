// The titles, colors and summaries of the three check-in counters.
import { writtenOffTotal } from '../../../rules/events/returns.js'
import { COUNT_FIELDS } from '../../../rules/warehouse/tally.js'

export const COUNT_FIELD_STYLES = {
  returnedQty: { title: 'Returned', color: 'positive' },
  damagedQty: { title: 'Damaged', color: 'caution' },
  missingQty: { title: 'Missing', color: 'danger' },
}

/** Returns "112 returned, 3 damaged". Zero quantities are omitted. */
export const formatCounts = (counts) =>
  COUNT_FIELDS.filter((field) => counts[field] > 0)
    .map((field) => `${counts[field]} ${COUNT_FIELD_STYLES[field].title.toLowerCase()}`)
    .join(', ')

const QTY_GETTERS_BY_OUTCOME = {
  returned: (line) => line.returnedQty,
  damaged: (line) => line.damagedQty - line.scrappedQty,
  missing: (line) => line.missingQty - line.writtenOffQty,
  'written off': writtenOffTotal,
}

/** Returns ["5 returned", "3 missing", "2 written off"], with each counted unit in one phrase. */
export const describeOutcomes = (lines) =>
  Object.entries(QTY_GETTERS_BY_OUTCOME).flatMap(([outcome, getQty]) => {
    const qty = lines.reduce((sum, line) => sum + getQty(line), 0)
    // A non-breaking space keeps the quantity on the same line as its outcome.
    return qty > 0 ? [`${qty}\u00a0${outcome}`] : []
  })
