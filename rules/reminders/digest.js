// Selects the events of a member's 07:00 e-mail from the reminder plan.
import { isOverdue } from '../holds.js'
import { HOUR } from '../time.js'
import { addLocalDays, getLocalMorning } from './localTime.js'
import { planReminders } from './plan.js'

const sortByTime = (events, fieldName) =>
  events.sort((a, b) => Date.parse(a[fieldName]) - Date.parse(b[fieldName]))

/** Returns the event lists `{ overdue, today, upcoming, dueBack }` for the local date of `now`. */
export function planDigest(events, { now, leadHours, getUtcOffset }) {
  const morning = getLocalMorning(now, getUtcOffset)
  const nextMorning = addLocalDays(morning, 1, getUtcOffset)
  const selectEvents = (kind, from) =>
    planReminders(events, { from, leadHours, getUtcOffset })
      .filter((reminder) => reminder.kind === kind && reminder.fireAt < nextMorning)
      .map((reminder) => reminder.event)

  const today = sortByTime(selectEvents('dayOf', morning), 'startAt')
  // Starting `leadHours` earlier includes an event that was booked after its reminder time.
  const withinLeadTime = selectEvents('upcoming', morning - leadHours * HOUR)
  const unreturned = sortByTime(selectEvents('overdue', morning), 'returnDueAt')
  return {
    overdue: unreturned.filter((event) => isOverdue(event, now)),
    today,
    upcoming: withinLeadTime.filter((event) => !today.includes(event)),
    dueBack: unreturned.filter((event) => !isOverdue(event, now)),
  }
}
