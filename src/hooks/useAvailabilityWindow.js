// The availability window selected with DateRangeChip, shared by Catalog and Backdrops.
import { useMemo } from 'react'
import { useDayRangeStore } from '../store/dayRangeStore.js'
import { formatDayRange, getStartOfDay } from '../utils/dates.js'
import { getDefaultEventTimes } from '../utils/eventTimes.js'
import { useNow } from './useNow.js'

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
      eventTimes: getDefaultEventTimes(dayRange, now),
    }
  }, [customRange, now])
}
