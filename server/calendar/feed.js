// Renders events as iCalendar text, one page at a time.
import { escape, foldLines, ICalCalendar, ICalEvent, ICalEventStatus } from 'ical-generator'
import { isLive } from '../../rules/holds.js'
import { MINUTE, toIso } from '../../rules/time.js'

const REFRESH_INTERVAL_SECONDS = 3600
const RETURN_DURATION_MS = 30 * MINUTE
const CALENDAR_END = 'END:VCALENDAR'

// Some calendar apps render a description as HTML, so its angle brackets become look-alikes.
const neutralizeMarkup = (text) => text.replaceAll('<', '‹').replaceAll('>', '›')

/** Returns the entry for `event` and, until its stock is back, one for its return. */
function buildEntries(event, { now, publicUrl }) {
  const isTentative = event.status === 'draft'
  const title = isTentative ? `${event.name} (tentative)` : event.name
  const entry = {
    id: `${event.id}@festoon`,
    sequence: event.revision,
    stamp: toIso(now),
    start: event.startAt,
    end: event.endAt,
    summary: title,
    location: event.venue || null,
    description: neutralizeMarkup(`Client: ${event.clientName}\n${event.clientContact}`.trim()),
    status: isTentative ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    url: publicUrl ? `${publicUrl}/events/${event.id}` : null,
  }
  const returnEntry = {
    ...entry,
    id: `${event.id}-return@festoon`,
    start: event.returnDueAt,
    end: toIso(Date.parse(event.returnDueAt) + RETURN_DURATION_MS),
    summary: `Return due: ${title}`,
    location: null,
  }
  return isLive(event) ? [entry, returnEntry] : [entry]
}

/** Yields the feed's text. `context` is `{ calendarName, now, publicUrl? }`. */
export async function* generateFeed(eventPages, context) {
  const calendar = new ICalCalendar({
    // ical-generator escapes an event's text but not the calendar's name.
    name: escape(context.calendarName, false),
    prodId: { company: 'Festoon', product: 'Events' },
    ttl: REFRESH_INTERVAL_SECONDS,
  })
  const emptyCalendar = calendar.toString()
  yield emptyCalendar.slice(0, emptyCalendar.lastIndexOf(CALENDAR_END))
  for await (const events of eventPages) {
    const entries = events.flatMap((event) => buildEntries(event, context))
    yield foldLines(entries.map((entry) => new ICalEvent(entry, calendar).toString()).join(''))
  }
  yield `${CALENDAR_END}\r\n`
}
