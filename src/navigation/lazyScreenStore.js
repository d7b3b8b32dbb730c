// The exports of lazyScreens.js. A phone bundles them; a browser downloads them after its first render.
import { Platform } from 'react-native'
import { create } from 'zustand'

export const useLazyScreenStore = create(() => ({
  lazyExports: Platform.OS === 'web' ? null : require('../screens/main/lazyScreens.js'),
  hasFailed: false,
}))

export async function loadLazyScreens() {
  if (useLazyScreenStore.getState().lazyExports) return
  useLazyScreenStore.setState({ hasFailed: false })
  try {
    useLazyScreenStore.setState({
      lazyExports: await import('../screens/main/lazyScreens.js'),
    })
  } catch (error) {
    useLazyScreenStore.setState({ hasFailed: true })
    const isDownloadError = error.name === 'AsyncRequireError'
    if (!isDownloadError) throw error
  }
}
