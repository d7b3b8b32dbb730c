// Describes unsent edits and unsubmitted tallies.
import { formatCount } from '../../utils/text.js'

/** Uses a non-breaking hyphen, so that "check-in" never wraps. */
export const formatTallyCount = (tallyCount) => formatCount(tallyCount, 'check\u2011in')

/** Returns "2 edits and 1 check-in", or an empty string when both counts are 0. */
export const formatUnsentWork = ({ editCount, tallyCount }) =>
  [editCount > 0 && formatCount(editCount, 'edit'), tallyCount > 0 && formatTallyCount(tallyCount)]
    .filter(Boolean)
    .join(' and ')
