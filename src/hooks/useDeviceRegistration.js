// Sends the device's time zone and token to the server. Both are best effort, and retry on reconnect.
import { useEffect } from 'react'
import { subscribeToResume } from '../services/deviceEvents.js'
import { reminderRequests } from '../services/requests/reminderRequests.js'
import { findMemberByUserId } from '../store/reminderStore.js'
import { getDeviceTimeZone } from '../utils/timeZone.js'
import { useDevice } from './useDevice.js'
import { useNotificationPermission } from './useReminders.js'
import { useConnection, useReplica } from './useReplica.js'

async function sendTimeZone(replica) {
  const member = findMemberByUserId(replica.recordsStore.getState().members, replica.userId)
  if (member.timeZone === getDeviceTimeZone()) return
  await replica.sendRequest(reminderRequests.patchSettings({}))
}

async function sendDeviceToken(replica, notifier) {
  const deviceToken = await notifier.getDeviceToken()
  if (deviceToken) await replica.sendRequest(reminderRequests.registerDeviceToken(deviceToken))
}

export function useDeviceRegistration() {
  const { notifier } = useDevice().services
  const replica = useReplica()
  const isOnline = useConnection((state) => state.isOnline)
  const { permission } = useNotificationPermission()

  // Not run when the member record changes: two devices in different zones would overwrite it in a loop.
  useEffect(() => {
    if (!isOnline) return undefined
    Promise.allSettled([sendTimeZone(replica)])
    return subscribeToResume(() => Promise.allSettled([sendTimeZone(replica)]))
  }, [replica, isOnline])

  useEffect(() => {
    if (isOnline && permission === 'granted') {
      Promise.allSettled([sendDeviceToken(replica, notifier)])
    }
  }, [replica, notifier, isOnline, permission])
}
