// The reminder plan, shared by device notifications and the server's daily digest.
import { isLive } from '../holds.js'
import { DAY, HOUR } from '../time.js'
import { addLocalDays, getLocalDayEnd, getLocalMorning } from './localTime.js'

// No notification trigger repeats daily from a start date, so the repetition is expanded.
const OVERDUE_REMINDER_COUNT = 14

export const getFirstOverdueTime = (event) => Date.parse(event.returnDueAt) + HOUR

/** Returns the time from which an undelivered reminder is untrue, or is replaced by the next one. */
export function getExpiryTime({ kind, fireAt, event }, getUtcOffset) {
  if (kind === 'upcoming') return Date.parse(event.startAt)
  if (kind === 'dayOf') return getLocalDayEnd(fireAt, getUtcOffset)
  return addLocalDays(fireAt, 1, getUtcOffset)
}

function planStartReminders(event, { from, leadHours, getUtcOffset }) {
  const startTime = Date.parse(event.startAt)
  return [
    { kind: 'upcoming', fireAt: startTime - leadHours * HOUR, event },
    { kind: 'dayOf', fireAt: getLocalMorning(startTime, getUtcOffset), event },
  ].filter(({ fireAt }) => fireAt >= from)
}

function planOverdueReminders(event, { from, getUtcOffset }) {
  const firstTime = getFirstOverdueTime(event)
  const reminders = []
  let dayCount = Math.max(0, Math.floor((from - firstTime) / DAY))
  while (reminders.length < OVERDUE_REMINDER_COUNT) {
    const fireAt = addLocalDays(firstTime, dayCount, getUtcOffset)
    if (fireAt >= from) reminders.push({ kind: 'overdue', fireAt, event })
    dayCount += 1
  }
  return reminders
}

/**
 * Returns the reminders `{ kind, fireAt, event }` with `fireAt >= from`, sorted by `fireAt`.
 * `options` is `{ from, leadHours, getUtcOffset }`. `kind` is 'upcoming', 'dayOf' or 'overdue'.
 */
export function planReminders(events, options) {
  const reminders = []
  for (const event of events) {
    if (isLive(event)) reminders.push(...planStartReminders(event, options))
    if (event.status === 'out') reminders.push(...planOverdueReminders(event, options))
  }
  return reminders.sort((a, b) => a.fireAt - b.fireAt)
}
