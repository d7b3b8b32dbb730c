// Text formatting that the app and the server share.

const BYTES_PER_MEGABYTE = 1024 * 1024

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1)

export const formatMegabytes = (byteCount) => `${byteCount / BYTES_PER_MEGABYTE} MB`

/** Joins the first `maxCount` of `texts`, as in "a, b and 3 more". */
export function formatTruncatedList(texts, maxCount) {
  const listedText = texts.slice(0, maxCount).join(', ')
  const unlistedCount = texts.length - maxCount
  return unlistedCount > 0 ? `${listedText} and ${unlistedCount} more` : listedText
}
