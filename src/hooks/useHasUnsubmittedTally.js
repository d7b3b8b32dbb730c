// Whether this device holds a check-in count for an event that has not been submitted.
import { useMemo } from 'react'
import { buildCheckInLines } from '../../rules/warehouse/tally.js'
import { useRecords } from './useReplica.js'
import { useTallyCounts } from './useTally.js'

export function useHasUnsubmittedTally(eventId) {
  const lines = useRecords((state) => state.events.get(eventId)?.reservations)
  const counts = useTallyCounts(eventId)
  return useMemo(() => buildCheckInLines(lines ?? [], counts).length > 0, [lines, counts])
}
