// An event with its lines. The lines of an archived event are fetched on demand.
import { useRecord } from './useReplica.js'
import { useServerQuery } from './useServerQuery.js'

/** `event.reservations` is null until the lines load. ErrorBanner accepts `linesQuery` as `source`. */
export function useEvent(eventId) {
  const event = useRecord('events', eventId)
  const path = event?.reservations === null ? `/events/${eventId}` : null
  const linesQuery = useServerQuery(path, { kind: 'events', version: event?.revision })
  return { event, linesQuery }
}
