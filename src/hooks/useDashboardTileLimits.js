// How many tiles each section of Home renders. The initial render has only enough to fill the window.
import { useWindowDimensions } from 'react-native'
import { useIsInitialRender } from './useIsInitialRender.js'
import { useLayout } from './useLayout.js'

const MIN_TILE_HEIGHT = 260
const MAX_COLUMN_COUNT = 2
// The header and the tab bar, or on a tablet the header and a section's title.
const RESERVED_HEIGHT = 100

/** The event lists of the dashboard, in the order of their sections. */
const SECTION_NAMES = [
  'overdueEvents',
  'todayEvents',
  'upcomingEvents',
  'outEvents',
  'unbilledEvents',
]

/** Returns a limit for each of SECTION_NAMES. After the initial render every limit is Infinity. */
export function useDashboardTileLimits(dashboard) {
  const isInitialRender = useIsInitialRender()
  const { isTablet } = useLayout()
  const { height } = useWindowDimensions()
  const rowCount = Math.ceil((height - RESERVED_HEIGHT) / MIN_TILE_HEIGHT)
  const columnCount = isTablet ? MAX_COLUMN_COUNT : 1

  const limits = {}
  let remainingCount = isInitialRender ? rowCount * columnCount : Infinity
  for (const name of SECTION_NAMES) {
    limits[name] = Math.max(0, remainingCount)
    const isInSideColumn = isTablet && name === 'overdueEvents'
    if (!isInSideColumn) remainingCount -= dashboard[name].length
  }
  return limits
}
