// Selects timeline entries, `{ event, startTime, endTime }`, for the Events tab.
import moment from 'moment'
import { filterEventsByQuery } from '../../rules/events/eventSearch.js'
import { getStartOfDay } from './dates.js'

const getEvents = (entries) => entries.map(({ event }) => event)

/** Returns the entries that overlap the local `unit`, 'day' or 'month', containing `time`. */
export function filterByPeriod(entries, time, unit) {
  const periodStart = moment(time).startOf(unit).valueOf()
  const periodEnd = moment(time).endOf(unit).valueOf()
  return entries.filter(({ startTime, endTime }) => startTime <= periodEnd && endTime > periodStart)
}

/** Returns the events matching `query`: upcoming ones soonest first, then past ones latest first. */
export function searchTimeline(entries, query, now) {
  const upcomingEntries = entries.filter(({ endTime }) => endTime >= now)
  const pastEntries = entries.filter(({ endTime }) => endTime < now).reverse()
  return filterEventsByQuery(getEvents([...upcomingEntries, ...pastEntries]), query)
}

/** `range` is `{ unit, time }`. The unit 'upcoming' also includes every event that is still out. */
export function selectAgendaEvents(entries, { unit, time }, now) {
  if (unit !== 'upcoming') return getEvents(filterByPeriod(entries, time, unit))
  const todayStart = getStartOfDay(now)
  return getEvents(
    entries.filter(({ event, endTime }) => endTime > todayStart || event.status === 'out'),
  )
}
