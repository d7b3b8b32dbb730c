// Shows the system's notification prompt once per install, when there is first an event to remind of.
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { useDevice } from './useDevice.js'
import { useHasLiveEvents, useNotificationPermission } from './useReminders.js'

const HAS_PROMPTED_KEY = 'reminders/hasPrompted'

export function useInitialPermissionPrompt() {
  const { storage, crashReporter } = useDevice().services
  const { permission, requestPermission } = useNotificationPermission()
  const hasLiveEvents = useHasLiveEvents()
  // A browser requires a user gesture, which the banner on Home provides.
  const shouldPrompt = Platform.OS !== 'web' && permission === 'prompt' && hasLiveEvents

  useEffect(() => {
    async function showPromptOnce() {
      if (await storage.getValue(HAS_PROMPTED_KEY)) return
      await storage.setValue(HAS_PROMPTED_KEY, true)
      await requestPermission()
    }
    if (shouldPrompt) showPromptOnce().catch(crashReporter.reportError)
  }, [shouldPrompt, storage, crashReporter, requestPermission])
}
