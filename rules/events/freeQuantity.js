// How many more units of an item an event or a date range can take.
import { available, totalHeld } from '../availability.js'
import { eventWindow, withTurnaround } from '../holds.js'

/** Returns the units of `item` that can be added to `event`, beyond those it already holds. */
export function getFreeQuantity(stock, event, item) {
  const window = withTurnaround(eventWindow(event, stock.now), item)
  const ownHolds = stock.holdsOn(item.id).filter((hold) => hold.event.id === event.id)
  return Math.max(0, available(stock, item.id, window, event.id) - totalHeld(ownHolds))
}

/**
 * Returns the units of `item` that are free during `window`. A window that ends after `todayEnd` is
 * checked in order to book it, so it includes the turnaround that the booking would hold.
 */
export function getFreeQuantityInWindow(stock, item, window, todayEnd) {
  const heldWindow = window.until > todayEnd ? withTurnaround(window, item) : window
  return Math.max(0, available(stock, item.id, heldWindow))
}

/** Returns how many of `lines`, each `{ item, qty }`, would be short if added to `event`. */
export const countShortLines = (stock, event, lines) =>
  lines.filter(({ item, qty }) => qty > getFreeQuantity(stock, event, item)).length
