// An event with its lines under the items' current names, as the server would bill it.
import { useMemo, useState } from 'react'
import { refreshLineNames } from '../../../rules/events/itemNames.js'
import { useRecord, useReplica, useTable } from '../../hooks/useReplica.js'
import { useServerQuery } from '../../hooks/useServerQuery.js'

/** The server's copy is preferred. The replica is used while it loads and when offline. */
export function useBillableEvent(eventId) {
  const { syncChanges } = useReplica()
  const localEvent = useRecord('events', eventId)
  const items = useTable('items')
  const [refreshCount, setRefreshCount] = useState(0)
  const query = useServerQuery(localEvent ? `/events/${eventId}` : null, {
    kind: 'events',
    version: `${localEvent?.revision}/${refreshCount}`,
  })
  const serverEvent = query.data
  const event = useMemo(
    () =>
      serverEvent?.revision >= localEvent?.revision
        ? serverEvent
        : refreshLineNames(localEvent, items),
    [serverEvent, localEvent, items],
  )

  async function refreshEvent() {
    setRefreshCount((count) => count + 1)
    await syncChanges()
  }

  return { event, query, refreshEvent }
}
