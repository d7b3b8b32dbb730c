// Wall-clock arithmetic. A zone is given as `getUtcOffset(time)`, and all values are in milliseconds.
import { DAY, HOUR, toIso } from '../time.js'

const MORNING_TIME_OF_DAY = 7 * HOUR

const toWallTime = (time, getUtcOffset) => time + getUtcOffset(time)

/** A repeated `wallTime` resolves to its first occurrence, and a skipped one moves forward. */
function toInstant(wallTime, getUtcOffset) {
  const candidates = [wallTime - DAY, wallTime + DAY].map((time) => wallTime - getUtcOffset(time))
  return candidates.find((time) => toWallTime(time, getUtcOffset) === wallTime) ?? candidates[0]
}

/** Returns the local date of `time` as YYYY-MM-DD. */
export const getLocalDate = (time, getUtcOffset) =>
  toIso(toWallTime(time, getUtcOffset)).slice(0, 10)

/** Keeps the local time of day, so a day is 23 or 25 hours long across a DST transition. */
export function addLocalDays(time, dayCount, getUtcOffset) {
  if (dayCount === 0) return time
  return toInstant(toWallTime(time, getUtcOffset) + dayCount * DAY, getUtcOffset)
}

/** Returns the midnight that ends the local date of `time`. */
export const getLocalDayEnd = (time, getUtcOffset) =>
  toInstant(Date.parse(getLocalDate(time, getUtcOffset)) + DAY, getUtcOffset)

/** Returns 07:00 on the local date of `time`. */
export const getLocalMorning = (time, getUtcOffset) =>
  toInstant(Date.parse(getLocalDate(time, getUtcOffset)) + MORNING_TIME_OF_DAY, getUtcOffset)
