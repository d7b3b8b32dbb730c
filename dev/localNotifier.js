// The on-device Notifier: expo-notifications on a phone, and the Notification API in a browser.
// It is a working implementation, so the release entry point injects it too.
import { Platform } from 'react-native'
import { defineNotifier } from '../src/services/notifier.js'

const CHANNEL_NAMES_BY_KIND = {
  upcoming: 'Upcoming events',
  dayOf: 'Events today',
  overdue: 'Overdue returns',
}
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
}
const DEVICE_TOKEN_TIMEOUT_MS = 10_000
const BROWSER_POLL_INTERVAL_MS = 10_000

function createNativeNotifier(Notifications) {
  let hasChannels = Platform.OS !== 'android'

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR })

  // Android 13 shows no permission prompt until a channel exists.
  async function ensureChannels() {
    if (hasChannels) return
    const importance = Notifications.AndroidImportance.HIGH
    for (const [kind, name] of Object.entries(CHANNEL_NAMES_BY_KIND)) {
      await Notifications.setNotificationChannelAsync(kind, { name, importance })
    }
    hasChannels = true
  }

  function buildTrigger(kind, fireAt) {
    const channel = Platform.OS === 'android' ? { channelId: kind } : null
    // A null trigger, or one without `type`, delivers immediately.
    if (fireAt === null) return channel
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, ...channel }
  }

  return defineNotifier({
    async schedule(kind, fireAt, { id, title, body, eventId }) {
      await ensureChannels()
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { eventId }, sound: true },
        trigger: buildTrigger(kind, fireAt),
      })
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync()
      await Notifications.dismissAllNotificationsAsync()
    },

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync()
      return requests.map(({ identifier: id, content: { title, body } }) => ({ id, title, body }))
    },

    // Android 13 reports status 'denied' before the first prompt, so `canAskAgain` decides.
    async permission() {
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
      if (status === 'granted') return 'granted'
      return canAskAgain && !granted ? 'prompt' : 'denied'
    },

    async requestPermission() {
      await ensureChannels()
      await Notifications.requestPermissionsAsync()
    },

    // The call rejects in Expo Go and without google-services.json, and can hang on iOS.
    getDeviceToken: () =>
      new Promise((resolve) => {
        const timerId = setTimeout(() => resolve(null), DEVICE_TOKEN_TIMEOUT_MS)
        Notifications.getDevicePushTokenAsync()
          .then(({ type, data }) => resolve({ token: data, platform: type }))
          .catch(() => resolve(null))
          .finally(() => clearTimeout(timerId))
      }),

    subscribeToPresses(listener) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse()
        listener(response.notification.request.content.data.eventId)
      }
      const launchResponse = Notifications.getLastNotificationResponse()
      if (launchResponse) handleResponse(launchResponse)
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      return () => subscription.remove()
    },
  })
}

function createBrowserNotifier() {
  const pendingById = new Map()
  const deliveredByTag = new Map()
  const pressListeners = new Set()
  // Mobile browsers, which have a coarse pointer, show notifications only through a service worker.
  const isSupported =
    window.isSecureContext && 'Notification' in window && !matchMedia('(pointer: coarse)').matches

  function showNotification({ kind, eventId, title, body }) {
    // Notifications with one tag replace each other, so two tabs do not show a reminder twice.
    const tag = `${eventId}/${kind}`
    const notification = new Notification(title, { body, tag })
    deliveredByTag.set(tag, notification)
    notification.addEventListener('click', () => {
      window.focus()
      notification.close()
      for (const listener of pressListeners) listener(eventId)
    })
  }

  function deliverDueNotifications() {
    const now = Date.now()
    for (const [id, pending] of pendingById) {
      if (pending.fireAt > now) continue
      pendingById.delete(id)
      if (now < pending.expiresAt) showNotification(pending)
    }
  }

  // Polling is used because setTimeout overflows after 24.8 days and pauses during system sleep.
  setInterval(deliverDueNotifications, BROWSER_POLL_INTERVAL_MS)

  return defineNotifier({
    async schedule(kind, fireAt, payload) {
      if (fireAt === null) showNotification({ kind, ...payload })
      else pendingById.set(payload.id, { kind, fireAt, ...payload })
    },
    cancel: async (id) => pendingById.delete(id),
    async cancelAll() {
      pendingById.clear()
      for (const notification of deliveredByTag.values()) notification.close()
      deliveredByTag.clear()
    },
    // After system sleep, a reconciliation can precede the next poll and would cancel the due ones.
    async listPending() {
      deliverDueNotifications()
      return [...pendingById.values()]
    },
    async permission() {
      if (!isSupported) return 'unsupported'
      return Notification.permission === 'default' ? 'prompt' : Notification.permission
    },
    requestPermission: () => Notification.requestPermission(),
    getDeviceToken: async () => null,
    subscribeToPresses(listener) {
      pressListeners.add(listener)
      return () => pressListeners.delete(listener)
    },
  })
}

// expo-notifications cannot schedule in a browser, so the conditional require omits it from that bundle.
export const createLocalNotifier = () =>
  Platform.OS === 'web'
    ? createBrowserNotifier()
    : createNativeNotifier(require('expo-notifications'))
