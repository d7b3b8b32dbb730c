// Keeps the latest preview's analysis, so that its commit need not parse and plan the sheet again.
// One entry bounds the memory. After a miss, the analysis is rebuilt from the stored sheet.
import { MINUTE } from '../../rules/time.js'

const TTL_MS = 10 * MINUTE

let entry = null

const getCacheKey = (
  importId,
  { sheetIndex, headerRowNumber, fields, decimalMark, shouldApplyGrouping },
) =>
  JSON.stringify([importId, sheetIndex, headerRowNumber, fields, decimalMark, shouldApplyGrouping])

function clearCache() {
  clearTimeout(entry?.timerId)
  entry = null
}

export function cacheAnalysis(importId, options, analysis) {
  clearCache()
  const timerId = setTimeout(clearCache, TTL_MS).unref()
  entry = { key: getCacheKey(importId, options), analysis, timerId }
}

/** Removes and returns the analysis for `importId` and `options`, if it is cached. */
export function takeCachedAnalysis(importId, options) {
  if (entry?.key !== getCacheKey(importId, options)) return undefined
  const { analysis } = entry
  clearCache()
  return analysis
}
