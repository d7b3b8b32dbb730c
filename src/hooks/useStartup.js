// Loads the fonts, the theme and the stored session, and hides the splash screen afterwards.
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { FONT_SOURCES } from '../constants/fonts.js'
import { loadColorScheme } from '../store/appearanceStore.js'
import { getReminderStore } from '../store/reminderStore.js'
import { useDevice } from './useDevice.js'

SplashScreen.preventAutoHideAsync()

// The notification permission is included so that its banner does not shift Home after the first paint.
const loadInitialState = (device) =>
  Promise.all([
    device.restoreSession(),
    loadColorScheme(device.services.storage),
    getReminderStore(device).loadPermission(),
  ])

/** Returns `{ status, retryStartup }`, where `status` is 'loading', 'failed' or 'ready'. */
export function useStartup() {
  const device = useDevice()
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const [sessionStatus, setSessionStatus] = useState('loading')
  const status = areFontsLoaded || fontError ? sessionStatus : 'loading'

  useEffect(() => {
    if (sessionStatus !== 'loading') return
    loadInitialState(device).then(
      () => setSessionStatus('ready'),
      (error) => {
        setSessionStatus('failed')
        device.services.crashReporter.reportError(error)
      },
    )
  }, [device, sessionStatus])

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide()
  }, [status])

  return { status, retryStartup: () => setSessionStatus('loading') }
}
