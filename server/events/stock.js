// Loads the part of the stock that a question needs, and answers it through rules/.
import { available, createStock } from '../../rules/availability.js'
import { eventWindow, isLive } from '../../rules/holds.js'
import { standingOf } from '../../rules/standing.js'
import { HOUR } from '../../rules/time.js'
import { allStockItems, requireStockItems, stockItems } from '../catalog/itemQueries.js'
import { eventsHoldingItems, reusesStock } from './holdQueries.js'

function loadStock(call, items, { from, until }) {
  let reach = 0
  for (const item of items.values()) reach = Math.max(reach, item.turnaroundHours * HOUR)
  const widened = { from: from - reach, until: until + reach }
  const events = items.size > 0 ? eventsHoldingItems(call, [...items.keys()], widened) : []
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
    return { ...line, shortBy }
  })
  return { ...event, reservations, warnings }
}

export function listAvailability(call) {
  const { from, to, itemIds } = call.query
  const window = { from: Date.parse(from), until: Date.parse(to) }
  const items = itemIds ? requireStockItems(call, itemIds) : allStockItems(call)
  const stock = loadStock(call, items, window)
  const rows = [...items.keys()].map((itemId) => ({
    itemId,
    available: available(stock, itemId, window),
  }))
  return { rows, next: null }
}
