// The titles and colors of the three check-in counters.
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
