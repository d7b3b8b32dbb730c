// Loads the part of the stock that a question needs, and answers it through rules/.
import { createStock } from '../../rules/availability.js'
import { eventWindow, getTurnaroundMs, isLive } from '../../rules/holds.js'
import { standingOf } from '../../rules/standing.js'
import { findStockItems } from '../catalog/itemQueries.js'
import { getReuseStock } from '../workspaces/queries.js'
import { listHoldingEvents } from './holdQueries.js'

export function loadStock(call, items, { from, until }) {
  let maxTurnaroundMs = 0
  for (const item of items.values()) {
    maxTurnaroundMs = Math.max(maxTurnaroundMs, getTurnaroundMs(item))
  }
  const bounds = {
    from: from - maxTurnaroundMs,
    until: until + maxTurnaroundMs,
    checkedInAfter: call.now - maxTurnaroundMs,
  }
  const events = items.size > 0 ? listHoldingEvents(call, [...items.keys()], bounds) : []
  return createStock({ items, events, reuseStock: getReuseStock(call), now: call.now })
}

export function stockAround(call, event) {
  const itemIds = isLive(event) ? event.reservations.map((line) => line.itemId) : []
  return loadStock(call, findStockItems(call, itemIds), eventWindow(event, call.now))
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
