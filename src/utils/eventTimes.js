// The initial times of a new or duplicated event, in the device time zone.
import moment from 'moment'
import { HOUR, toIso } from '../../rules/time.js'
import { getStartOfDay } from './dates.js'

const DEFAULT_START_HOUR = 10
const DEFAULT_END_HOUR = 22

/** Returns the default `{ startAt, endAt }` of a new event on the given days. */
export function getDefaultEventTimes({ firstDay, lastDay }, now) {
  const defaultStart = moment(firstDay).hour(DEFAULT_START_HOUR).valueOf()
  const defaultEnd = moment(lastDay).hour(DEFAULT_END_HOUR).valueOf()
  const nextHour = moment(now).startOf('hour').valueOf() + HOUR
  const start = firstDay === getStartOfDay(now) ? Math.max(defaultStart, nextHour) : defaultStart
  return { startAt: toIso(start), endAt: toIso(Math.max(defaultEnd, start + HOUR)) }
}

/** Returns the first time after both `startAt` and `now` with the same weekday and local time. */
export function getNextWeeklyStart(startAt, now) {
  const elapsedWeeks = Math.max(0, moment(now).diff(startAt, 'weeks'))
  return moment(startAt)
    .add(elapsedWeeks + 1, 'weeks')
    .toISOString()
}
