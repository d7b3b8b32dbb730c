// How many tiles or rows each section of Home renders. The initial render only fills the window.
import { useWindowDimensions } from 'react-native'
import { useIsInitialRender } from './useIsInitialRender.js'
import { useLayout } from './useLayout.js'

export const ALERT_PAGE_SIZE = 5

// Every height is a lower bound, so that no visible content is omitted.
const TILE_HEIGHT = 260
const ALERT_HEIGHT = 60
// The header and a section's title. A phone also has the quick actions and the tab bar.
const RESERVED_HEIGHTS = { phone: 230, tablet: 100 }
const TABLET_COLUMN_COUNT = 2

/** The event lists that follow the alerts on a phone, and fill the main column on a tablet. */
const MAIN_SECTION_NAMES = ['todayEvents', 'upcomingEvents', 'outEvents', 'unbilledEvents']

const countRows = (height, rowHeight) => Math.max(0, Math.ceil(height / rowHeight))

/** Returns a limit for `alerts` and each event list. After the initial render all are Infinity. */
export function useDashboardLimits(dashboard) {
  const isInitialRender = useIsInitialRender()
  const { isTablet } = useLayout()
  const { height } = useWindowDimensions()
  const reservedHeight = isTablet ? RESERVED_HEIGHTS.tablet : RESERVED_HEIGHTS.phone
  const visibleHeight = isInitialRender ? height - reservedHeight : Infinity
  const heightBelowOverdue = visibleHeight - dashboard.overdueEvents.length * TILE_HEIGHT

  const limits = {
    overdueEvents: countRows(visibleHeight, TILE_HEIGHT),
    alerts: countRows(heightBelowOverdue, ALERT_HEIGHT),
  }
  const alertsHeight = Math.min(dashboard.shortEvents.length, ALERT_PAGE_SIZE) * ALERT_HEIGHT
  let remainingCount = isTablet
    ? countRows(visibleHeight, TILE_HEIGHT) * TABLET_COLUMN_COUNT
    : countRows(heightBelowOverdue - alertsHeight, TILE_HEIGHT)
  for (const name of MAIN_SECTION_NAMES) {
    limits[name] = Math.max(0, remainingCount)
    remainingCount -= dashboard[name].length
  }
  return limits
}
