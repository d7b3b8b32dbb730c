// WorkspaceNavigator, which on web is a separate bundle that downloads behind the sign-in screen.
// It needs no Suspense boundary: React keeps the current screen until the bundle has loaded.
import { lazy } from 'react'
import { Platform } from 'react-native'

const createPreloadedComponent = (modulePromise) => lazy(() => modulePromise)

export default Platform.OS === 'web'
  ? createPreloadedComponent(import('./WorkspaceNavigator.js'))
  : require('./WorkspaceNavigator.js').default
