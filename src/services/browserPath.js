// Reads and resets the URL path outside a workspace. A phone has no such path.
import { Platform } from 'react-native'

export const getBrowserPath = () => (Platform.OS === 'web' ? window.location.pathname : null)

/** Makes the next workspace open on Home, and not on the screen that the last one ended on. */
export function resetBrowserPath() {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/')
}
