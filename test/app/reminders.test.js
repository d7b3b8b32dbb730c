import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState, Linking } from 'react-native'
import { createBackendClient } from '../../src/services/backendClient.js'
import { newOwner } from '../support/apiUser.js'
import { june } from '../support/dates.js'
import { createFakeNotifier } from '../support/fakeNotifier.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

async function createOwnerWithEvent() {
  const owner = await newOwner(server)
  return { owner, event: await owner.addEvent() }
}

async function renderWithNotifier(owner, notifierState, path = '') {
  const notifier = createFakeNotifier(notifierState)
  await renderApp(owner, path, { notifier })
  return notifier
}

const getMember = async (owner) => (await owner.get('/members')).rows[0]

const waitForPendingCount = (notifier, count) =>
  waitFor(() => expect(notifier.state.pending).toHaveLength(count))

function resumeApp() {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active')
}

beforeEach(() => AppState.addEventListener.mockClear())

test('the permission prompt appears once the workspace has an event', async () => {
  const { owner } = await createOwnerWithEvent()
  const notifier = await renderWithNotifier(owner, { permission: 'prompt' })
  await waitForPendingCount(notifier, 2)
  expect(notifier.state.promptCount).toBe(1)
})

test('an empty workspace shows no permission prompt', async () => {
  const owner = await newOwner(server)
  const notifier = await renderWithNotifier(owner, { permission: 'prompt' })
  await waitFor(async () => expect((await getMember(owner)).timeZone).not.toBeNull())
  expect(notifier.state.promptCount).toBe(0)
})

test('with permission denied, Home’s banner opens the system settings', async () => {
  await renderWithNotifier(await newOwner(server), { permission: 'denied' })
  await pressButton('Open settings')
  expect(Linking.openSettings).toHaveBeenCalled()
})

test('permission granted in the system settings takes effect on resume', async () => {
  const { owner } = await createOwnerWithEvent()
  const notifier = await renderWithNotifier(owner, { permission: 'denied' })
  await screen.findByText('Notifications are off')
  notifier.state.permission = 'granted'
  resumeApp()
  await waitForPendingCount(notifier, 2)
})

test('pressing a notification opens its event', async () => {
  const { owner } = await createOwnerWithEvent()
  const notifier = await renderWithNotifier(owner)
  await waitForPendingCount(notifier, 2)
  notifier.pressNotification(notifier.state.pending[0])
  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen()
  expect(screen.getAllByRole('heading', { name: 'Wedding' })).not.toEqual([])
})

test('a notification that launches the app opens its event', async () => {
  const { owner, event } = await createOwnerWithEvent()
  await renderWithNotifier(owner, { launchEventId: event.id })
  expect(await screen.findAllByRole('heading', { name: 'Wedding' })).not.toEqual([])
})

test('launch stores the device’s time zone', async () => {
  const owner = await newOwner(server)
  await owner.patch('/reminder-settings', { timeZone: 'Asia/Tokyo' })
  await renderApp(owner)
  await waitFor(async () => expect((await getMember(owner)).timeZone).toBe('UTC'))
})

test('launch registers the device token', async () => {
  const deviceToken = { token: 'abc', platform: 'ios' }
  const backendClient = createBackendClient(server.url)
  const sendRequest = jest.spyOn(backendClient, 'sendRequest')
  const notifier = createFakeNotifier({ deviceToken })
  await renderApp(await newOwner(server), '', { notifier, backendClient })
  const expected = expect.objectContaining({ path: '/device-tokens', body: deviceToken })
  await waitFor(() => expect(sendRequest).toHaveBeenCalledWith(expected))
})

test('a preset lead time reschedules the upcoming reminder', async () => {
  const { owner } = await createOwnerWithEvent()
  const notifier = await renderWithNotifier(owner, {}, 'settings')
  await pressButton(/Reminder lead time/)
  await pressButton('3 days before')
  const expected = expect.objectContaining({ kind: 'upcoming', fireAt: Date.parse(june(7)) })
  await waitFor(() => expect(notifier.state.pending).toContainEqual(expected))
})

test('a custom lead time is saved', async () => {
  await renderApp(await newOwner(server), 'settings')
  await pressButton(/Reminder lead time/)
  await pressButton('Custom…')
  await fillField('Hours before the start', '36')
  fireEvent(screen.getByLabelText('Hours before the start'), 'submitEditing')
  expect(await screen.findByText('36 hours')).toBeOnTheScreen()
})

test('Settings says when the server cannot send the morning e-mail', async () => {
  await renderApp(await newOwner(server), 'settings')
  expect(await screen.findByText('Your server isn’t set up to send e-mail.')).toBeOnTheScreen()
})
