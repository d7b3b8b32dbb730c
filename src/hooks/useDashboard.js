// The sections of Home for the current time.
import { useMemo } from 'react'
import { buildDashboard } from '../../rules/events/dashboard.js'
import { getStartOfDay } from '../utils/dates.js'
import { useEventTimeline } from './useEventTimeline.js'
import { useStock } from './useStock.js'

const UPCOMING_DAY_COUNT = 7

export function useDashboard() {
  const stock = useStock()
  const timeline = useEventTimeline()
  return useMemo(
    () =>
      buildDashboard({
        stock,
        timeline,
        todayStart: getStartOfDay(stock.now),
        tomorrowStart: getStartOfDay(stock.now, 1),
        weekEnd: getStartOfDay(stock.now, 1 + UPCOMING_DAY_COUNT),
      }),
    [stock, timeline],
  )
}
