// How a saved line stands: facts such as a loss or a late return can leave it short.
import { eventsHolding, holdsDuring, overlaps, peakHeld, totalHeld } from './availability.js'
import { refreshLineName } from './events/itemNames.js'
import { eventWindow, isLive, isOverdue, ownUnits, withTurnaround } from './holds.js'
import { FOREVER } from './time.js'

const SOUND = { shortBy: 0, lateEvents: [] }

/**
 * `shortBy` always counts the peak, so an accepted booking never turns another event red.
 * `lateEvents` are the overdue events whose units the line depends on.
 */
export function standingOf(stock, event, line) {
  const item = stock.items.get(line.itemId)
  const { away } = ownUnits(line)
  if (!item || item.deletedAt || !isLive(event) || away === 0) return SOUND
  // Fast path: no window can be short when `qtyOwned` covers all holds at once.
  if (totalHeld(stock.holdsOn(item.id)) <= item.qtyOwned) return SOUND

  const window = withTurnaround(eventWindow(event, stock.now), item)
  const shortAgainst = (holds) => Math.max(0, Math.min(away, peakHeld(holds) - item.qtyOwned))
  const shortBy = shortAgainst(holdsDuring(stock, item.id, window))

  const isLate = (hold) =>
    hold.reason === 'reserved' && hold.event.id !== event.id && isOverdue(hold.event, stock.now)
  if (!stock.holdsOn(item.id).some(isLate)) return { shortBy, lateEvents: [] }
  const ifNeverBack = stock
    .holdsOn(item.id)
    .map((hold) => (isLate(hold) ? { ...hold, until: FOREVER } : hold))
    .filter((hold) => overlaps(hold, window))
  const dependsOnLate = shortAgainst(ifNeverBack) > shortBy
  return { shortBy, lateEvents: dependsOnLate ? eventsHolding(ifNeverBack.filter(isLate)) : [] }
}

/** An event's short lines, each as `{ line, shortBy }`. */
export const shortLinesOf = (stock, event) =>
  (event.reservations ?? [])
    .map((line) => ({ line, shortBy: standingOf(stock, event, line).shortBy }))
    .filter(({ shortBy }) => shortBy > 0)
    .map(({ line, shortBy }) => ({ line: refreshLineName(line, stock.items), shortBy }))

/** The events still to finish that have short lines, soonest first, each as `{ event, lines }`. */
export const shortEventsOf = (stock, events) =>
  [...events]
    .filter((event) => isLive(event) && Date.parse(event.endAt) > stock.now)
    .map((event) => ({ event, lines: shortLinesOf(stock, event) }))
    .filter(({ lines }) => lines.length > 0)
    .sort((a, b) => Date.parse(a.event.startAt) - Date.parse(b.event.startAt))
