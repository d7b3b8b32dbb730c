// Finds the fixes that would resolve a shortage. Each candidate is verified against `stock`.
// `event` is the proposed event, including the short line.
import { holdsDuring } from '../availability.js'
import { eventWindow, isLive, plannedStart, withTurnaround } from '../holds.js'
import { shortagesOf } from '../promises.js'
import { HOUR, toIso } from '../time.js'
import { movedTimes } from './dates.js'
import { canLowerLines, lineForItem, newLine } from './lines.js'

export const getShortQuantity = (shortage) => shortage.requested - Math.max(0, shortage.available)

/**
 * Returns `{ reduceFix, revertFix }`, either of which may be null. `reduceFix` books the available
 * units. `revertFix` restores the saved quantity, or removes the line when nothing was being added.
 */
export function findQuantityFixes(event, savedEvent, { itemId, requested, available }) {
  const savedQty = (savedEvent && lineForItem(savedEvent, itemId)?.qty) ?? 0
  const minQty = canLowerLines(event) ? 0 : savedQty
  const revertQty = requested > savedQty ? savedQty : 0
  const createFix = (qty) => (qty >= minQty ? { type: 'reduce', itemId, qty } : null)
  return {
    reduceFix: available > revertQty ? createFix(available) : null,
    revertFix: createFix(revertQty),
  }
}

/** Returns up to `maxCount` fixes for the first `candidates` that can cover the whole shortfall. */
export function findSubstituteFixes(stock, event, shortage, candidates, maxCount) {
  const qty = getShortQuantity(shortage)
  const fixes = []
  for (const candidate of candidates) {
    const line = lineForItem(event, candidate.id) ?? newLine(candidate)
    const isAvailable = shortagesOf(stock, event, [{ ...line, qty: line.qty + qty }]).length === 0
    if (isAvailable) {
      fixes.push({ type: 'substitute', itemId: shortage.itemId, substituteId: candidate.id, qty })
    }
    if (fixes.length === maxCount) break
  }
  return fixes
}

/** Returns a fix for each competing event that has ended in time to free enough units. */
export function findEarlyReturnFixes(stock, event, shortage) {
  const item = stock.items.get(shortage.itemId)
  const line = { ...(lineForItem(event, item.id) ?? newLine(item)), qty: shortage.requested }
  const window = withTurnaround(eventWindow(event, stock.now), item)
  const returnTime = window.from - item.turnaroundHours * HOUR
  if (returnTime <= stock.now) return []

  function resolvesShortage(releasedHold) {
    const remainingHolds = stock.holdsOn(item.id).filter((hold) => hold !== releasedHold)
    return shortagesOf({ ...stock, holdsOn: () => remainingHolds }, event, [line]).length === 0
  }

  return holdsDuring(stock, item.id, window, event.id)
    .filter((hold) => hold.reason === 'reserved' && isLive(hold.event))
    .filter((hold) => Date.parse(hold.event.endAt) <= returnTime)
    .filter(resolvesShortage)
    .map((hold) => ({
      type: 'returnEarly',
      eventId: hold.event.id,
      returnDueAt: toIso(returnTime),
    }))
}

/** Returns the event times for the first `maxCount` future `startTimes` at which every line fits. */
export function findAvailableTimes(stock, event, startTimes, maxCount) {
  const availableTimes = []
  for (const startAt of startTimes) {
    const times = movedTimes(event, { startAt })
    const movedEvent = { ...event, ...times }
    if (plannedStart(movedEvent) > stock.now && shortagesOf(stock, movedEvent).length === 0) {
      availableTimes.push(times)
    }
    if (availableTimes.length === maxCount) break
  }
  return availableTimes
}
