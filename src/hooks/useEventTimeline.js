// All events in start order with parsed times, memoized across screens.
import { useTable } from './useReplica.js'

const entryCache = new WeakMap()
const timelineCache = new WeakMap()

function getEntry(event) {
  if (!entryCache.has(event)) {
    entryCache.set(event, {
      event,
      startTime: Date.parse(event.startAt),
      endTime: Date.parse(event.endAt),
    })
  }
  return entryCache.get(event)
}

function getTimeline(events) {
  if (!timelineCache.has(events)) {
    const entries = Array.from(events.values(), getEntry)
    timelineCache.set(
      events,
      entries.sort((a, b) => a.startTime - b.startTime),
    )
  }
  return timelineCache.get(events)
}

/** Returns `[{ event, startTime, endTime }]`, with times in epoch ms. */
export const useEventTimeline = () => getTimeline(useTable('events'))
