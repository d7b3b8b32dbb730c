// Accumulates each item's demand and losses over its reservations. It keeps only counters for an
// item, because a report holds the usage of the whole catalog at once.
import { writtenOffTotal } from '../events/returns.js'
import { ownQty, ownUnits, withTurnaround } from '../holds.js'

const createUsage = ({ qtyOwned, turnaroundHours }) => ({
  qtyOwned,
  turnaroundHours,
  heldQty: 0,
  eventCount: 0,
  fullyBookedCount: 0,
  subHireCount: 0,
  maxSubHiredQty: 0,
  lostQty: 0,
})

export function createUsageCounter() {
  const usageByItemId = new Map()
  let activeHolds = []

  function releaseHolds(time) {
    for (const { usage, qty, until } of activeHolds) {
      if (until <= time) usage.heldQty -= qty
    }
    activeHolds = activeHolds.filter((hold) => hold.until > time)
  }

  function addConfirmedLine(usage, line, window) {
    activeHolds.push({ usage, qty: ownQty(line), until: withTurnaround(window, usage).until })
    usage.heldQty += ownQty(line)
    if (line.subHiredQty > 0) usage.subHireCount += 1
    else if (usage.heldQty >= usage.qtyOwned && usage.qtyOwned > 0) usage.fullyBookedCount += 1
    usage.maxSubHiredQty = Math.max(usage.maxSubHiredQty, line.subHiredQty)
    usage.lostQty += ownUnits(line).missing + writtenOffTotal(line)
  }

  /** Events must be added in ascending order of `window.from`. A tentative one only counts as use. */
  function addEvent({ lines, window, isTentative }) {
    releaseHolds(window.from)
    for (const line of lines) {
      const usage = usageByItemId.get(line.itemId)
      if (!usage) continue
      usage.eventCount += 1
      if (!isTentative) addConfirmedLine(usage, line, window)
    }
  }

  return {
    addItem: (item) => usageByItemId.set(item.id, createUsage(item)),
    addEvent,
    /** Returns undefined for an item that was not added. */
    getUsage: (itemId) => usageByItemId.get(itemId),
  }
}
