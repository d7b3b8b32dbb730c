// The exports of lazyScreens.js. They are evaluated after the first render; a browser also downloads them then.
import { Platform } from 'react-native'
import { create } from 'zustand'

export const useLazyScreenStore = create(() => ({ lazyExports: null, hasFailed: false }))

const importLazyScreens = () =>
  Platform.OS === 'web'
    ? import('../screens/main/lazyScreens.js')
    : require('../screens/main/lazyScreens.js')

export async function loadLazyScreens() {
  if (useLazyScreenStore.getState().lazyExports) return
  useLazyScreenStore.setState({ hasFailed: false })
  try {
    useLazyScreenStore.setState({ lazyExports: await importLazyScreens() })
  } catch (error) {
    useLazyScreenStore.setState({ hasFailed: true })
    const isDownloadError = error.name === 'AsyncRequireError'
    if (!isDownloadError) throw error
  }
}
