// Tells the user which upcoming events a saved fact, such as a check-in, has left short.
import { createStock } from '../../../rules/availability.js'
import { shortEventsOf } from '../../../rules/standing.js'
import { openSheet } from '../../store/sheetStore.js'
import AffectedEventsSheet from './AffectedEventsSheet.js'

/** Opens a sheet only when an event is short of one of `itemIds`. Resolves when it closes. */
export async function showAffectedEvents(replica, itemIds) {
  const { items, events, workspaces } = replica.recordsStore.getState()
  const { reuseStock } = workspaces.get(replica.workspaceId)
  const stock = createStock({ items, events: events.values(), reuseStock, now: Date.now() })
  const eventIds = shortEventsOf(stock, events.values())
    .filter(({ lines }) => lines.some(({ line }) => itemIds.includes(line.itemId)))
    .map(({ event }) => event.id)
  if (eventIds.length > 0) await openSheet(AffectedEventsSheet, { eventIds })
}
