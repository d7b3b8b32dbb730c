// Builds items, events and conflicts in memory, for the tests of the fix rules.
import { indexById } from '../../rules/collections.js'
import { buildRequestConflict } from '../../rules/events/conflicts.js'
import { withAdded } from '../../rules/events/lines.js'
import { newEvent } from '../../rules/events/newEvent.js'
import { shortagesOf } from '../../rules/promises.js'
import { june, TEST_NOW } from './dates.js'

export const createItem = (id, qtyOwned, turnaroundHours = 0) => ({
  id,
  name: id,
  qtyOwned,
  turnaroundHours,
  rentalPrice: '1.00',
})

/** The event runs 14:00-22:00 on `day` of June, and is due back at 22:00 on the next day. */
export const createEvent = (id, day, item, qty, fields) =>
  withAdded(newEvent({ id, startAt: june(day, 14), endAt: june(day, 22), ...fields }), [
    { item, qty },
  ])

/** Returns the conflict of `proposedEvent` with the saved `events`, and its first `shortage`. */
export function createConflict({ items, events, proposedEvent, fixes = [], now = TEST_NOW }) {
  const tables = {
    items: indexById(items),
    events: indexById(events),
    reuseStock: false,
    now: Date.parse(now),
  }
  const request = { savedEvent: tables.events.get(proposedEvent.id) ?? null, proposedEvent, fixes }
  const { stock, event } = buildRequestConflict(tables, { ...request, shortages: [] })
  const shortages = shortagesOf(stock, event)
  const conflict = buildRequestConflict(tables, { ...request, shortages })
  return { ...conflict, shortage: conflict.shortages[0] }
}
