// Loads the part of the stock that a question needs, and answers it through rules/.
import { available, createStock } from '../../rules/availability.js'
import { eventWindow, isLive } from '../../rules/holds.js'
import { standingOf } from '../../rules/standing.js'
import { HOUR } from '../../rules/time.js'
import { listItemIds, requireStockItems, stockItems } from '../catalog/itemQueries.js'
import { mapInSlices } from '../timeSlicing.js'
import { listHoldingEvents, reusesStock } from './holdQueries.js'

const ITEM_BATCH_SIZE = 500

function loadStock(call, items, { from, until }) {
  let maxTurnaroundMs = 0
  for (const item of items.values()) {
    maxTurnaroundMs = Math.max(maxTurnaroundMs, item.turnaroundHours * HOUR)
  }
  const bounds = {
    from: from - maxTurnaroundMs,
    until: until + maxTurnaroundMs,
    checkedInAfter: call.now - maxTurnaroundMs,
  }
  const events = items.size > 0 ? listHoldingEvents(call, [...items.keys()], bounds) : []
  return createStock({ items, events, reuseStock: reusesStock(call), now: call.now })
}

export function stockAround(call, event) {
  const itemIds = isLive(event) ? event.reservations.map((line) => line.itemId) : []
  return loadStock(call, stockItems(call, itemIds), eventWindow(event, call.now))
}

/** An event as the API gives it: each line with `shortBy`, and `warnings` about late returns. */
export function withStanding(stock, event) {
  const warnings = []
  const reservations = event.reservations.map((line) => {
    const { shortBy, lateEvents } = standingOf(stock, event, line)
    if (lateEvents.length > 0) {
      warnings.push({
        code: 'overdue',
        itemId: line.itemId,
        itemName: line.itemName,
        events: lateEvents,
      })
    }
    return { shortBy, ...line }
  })
  return { warnings, ...event, reservations }
}

function countAvailableUnits(call, items, window) {
  const stock = loadStock(call, items, window)
  return [...items.keys()].map((itemId) => ({
    itemId,
    available: available(stock, itemId, window),
  }))
}

/** Each batch is counted in its own transaction, so that a large catalog does not block writes. */
async function countWholeCatalog(call, window) {
  const itemIds = listItemIds(call)
  const batches = []
  while (itemIds.length > 0) batches.push(itemIds.splice(0, ITEM_BATCH_SIZE))
  const rowsByBatch = await mapInSlices(batches, (batch) =>
    call.db.read(() => countAvailableUnits(call, stockItems(call, batch), window)),
  )
  return rowsByBatch.flat()
}

export async function listAvailability(call) {
  const { from, to, itemIds } = call.query
  const window = { from: Date.parse(from), until: Date.parse(to) }
  const rows = itemIds
    ? call.db.read(() => countAvailableUnits(call, requireStockItems(call, itemIds), window))
    : await countWholeCatalog(call, window)
  return { rows, next: null }
}
