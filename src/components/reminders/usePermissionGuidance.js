// What to tell the user about the notification permission, and the action that changes it.
import { Linking, Platform } from 'react-native'
import { useNotificationPermission } from '../../hooks/useReminders.js'

const OPEN_SETTINGS_ACTION = { title: 'Open settings', onPress: () => Linking.openSettings() }

function getGuidance(permission, requestPermission) {
  // A web page cannot open the browser's settings.
  const settingsAction = Platform.OS === 'web' ? undefined : OPEN_SETTINGS_ACTION
  switch (permission) {
    case 'granted':
      return settingsAction
        ? { action: settingsAction }
        : { message: 'While Festoon is open in this browser.' }
    case 'denied':
      return settingsAction
        ? { message: 'Allow them to get reminders.', action: settingsAction }
        : { message: 'To get reminders, allow them in your browser’s settings for this site.' }
    case 'prompt':
      return {
        message: 'Before each event, and when a return is late.',
        action: { title: 'Turn on', label: 'Turn on notifications', onPress: requestPermission },
      }
    case 'unsupported':
      return { message: 'This browser can’t show them. Use the phone app or the morning e-mail.' }
    default:
      return {}
  }
}

/** Returns `{ permission, message?, action? }`, where `action` is ActionButton props. */
export function usePermissionGuidance() {
  const { permission, requestPermission } = useNotificationPermission()
  return { permission, ...getGuidance(permission, requestPermission) }
}
