// The wording that the import screens share.
import { joinDetails } from '../../utils/text.js'

export const IMPORT_TITLE = 'Import a spreadsheet'

export const ROW_STATUSES = {
  new: { title: 'New', color: 'positive' },
  updated: { title: 'Updated', color: 'accent' },
  unchanged: { title: 'Unchanged', color: 'subtle' },
  leftOut: { title: 'Left out', color: 'danger' },
}

/** Returns the `stats` prop of StatsCard. */
export const toCountStats = (counts) =>
  ['new', 'updated', 'unchanged'].map((status) => ({
    label: ROW_STATUSES[status].title,
    value: counts[status],
    color: counts[status] > 0 ? ROW_STATUSES[status].color : 'subtle',
  }))

export const formatWriteCounts = (counts) =>
  joinDetails(
    counts.new > 0 && `${counts.new} new`,
    counts.updated > 0 && `${counts.updated} updated`,
  ) || 'No changes'

export const countWrites = (counts) => counts.new + counts.updated
