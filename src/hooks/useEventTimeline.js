// All events in start order with parsed times, memoized across screens.
import { memoizeByObject } from '../../rules/memoize.js'
import { useTable } from './useReplica.js'

const getEntry = memoizeByObject((event) => ({
  event,
  startTime: Date.parse(event.startAt),
  endTime: Date.parse(event.endAt),
}))

const getTimeline = memoizeByObject((events) =>
  Array.from(events.values(), getEntry).sort((a, b) => a.startTime - b.startTime),
)

/** Returns `[{ event, startTime, endTime }]`, with times in epoch ms. */
export const useEventTimeline = () => getTimeline(useTable('events'))
