// The availability window selected with DateRangeChip, shared by Catalog and Backdrops.
import moment from 'moment'
import { useMemo } from 'react'
import { HOUR, toIso } from '../../rules/time.js'
import { useDayRangeStore } from '../store/dayRangeStore.js'
import { formatDayRange, getStartOfDay } from '../utils/dates.js'
import { useNow } from './useNow.js'

const DEFAULT_START_HOUR = 10
const DEFAULT_END_HOUR = 22

/** Returns the default `{ startAt, endAt }` of a new event on the given days. */
export function getEventTimes({ firstDay, lastDay }, now) {
  const defaultStart = moment(firstDay).hour(DEFAULT_START_HOUR).valueOf()
  const defaultEnd = moment(lastDay).hour(DEFAULT_END_HOUR).valueOf()
  const nextHour = moment(now).startOf('hour').valueOf() + HOUR
  const start = firstDay === getStartOfDay(now) ? Math.max(defaultStart, nextHour) : defaultStart
  return { startAt: toIso(start), endAt: toIso(Math.max(defaultEnd, start + HOUR)) }
}

/**
 * Returns `{ window, isCustom, dayRange, label, eventTimes }`. `window` is `{ from, until }` in epoch
 * ms, `label` is "Today" or the formatted days, and `eventTimes` prefills a new event on those days.
 */
export function useAvailabilityWindow() {
  const now = useNow()
  const customRange = useDayRangeStore((state) => state.dayRange)
  return useMemo(() => {
    const today = getStartOfDay(now)
    const dayRange = customRange ?? { firstDay: today, lastDay: today }
    const { firstDay, lastDay } = dayRange
    return {
      window: { from: firstDay === today ? now : firstDay, until: getStartOfDay(lastDay, 1) },
      isCustom: customRange !== null,
      dayRange,
      label: customRange ? formatDayRange(firstDay, lastDay) : 'Today',
      eventTimes: getEventTimes(dayRange, now),
    }
  }, [customRange, now])
}
