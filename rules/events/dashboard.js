// Selects the events for each section of Home.
import { isOverdue, ownUnits } from '../holds.js'
import { shortEventsOf } from '../standing.js'

function countMissingUnits(events) {
  let missingCount = 0
  for (const event of events) {
    for (const line of event.reservations ?? []) {
      if (line.missingQty > 0) missingCount += ownUnits(line).missing
    }
  }
  return missingCount
}

/**
 * `timeline` is `[{ event, startTime, endTime }]` in start order. `todayStart`, `tomorrowStart` and
 * `weekEnd` are local midnights. An event is in at most one of the first four lists.
 */
export function buildDashboard({ stock, timeline, todayStart, tomorrowStart, weekEnd }) {
  const dashboard = {
    overdueEvents: [],
    todayEvents: [],
    upcomingEvents: [],
    outEvents: [],
    notMarkedOutEvents: [],
    unbilledEvents: [],
  }
  for (const { event, startTime, endTime } of timeline) {
    if (event.status === 'cancelled') continue

    if (isOverdue(event, stock.now)) dashboard.overdueEvents.push(event)
    else if (startTime < tomorrowStart && endTime > todayStart) dashboard.todayEvents.push(event)
    else if (startTime >= tomorrowStart && startTime < weekEnd) dashboard.upcomingEvents.push(event)
    else if (event.status === 'out') dashboard.outEvents.push(event)

    if (event.status === 'booked' && startTime <= stock.now) {
      dashboard.notMarkedOutEvents.push(event)
    }
    if (event.status === 'returned') dashboard.unbilledEvents.push(event)
  }

  const events = timeline.map(({ event }) => event)
  return {
    ...dashboard,
    shortEvents: shortEventsOf(stock, events),
    missingCount: countMissingUnits(events),
  }
}
