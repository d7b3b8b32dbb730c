// An event's times: their defaults, their order, and how they follow each other when one moves.
import { LIMITS } from '../limits.js'
import { Refusal } from '../refusal.js'
import { DAY, toIso } from '../time.js'

const TIME_FIELDS = ['leavesAt', 'startAt', 'endAt', 'returnDueAt']

export const OUT_OF_RANGE = `Use a date from ${LIMITS.firstYear} to ${LIMITS.lastYear}.`

export function isInRange(time) {
  const year = new Date(time).getUTCFullYear()
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear
}

export const defaultReturnDue = (endAt) => toIso(Date.parse(endAt) + DAY)

/** A message for each time that is out of order, by field. */
export function dateProblems(times) {
  const [leaves, start, end, due] = TIME_FIELDS.map((field) => Date.parse(times[field]))
  const problems = {}
  for (const field of TIME_FIELDS) {
    if (times[field] && !isInRange(times[field])) problems[field] = OUT_OF_RANGE
  }
  if (leaves > start) problems.leavesAt = 'The decor must leave by the time the event starts.'
  if (end <= start) problems.endAt = 'The end must be later than the start.'
  if (due < end) problems.returnDueAt = 'The return can’t be due before the event ends.'
  return problems
}

const shifted = (time, by) => time && toIso(Date.parse(time) + by)

/** The times after `changes`: those not changed keep their distance from the start or the end. */
export function movedTimes(times, changes) {
  const startAt = changes.startAt ?? times.startAt
  const startShift = Date.parse(startAt) - Date.parse(times.startAt)
  const endAt = changes.endAt ?? shifted(times.endAt, startShift)
  const endShift = Date.parse(endAt) - Date.parse(times.endAt)
  const { leavesAt = shifted(times.leavesAt, startShift) } = changes
  const returnDueAt = changes.returnDueAt ?? shifted(times.returnDueAt, endShift)
  return { leavesAt, startAt, endAt, returnDueAt }
}

export function withDetails(event, changes) {
  const changed = { ...event, ...changes, ...movedTimes(event, changes) }
  const fields = dateProblems(changed)
  const [message] = Object.values(fields)
  if (message) throw new Refusal('invalid', message, { fields })
  return changed
}
