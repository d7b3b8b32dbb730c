import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createLocalNotifier } from '../../dev/localNotifier.js'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const FIRE_AT = Date.parse('2027-06-10T07:00:00Z')
const PAYLOAD = { id: 'id-1', title: 'Title', body: 'Body', eventId: 'event-1' }
const PRESS_RESPONSE = { notification: { request: { content: { data: { eventId: 'event-1' } } } } }

async function getScheduledRequest(kind, fireAt) {
  await createLocalNotifier().schedule(kind, fireAt, PAYLOAD)
  return Notifications.scheduleNotificationAsync.mock.lastCall[0]
}

function subscribeToPresses() {
  const listener = jest.fn()
  createLocalNotifier().subscribeToPresses(listener)
  return listener
}

beforeEach(() => jest.clearAllMocks())
afterEach(() => jest.useRealTimers())

test('a future notification has a date trigger', async () => {
  expect(await getScheduledRequest('dayOf', FIRE_AT)).toStrictEqual({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', data: { eventId: 'event-1' }, sound: true },
    trigger: Platform.select({
      ios: { type: 'date', date: FIRE_AT },
      android: { type: 'date', date: FIRE_AT, channelId: 'dayOf' },
    }),
  })
})

test('an immediate notification has a trigger without a type', async () => {
  const { trigger } = await getScheduledRequest('overdue', null)
  expect(trigger).toStrictEqual(Platform.select({ ios: null, android: { channelId: 'overdue' } }))
})

test('listPending returns the id and text that were scheduled', async () => {
  const request = await getScheduledRequest('dayOf', FIRE_AT)
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request])
  expect(await createLocalNotifier().listPending()).toEqual([
    { id: 'id-1', title: 'Title', body: 'Body' },
  ])
})

test('on Android the channels exist before the permission prompt', async () => {
  let channelIds
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)
  })
  await createLocalNotifier().requestPermission()
  expect(channelIds).toEqual(
    Platform.select({ ios: [], android: ['upcoming', 'dayOf', 'overdue'] }),
  )
})

test('a notification is shown while the app is in the foreground', async () => {
  createLocalNotifier()
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true })
})

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'prompt'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'prompt'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the native permission %j maps to %s', async (nativePermission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(nativePermission)
  expect(await createLocalNotifier().permission()).toBe(expected)
})

test('cancelAll also dismisses delivered notifications', async () => {
  await createLocalNotifier().cancelAll()
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled()
})

test('a press reports its event id', () => {
  const listener = subscribeToPresses()
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](PRESS_RESPONSE)
  expect(listener).toHaveBeenCalledWith('event-1')
})

test('the press that launched the app is consumed on subscription', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(PRESS_RESPONSE)
  expect(subscribeToPresses()).toHaveBeenCalledWith('event-1')
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
})

test('the device token includes its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'abc' })
  expect(await createLocalNotifier().getDeviceToken()).toEqual({
    token: 'abc',
    platform: Platform.OS,
  })
})

test('the device token is null when the native call rejects', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No Firebase app'))
  expect(await createLocalNotifier().getDeviceToken()).toBeNull()
})

test('the device token is null when the native call times out', async () => {
  jest.useFakeTimers()
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}))
  const deviceToken = createLocalNotifier().getDeviceToken()
  jest.runOnlyPendingTimers()
  expect(await deviceToken).toBeNull()
})
