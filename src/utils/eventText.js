// Display text that several event components share.
import { formatTruncatedList } from '../../rules/text.js'

const MAX_LISTED_LINES = 2

/** `shortLines` is an array of `{ line, shortBy }`. Returns "Gold chair: 8 short". */
export function formatShortLines(shortLines) {
  const lineTexts = shortLines.map(({ line, shortBy }) => `${line.itemName}: ${shortBy} short`)
  return formatTruncatedList(lineTexts, MAX_LISTED_LINES)
}
