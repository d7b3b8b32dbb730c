// The text of a notification. It uses absolute dates, and must stay true if the replica is stale.
import { formatDateTime, formatTimeOfDay } from './dates.js'
import { joinDetails } from './text.js'

const formatEventDetails = (event) =>
  joinDetails(event.status === 'draft' && 'Tentative', event.venue, event.clientName)

const FORMATTERS_BY_KIND = {
  upcoming: (event) => ({
    title: `Coming up: ${event.name}`,
    body: joinDetails(`Planned for ${formatDateTime(event.startAt)}`, formatEventDetails(event)),
  }),
  dayOf: (event) => ({
    title: `Today: ${event.name}`,
    body: joinDetails(`Planned for ${formatTimeOfDay(event.startAt)}`, formatEventDetails(event)),
  }),
  overdue: (event) => ({
    title: `Overdue return: ${event.name}`,
    body: `It was due back ${formatDateTime(event.returnDueAt)}. Open it to see if it has been checked in.`,
  }),
}

/** Returns `{ title, body }`. */
export const formatReminderText = (kind, event) => FORMATTERS_BY_KIND[kind](event)
