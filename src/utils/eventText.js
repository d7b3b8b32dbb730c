// Display text that several event components share.

const MAX_LISTED_LINES = 2

/** `shortLines` is an array of `{ line, shortBy }`. Returns "Gold chair: 8 short". */
export function formatShortLines(shortLines) {
  const listedText = shortLines
    .slice(0, MAX_LISTED_LINES)
    .map(({ line, shortBy }) => `${line.itemName}: ${shortBy} short`)
    .join(', ')
  const remainingCount = shortLines.length - MAX_LISTED_LINES
  return remainingCount > 0 ? `${listedText} and ${remainingCount} more` : listedText
}
