// Whether this device holds a check-in count for an event that has not been submitted.
import { useMemo } from 'react'
import { hasUnsavedCounts } from '../../rules/warehouse/tally.js'
import { useRecords } from './useReplica.js'
import { useTallyCounts } from './useTally.js'

export function useHasUnsubmittedTally(eventId) {
  const lines = useRecords((state) => state.events.get(eventId)?.reservations)
  const counts = useTallyCounts(eventId)
  return useMemo(() => hasUnsavedCounts(lines ?? [], counts), [lines, counts])
}
