// Initial times for the event editor, in the device time zone.
import moment from 'moment'

const DEFAULT_START_HOUR = 15
const DEFAULT_END_HOUR = 23

export const getDefaultEventTimes = (day) => ({
  startAt: moment(day).startOf('day').hour(DEFAULT_START_HOUR).toISOString(),
  endAt: moment(day).startOf('day').hour(DEFAULT_END_HOUR).toISOString(),
})

/** Returns the first time after both `startAt` and `now` with the same weekday and local time. */
export function getNextWeeklyStart(startAt, now) {
  const elapsedWeeks = Math.max(0, moment(now).diff(startAt, 'weeks'))
  return moment(startAt)
    .add(elapsedWeeks + 1, 'weeks')
    .toISOString()
}
