// Renders the navigators once startup has succeeded, or a recovery screen after a failure.
import { useEffect } from 'react'
import { Platform } from 'react-native'
import CrashGuard from '../components/recovery/CrashGuard.js'
import { useDevice, useSession } from '../hooks/useDevice.js'
import { useStartup } from '../hooks/useStartup.js'
import ConfigErrorScreen from '../screens/recovery/ConfigErrorScreen.js'
import RenderErrorScreen from '../screens/recovery/RenderErrorScreen.js'
import StartupErrorScreen from '../screens/recovery/StartupErrorScreen.js'
import { closeAllSheets } from '../store/sheetStore.js'
import { startFocusTracking } from './keyboardFocus.js'
import SessionNavigator from './SessionNavigator.js'

const renderErrorScreen = (resetError) => <RenderErrorScreen onRestart={resetError} />

export default function StartupGate({ configErrorMessage }) {
  const { crashReporter } = useDevice().services
  const userId = useSession((session) => session.user?.id)
  const { status, retryStartup } = useStartup()

  useEffect(() => {
    crashReporter.setUserId(userId)
  }, [crashReporter, userId])

  useEffect(() => (Platform.OS === 'web' ? startFocusTracking() : undefined), [])

  function handleRenderError(error) {
    // An open sheet may have thrown, and would throw again after a restart.
    closeAllSheets()
    crashReporter.reportError(error)
  }

  if (status === 'loading') return null
  if (configErrorMessage) return <ConfigErrorScreen errorMessage={configErrorMessage} />
  if (status === 'failed') return <StartupErrorScreen onRetry={retryStartup} />
  return (
    <CrashGuard onError={handleRenderError} renderFallback={renderErrorScreen}>
      <SessionNavigator />
    </CrashGuard>
  )
}
