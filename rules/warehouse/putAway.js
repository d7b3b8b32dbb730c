// Where an event's checked-in units go: to another event, the shelf, repair or the supplier.
import { appendToKey } from '../collections.js'
import { ownQty, ownUnits, plannedStart } from '../holds.js'
import { DAY, toIso } from '../time.js'

const KEEP_WINDOW_MS = 2 * DAY

/** Returns a Map from item id to the demands of events that are about to leave, soonest first. */
function getDemandsByItemId(events, now) {
  const nowIso = toIso(now)
  const horizonIso = toIso(now + KEEP_WINDOW_MS)
  const departingEvents = events
    .filter(({ status }) => status === 'booked' || status === 'draft')
    .filter((event) => event.endAt > nowIso && (event.leavesAt ?? event.startAt) <= horizonIso)
    .sort((a, b) => plannedStart(a) - plannedStart(b))

  const demandsByItemId = new Map()
  for (const event of departingEvents) {
    const departureTime = plannedStart(event)
    for (const line of event.reservations) {
      const demand = { event, departureTime, requiredQty: ownQty(line), allocatedQty: 0 }
      appendToKey(demandsByItemId, line.itemId, demand)
    }
  }
  return demandsByItemId
}

/** Allocates up to `supplyQty` units to `demands`, which it mutates. Returns `[{ event, qty }]`. */
function allocateUnits(demands, supplyQty) {
  const allocations = []
  let remainingQty = supplyQty
  for (const demand of demands) {
    if (remainingQty === 0) break
    const qty = Math.min(remainingQty, demand.requiredQty - demand.allocatedQty)
    if (qty <= 0) continue
    demand.allocatedQty += qty
    remainingQty -= qty
    allocations.push({ event: demand.event, qty })
  }
  return allocations
}

const getCheckInSortKey = (event) => `${event.checkedInAt} ${event.id}`

// Finding a missing unit renews `checkedInAt`, but the line's older intakes are already shelved.
function getRecentQty(line, cutoffIso) {
  const shelvedQty = line.intakes
    .filter((intake) => intake.at < cutoffIso)
    .reduce((sum, intake) => sum + intake.qty, 0)
  return Math.max(0, ownUnits(line).back - shelvedQty)
}

// Without this, two returns of one item would each keep the full quantity for the same event.
function allocateEarlierReturns(demandsByItemId, event, events, now) {
  const cutoffIso = toIso(now - KEEP_WINDOW_MS)
  const earlierReturns = events
    .filter((other) => other.checkedInAt >= cutoffIso && other.reservations)
    .filter((other) => getCheckInSortKey(other) < getCheckInSortKey(event))
    .sort((a, b) => (getCheckInSortKey(a) < getCheckInSortKey(b) ? -1 : 1))

  for (const { checkedInAt, reservations } of earlierReturns) {
    const horizon = Date.parse(checkedInAt) + KEEP_WINDOW_MS
    for (const line of reservations) {
      const demands = demandsByItemId.get(line.itemId) ?? []
      const visibleDemands = demands.filter((demand) => demand.departureTime <= horizon)
      allocateUnits(visibleDemands, getRecentQty(line, cutoffIso))
    }
  }
}

function buildPutAwayRow(line, demands) {
  for (const demand of demands) {
    demand.allocatedQty = Math.max(demand.allocatedQty, demand.event.pulled[line.itemId] ?? 0)
  }
  const { back: usableQty, repair: repairQty } = ownUnits(line)
  const allocations = allocateUnits(demands, usableQty)
  const qty = line.returnedQty + line.damagedQty - line.scrappedQty
  return {
    itemId: line.itemId,
    itemName: line.itemName,
    supplier: line.supplier,
    qty,
    allocations,
    shelfQty: allocations.reduce(
      (remainingQty, allocation) => remainingQty - allocation.qty,
      usableQty,
    ),
    repairQty,
    supplierQty: qty - usableQty - repairQty,
  }
}

/** In each row, `allocations`, `shelfQty`, `repairQty` and `supplierQty` sum to `qty`. */
export function listPutAwayRows(event, events, now) {
  const demandsByItemId = getDemandsByItemId(events, now)
  allocateEarlierReturns(demandsByItemId, event, events, now)
  return event.reservations
    .map((line) => buildPutAwayRow(line, demandsByItemId.get(line.itemId) ?? []))
    .filter((row) => row.qty > 0)
}
