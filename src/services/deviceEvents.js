// Subscriptions to the app's return to the foreground and to network changes.
import NetInfo from '@react-native-community/netinfo'
import { AppState, Platform } from 'react-native'

// The default reachability check calls Google. Only our own server's responses set `isOnline`.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Returns an unsubscribe function. */
export function subscribeToResume(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener()
  })
  return () => subscription.remove()
}

/** Returns an unsubscribe function. In Chromium, NetInfo does not listen to `online` and `offline`. */
export function subscribeToNetwork(listener) {
  if (Platform.OS !== 'web') return NetInfo.addEventListener(listener)
  const controller = new AbortController()
  window.addEventListener('online', listener, { signal: controller.signal })
  window.addEventListener('offline', listener, { signal: controller.signal })
  return () => controller.abort()
}
