// Request builders for pulling, checking in and resolving incidents.
import { hasPulledUnits } from '../../../rules/warehouse/pullList.js'
import { markAsBooking } from './requestBuilder.js'

const buildRequest = (eventId, resource, body) => ({
  method: 'post',
  path: `/events/${eventId}/${resource}`,
  body,
  kind: 'events',
})

// `units` is `{ reservationId, qty }`.
export const warehouseRequests = {
  checkIn: (eventId, lines) => markAsBooking(buildRequest(eventId, 'check-ins', { lines })),
  getCheckInStatus: (eventId, idempotencyKey) => ({
    method: 'get',
    path: `/events/${eventId}/check-in-status?key=${idempotencyKey}`,
  }),
  markFound: (eventId, units) => buildRequest(eventId, 'found', units),
  holdForRepair: (eventId, units) => buildRequest(eventId, 'repairs', units),
  markRepaired: (eventId, units) => buildRequest(eventId, 'repaired', units),
  writeOff: (eventId, units, from) => buildRequest(eventId, 'write-offs', { ...units, from }),
}

/** Returns the outbox edit that sets the pulled quantity of one item. */
export const buildPullEdit = (event, { itemId, itemName }, qty) => ({
  orderingKey: `pull/${event.id}/${itemId}`,
  label: `Pull list for ${event.name}: ${itemName}`,
  request: buildRequest(event.id, 'pulls', { itemId, qty }),
  optimisticUpdate: {
    kind: 'events',
    id: event.id,
    fields: {
      pulled: { [itemId]: qty },
      ...(!hasPulledUnits(event.pulled) && { isFirstPullUnsent: true }),
    },
  },
})
