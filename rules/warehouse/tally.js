// A tally is an unsubmitted check-in: one count per reservation id, relative to the saved counts.
import { repairableQty } from '../events/returns.js'
import { uncountedQty } from '../holds.js'

export const COUNT_FIELDS = ['returnedQty', 'damagedQty', 'missingQty']

// `maxRepairQty` is an upper bound, so that a repair hold follows later changes to `damagedQty`.
export const EMPTY_COUNT = {
  returnedQty: 0,
  damagedQty: 0,
  missingQty: 0,
  maxRepairQty: 0,
  damageNote: '',
  damagePhotoUrl: null,
}

export const isNonEmptyCount = (count) => Object.values(count).some(Boolean)

export const getCount = (counts, line) => counts[line.id] ?? EMPTY_COUNT

/** Returns `line` with the quantities of `count` added to its saved counts. */
export const addCountToLine = (line, count) => ({
  ...line,
  returnedQty: line.returnedQty + count.returnedQty,
  damagedQty: line.damagedQty + count.damagedQty,
  missingQty: line.missingQty + count.missingQty,
})

/** The inverse of addCountToLine: the quantities that bring the saved counts to `totals`. */
export const getCountForTotals = (line, totals) =>
  Object.fromEntries(COUNT_FIELDS.map((field) => [field, totals[field] - line[field]]))

/** Negative when another user has saved a count of the same units. */
export const getRemainingQty = (line, count) => uncountedQty(addCountToLine(line, count))

export const getRepairableQty = (line, count) =>
  Math.max(0, repairableQty(addCountToLine(line, count)))

export const getRepairQty = (line, count) =>
  Math.min(count.maxRepairQty, getRepairableQty(line, count))

/** Returns the `{ min, max }` of `count[field]`. A negative value corrects a saved count. */
export function getCountRange(line, count, field) {
  const writtenOffQty = { damagedQty: line.scrappedQty, missingQty: line.writtenOffQty }[field] ?? 0
  const transferableQty = field === 'returnedQty' ? 0 : line.returnedQty + count.returnedQty
  return {
    min: writtenOffQty - line[field],
    max: count[field] + Math.max(0, getRemainingQty(line, count) + transferableQty),
  }
}

/** On a fully counted line, a change to `damagedQty` or `missingQty` is offset in `returnedQty`. */
export function setCountField(line, count, field, value) {
  const nextCount = { ...count, [field]: value }
  if (field === 'returnedQty' || getRemainingQty(line, count) < 0) return nextCount
  const hasReturnedUnits = line.returnedQty + count.returnedQty > 0
  const wasFullyCounted = getRemainingQty(line, count) === 0
  const remainingQty = getRemainingQty(line, nextCount)
  const shouldOffset = remainingQty < 0 || (wasFullyCounted && hasReturnedUnits)
  return shouldOffset ? { ...nextCount, returnedQty: count.returnedQty + remainingQty } : nextCount
}

export const countRemainingAsReturned = (line, count) => ({
  ...count,
  returnedQty: count.returnedQty + Math.max(0, getRemainingQty(line, count)),
})

export const countAllAsReturned = (lines, counts) =>
  Object.fromEntries(
    lines.map((line) => [line.id, countRemainingAsReturned(line, getCount(counts, line))]),
  )

/** Returns unit totals over `lines`, with `counts` added to the saved counts. */
export function getCheckInTotals(lines, counts = {}) {
  const totals = { qty: 0, returnedQty: 0, damagedQty: 0, missingQty: 0, remainingQty: 0 }
  for (const line of lines) {
    const countedLine = addCountToLine(line, getCount(counts, line))
    for (const field of ['qty', ...COUNT_FIELDS]) totals[field] += countedLine[field]
    totals.remainingQty += Math.max(0, uncountedQty(countedLine))
  }
  return totals
}

/** Returns the `lines` of a check-in request. A line that would change nothing is omitted. */
export function buildCheckInLines(lines, counts) {
  return lines.flatMap((line) => {
    const count = getCount(counts, line)
    const hasDamage = line.damagedQty + count.damagedQty > 0
    const changes = {
      returnedQty: count.returnedQty,
      damagedQty: count.damagedQty,
      missingQty: count.missingQty,
      repairQty: getRepairQty(line, count),
      damageNote: hasDamage ? count.damageNote : '',
      damagePhotoUrl: hasDamage ? count.damagePhotoUrl : null,
    }
    return Object.values(changes).some(Boolean) ? [{ reservationId: line.id, ...changes }] : []
  })
}

/** True when submitting `counts` would change one of `lines`. */
export const hasUnsavedCounts = (lines, counts) => buildCheckInLines(lines, counts).length > 0

function subtractCount(count, savedLine) {
  const damagedQty = count.damagedQty - savedLine.damagedQty
  const isHoldSaved = savedLine.repairQty > 0 && damagedQty <= 0
  return {
    returnedQty: count.returnedQty - savedLine.returnedQty,
    damagedQty,
    missingQty: count.missingQty - savedLine.missingQty,
    maxRepairQty: isHoldSaved ? 0 : Math.max(0, count.maxRepairQty - savedLine.repairQty),
    damageNote: count.damageNote === savedLine.damageNote ? '' : count.damageNote,
    damagePhotoUrl: count.damagePhotoUrl === savedLine.damagePhotoUrl ? null : count.damagePhotoUrl,
  }
}

/** Returns the part of `counts` that the saved request `savedLines` did not include. */
export function subtractSavedLines(counts, savedLines) {
  const remainingCounts = { ...counts }
  for (const savedLine of savedLines) {
    const count = counts[savedLine.reservationId]
    if (count) remainingCounts[savedLine.reservationId] = subtractCount(count, savedLine)
  }
  return Object.fromEntries(
    Object.entries(remainingCounts).filter(([, count]) => isNonEmptyCount(count)),
  )
}
