// The one place that counts stock, for the server and the app alike.
import { appendToKey } from './collections.js'
import { eventWindow, holdsOf, stillHeld } from './holds.js'

const NO_HOLDS = []

/**
 * A view of the stock at one moment. `items` is a Map by id; `events` must include every event
 * that holds the items asked about. Holds are worked out per item, on first use.
 */
export function createStock({ items, events, reuseStock, now }) {
  const bookingsByItem = new Map()
  for (const event of events) {
    if (!event.reservations?.length) continue
    const window = eventWindow(event, now)
    for (const line of event.reservations) {
      const item = items.get(line.itemId)
      appendToKey(bookingsByItem, line.itemId, { event, window, line, item })
    }
  }

  const holdsByItem = new Map()
  function holdsOn(itemId) {
    if (!bookingsByItem.has(itemId) || !items.has(itemId)) return NO_HOLDS
    if (!holdsByItem.has(itemId)) {
      holdsByItem.set(itemId, stillHeld(bookingsByItem.get(itemId).flatMap(holdsOf), now))
    }
    return holdsByItem.get(itemId)
  }

  return { items, reuseStock, now, holdsOn }
}

export const overlaps = (a, b) => a.from < b.until && b.from < a.until

export const holdsDuring = (stock, itemId, window, exceptEventId) =>
  stock.holdsOn(itemId).filter((hold) => hold.event.id !== exceptEventId && overlaps(hold, window))

export const totalHeld = (holds) => holds.reduce((sum, hold) => sum + hold.qty, 0)

/** The most held at one moment. Holds that each overlap a window reach that peak inside it. */
export function peakHeld(holds) {
  if (holds.length < 2) return totalHeld(holds)
  const steps = holds.flatMap(({ from, until, qty }) => [
    { at: from, qty },
    { at: until, qty: -qty },
  ])
  steps.sort((a, b) => a.at - b.at || a.qty - b.qty)
  let held = 0
  let peak = 0
  for (const step of steps) {
    held += step.qty
    peak = Math.max(peak, held)
  }
  return peak
}

/** Units free for the whole window. Negative when more is held than owned. */
export function available(stock, itemId, window, exceptEventId) {
  const holds = holdsDuring(stock, itemId, window, exceptEventId)
  return stock.items.get(itemId).qtyOwned - (stock.reuseStock ? peakHeld(holds) : totalHeld(holds))
}

/** Uses the peak, because consecutive holds can sum to more than `qtyOwned` with no event short. */
export const getShortQuantity = (stock, item, window) =>
  Math.max(0, peakHeld(holdsDuring(stock, item.id, window)) - item.qtyOwned)

/** The events behind some holds, earliest first, each with its units. */
export function eventsHolding(holds) {
  const byId = new Map()
  for (const { event, qty } of holds) {
    const { id, name, status, startAt, returnDueAt } = event
    byId.set(id, { id, name, status, startAt, returnDueAt, qty: qty + (byId.get(id)?.qty ?? 0) })
  }
  return [...byId.values()].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
}
