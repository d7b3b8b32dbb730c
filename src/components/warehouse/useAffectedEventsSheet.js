// Lists the events that a check-in leaves short, whether Save or a later sync confirms it.
import { useEffect } from 'react'
import { listWithheldItemIds } from '../../../rules/warehouse/incidents.js'
import { useReplica } from '../../hooks/useReplica.js'
import { useTallyStore } from '../../hooks/useTally.js'
import { showAffectedEvents } from '../booking/showAffectedEvents.js'

export function useAffectedEventsSheet(eventId) {
  const replica = useReplica()
  const tallyStore = useTallyStore()

  useEffect(() => {
    return tallyStore.subscribe(({ lastSavedTally }, previousState) => {
      if (lastSavedTally === previousState.lastSavedTally) return
      if (lastSavedTally.eventId !== eventId) return
      const { events, items } = replica.recordsStore.getState()
      showAffectedEvents(replica, listWithheldItemIds(events.get(eventId), items))
    })
  }, [eventId, replica, tallyStore])
}
