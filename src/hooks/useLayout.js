// Layout flags for the current window width, which changes on rotation and in split screen.
import { useWindowDimensions } from 'react-native'
import { BREAKPOINTS } from '../constants/sizes.js'

export function useLayout() {
  const { width } = useWindowDimensions()
  return { isTablet: width >= BREAKPOINTS.tablet, isSplitView: width >= BREAKPOINTS.splitView }
}
