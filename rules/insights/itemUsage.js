// Accumulates one item's demand and losses over its reservations.
import { totalHeld } from '../availability.js'
import { writtenOffTotal } from '../events/returns.js'
import { ownQty, ownUnits, withTurnaround } from '../holds.js'

export const createItemUsage = (item) => ({
  item,
  eventCount: 0,
  fullyBookedCount: 0,
  subHireCount: 0,
  maxSubHiredQty: 0,
  lostQty: 0,
  activeHolds: [],
})

// Returns the units held at `window.from`, including this line's.
function addHold(usage, line, window) {
  const { from, until } = withTurnaround(window, usage.item)
  // Unlike push, concat allocates no spare capacity, and a report keeps one array per item.
  usage.activeHolds = usage.activeHolds
    .filter((hold) => hold.until > from)
    .concat([{ until, qty: ownQty(line) }])
  return totalHeld(usage.activeHolds)
}

/** Lines must be added in ascending order of `window.from`. A tentative line only counts as use. */
export function addLineToUsage(usage, line, { window, isTentative }) {
  usage.eventCount += 1
  if (isTentative) return
  const heldQty = addHold(usage, line, window)
  if (line.subHiredQty > 0) usage.subHireCount += 1
  else if (heldQty >= usage.item.qtyOwned && usage.item.qtyOwned > 0) usage.fullyBookedCount += 1
  usage.maxSubHiredQty = Math.max(usage.maxSubHiredQty, line.subHiredQty)
  usage.lostQty += ownUnits(line).missing + writtenOffTotal(line)
}
