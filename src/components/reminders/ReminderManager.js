// Runs the reminder effects of the open workspace, and opens the event of a pressed notification.
import { useEffect } from 'react'
import { useDevice } from '../../hooks/useDevice.js'
import { useDeviceRegistration } from '../../hooks/useDeviceRegistration.js'
import { useInitialPermissionPrompt } from '../../hooks/useInitialPermissionPrompt.js'
import { useReminderReconciliation } from '../../hooks/useReminderReconciliation.js'

export default function ReminderManager({ navigation }) {
  const { notifier } = useDevice().services
  useReminderReconciliation()
  useInitialPermissionPrompt()
  useDeviceRegistration()

  useEffect(
    () => notifier.subscribeToPresses((eventId) => navigation.push('Event', { eventId })),
    [notifier, navigation],
  )

  return null
}
