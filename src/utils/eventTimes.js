// The initial start time of a duplicated event, in the device time zone.
import moment from 'moment'

/** Returns the first time after both `startAt` and `now` with the same weekday and local time. */
export function getNextWeeklyStart(startAt, now) {
  const elapsedWeeks = Math.max(0, moment(now).diff(startAt, 'weeks'))
  return moment(startAt)
    .add(elapsedWeeks + 1, 'weeks')
    .toISOString()
}
