// Layout flags for the font scale and the window width, which changes on rotation and in split screen.
import { useWindowDimensions } from 'react-native'
import { BREAKPOINTS } from '../constants/sizes.js'

export function useLayout() {
  const { width, fontScale } = useWindowDimensions()
  return {
    isTablet: width >= BREAKPOINTS.tablet,
    isSplitView: width >= BREAKPOINTS.splitView,
    hasLargeText: width / fontScale < BREAKPOINTS.largeText,
  }
}
