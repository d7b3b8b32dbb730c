// Decides whether a change to an event promises more stock, and whether that promise can be kept.
import { available, eventsHolding, holdsDuring, totalHeld } from './availability.js'
import {
  eventWindow,
  holdStart,
  holdsOf,
  isLive,
  isOverdue,
  ownQty,
  ownUnits,
  plannedStart,
  stillHeld,
  withTurnaround,
} from './holds.js'

function reachesFurther(before, after, now) {
  const returnsLater = Date.parse(after.returnDueAt) > Date.parse(before.returnDueAt)
  // A later return for an overdue event only records where the decor already is.
  return plannedStart(after) < holdStart(before) || (returnsLater && !isOverdue(before, now))
}

/** The lines of `after` that need checking. `before` is null for a new event. */
export function promisedLines(before, after, now) {
  if (!isLive(after)) return []
  if (!before || before.status === 'cancelled' || reachesFurther(before, after, now)) {
    return after.reservations
  }
  const ownBefore = new Map(before.reservations.map((line) => [line.itemId, ownQty(line)]))
  return after.reservations.filter((line) => ownQty(line) > (ownBefore.get(line.itemId) ?? 0))
}

function shortageOf(stock, event, line) {
  const item = stock.items.get(line.itemId)
  const window = eventWindow(event, stock.now)
  const lineWindow = withTurnaround(window, item)
  const needed = totalHeld(stillHeld(holdsOf({ event, window, line, item }), stock.now))
  const freeWhen = (reuseStock) =>
    available({ ...stock, reuseStock }, item.id, lineWindow, event.id)
  const shortBy = Math.min(ownUnits(line).away, needed - freeWhen(stock.reuseStock))
  if (shortBy <= 0) return null
  return {
    itemId: item.id,
    itemName: item.name,
    requested: line.qty,
    available: line.qty - shortBy,
    fitsWithReuse: freeWhen(true) >= needed,
    events: eventsHolding(holdsDuring(stock, item.id, lineWindow, event.id)),
  }
}

/** Every one of `lines` that the stock can't cover on the event's dates. */
export const shortagesOf = (stock, event, lines = event.reservations) =>
  lines.map((line) => shortageOf(stock, event, line)).filter(Boolean)
