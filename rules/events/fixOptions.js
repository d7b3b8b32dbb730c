// Finds the fixes that would resolve a shortage. Each candidate is verified against `stock`.
// A `conflict` argument is `{ stock, event, savedEvent, shortage }`: `event` is the proposed event,
// including the short line, and `savedEvent` is null for a new event.
import { ownQty, plannedStart } from '../holds.js'
import { promisedLines, shortagesOf } from '../promises.js'
import { standingOf } from '../standing.js'
import { movedTimes } from './dates.js'
import { findEarlyReturnOptions } from './earlyReturns.js'
import { canChangeSubHire, canLowerLines, lineForItem, newLine } from './lines.js'

const MAX_SUBSTITUTES = 2

export const getShortQuantity = (shortage) => shortage.requested - Math.max(0, shortage.available)

const getSavedLine = (savedEvent, itemId) => savedEvent && lineForItem(savedEvent, itemId)

export const getSubHiredQuantity = (event, itemId) => lineForItem(event, itemId)?.subHiredQty ?? 0

/** Returns whether the server would check availability if `event` were saved with `line`. */
const requiresCheck = ({ stock, event, savedEvent }, line) =>
  promisedLines(savedEvent, { ...event, reservations: [line] }, stock.now).length > 0

/**
 * Raises `shortage.available` to the units that the saved line already holds. Summed counting can
 * report fewer, and a fix would then replace units that are not short.
 */
export function creditSavedUnits({ stock, event, savedEvent, shortage }) {
  const savedLine = getSavedLine(savedEvent, shortage.itemId)
  if (!savedLine || requiresCheck({ stock, event, savedEvent }, savedLine)) return shortage
  const heldQty = ownQty(savedLine) - standingOf(stock, savedEvent, savedLine).shortBy
  const subHiredQty = getSubHiredQuantity(event, shortage.itemId)
  return { ...shortage, available: Math.max(shortage.available, heldQty + subHiredQty) }
}

/** Units that have gone out stay on the line. */
function getMinQuantity({ event, savedEvent, shortage }) {
  if (canLowerLines(event)) return 0
  return getSavedLine(savedEvent, shortage.itemId)?.qty ?? 0
}

/** Returns the saved quantity when going back to it needs no availability check, otherwise 0. */
function getRevertQuantity(conflict) {
  const { itemId, requested } = conflict.shortage
  const savedLine = getSavedLine(conflict.savedEvent, itemId)
  if (!savedLine || requested <= savedLine.qty) return 0
  const subHiredQty = getSubHiredQuantity(conflict.event, itemId)
  return requiresCheck(conflict, { ...savedLine, subHiredQty }) ? 0 : savedLine.qty
}

/**
 * Returns `{ reduceFix, revertFix }`, either of which may be null. `reduceFix` books the available
 * units. `revertFix` restores the saved quantity, or removes the line.
 */
export function findQuantityFixes(conflict) {
  const { itemId, available } = conflict.shortage
  const minQty = getMinQuantity(conflict)
  const revertQty = getRevertQuantity(conflict)
  const createFix = (qty) => (qty >= minQty ? { type: 'reduce', itemId, qty } : null)
  return {
    reduceFix: available > revertQty ? createFix(available) : null,
    revertFix: createFix(revertQty),
  }
}

/** Returns fixes for the first `candidates` that can each cover the whole shortfall. */
function findSubstituteFixes(conflict, candidates) {
  const { stock, event, shortage } = conflict
  if (shortage.available < getMinQuantity(conflict)) return []
  const qty = getShortQuantity(shortage)
  const fixes = []
  for (const candidate of candidates) {
    const line = lineForItem(event, candidate.id) ?? newLine(candidate)
    const isAvailable = shortagesOf(stock, event, [{ ...line, qty: line.qty + qty }]).length === 0
    if (isAvailable) {
      fixes.push({ type: 'substitute', itemId: shortage.itemId, substituteId: candidate.id, qty })
    }
    if (fixes.length === MAX_SUBSTITUTES) break
  }
  return fixes
}

/** The second argument comes from `rankSimilarItems`. `categoryFixes` is a fallback for `similarFixes`. */
export function findFixOptions(conflict, { similarItems, categoryItems }) {
  const savedLine = getSavedLine(conflict.savedEvent, conflict.shortage.itemId)
  const similarFixes = findSubstituteFixes(conflict, similarItems)
  return {
    ...findQuantityFixes(conflict),
    similarFixes,
    categoryFixes: similarFixes.length === 0 ? findSubstituteFixes(conflict, categoryItems) : [],
    earlyReturnOptions: findEarlyReturnOptions(conflict),
    canSubHire: !savedLine || canChangeSubHire(savedLine),
  }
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
