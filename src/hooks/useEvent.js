// An event with its lines. The lines of an archived event are fetched on demand.
import { useMemo } from 'react'
import { refreshLineNames } from '../../rules/events/itemNames.js'
import { useRecord, useTable } from './useReplica.js'
import { useServerQuery } from './useServerQuery.js'

/** `event.reservations` is null until the lines load. ErrorBanner accepts `linesQuery` as `source`. */
export function useEvent(eventId) {
  const syncedEvent = useRecord('events', eventId)
  const items = useTable('items')
  const event = useMemo(() => refreshLineNames(syncedEvent, items), [syncedEvent, items])
  const path = event?.reservations === null ? `/events/${eventId}` : null
  const linesQuery = useServerQuery(path, { kind: 'events', version: event?.revision })
  return { event, linesQuery }
}
