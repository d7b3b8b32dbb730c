import { act, screen, waitFor } from '@testing-library/react-native'
import { printAsync } from 'expo-print'
import { AppState, DeviceEventEmitter } from 'react-native'
import { newMember, newOwner } from '../support/apiUser.js'
import { createTestNetwork, rejectAsOffline } from '../support/testNetwork.js'
import { bookGala, getEventTimes, markGalaOut, recordPull } from '../support/warehouse.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

jest.mock('expo-print', () => ({ printAsync: jest.fn() }))

/** Returns an event with everything checked in. `chairCounts` covers its 120 chairs. */
async function checkInGala(chairCounts) {
  const owner = await newOwner(server)
  const gala = await markGalaOut(owner)
  await owner.checkIn(gala.event, { returnedQty: 1 }, chairCounts, { returnedQty: 12 })
  return { owner, ...gala, checkInPath: `events/${gala.event.id}/check-in` }
}

/** Returning to the foreground starts a sync. */
function resumeApp() {
  const listenerCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change')
  act(() => listenerCalls.forEach(([, listener]) => listener('active')))
}

beforeEach(() => AppState.addEventListener.mockClear())

test('a negative count corrects a saved count', async () => {
  const { owner, checkInPath } = await checkInGala({ returnedQty: 30 })
  await renderApp(owner, checkInPath)
  await pressButton('Decrease Returned, Chair')
  await pressButton('Save')
  expect(await screen.findByText('Saved: 29 returned')).toBeOnTheScreen()
})

test('a typed total corrects a saved count', async () => {
  const { owner, checkInPath } = await checkInGala({ returnedQty: 120 })
  await renderApp(owner, checkInPath)
  await pressButton('Correct Chair')
  await fillField('Returned in all, Chair', '12')
  await pressButton('Use these totals')
  await pressButton('Save')
  expect(await screen.findByText('Saved: 12 returned')).toBeOnTheScreen()
})

test('a count that overlaps another user’s count is flagged on its line', async () => {
  const { owner, event, checkInPath } = await checkInGala({})
  await renderApp(owner, checkInPath)
  await pressButton('All back')
  await owner.checkIn(event, {}, { returnedQty: 30 })
  await pressButton('Save')
  expect(await screen.findByText('30 too many')).toBeOnTheScreen()
})

test('a check-in that is confirmed after a lost response lists the short events', async () => {
  const { owner, chair, checkInPath } = await checkInGala({ returnedQty: 115 })
  await owner.book(chair, 200, { name: 'Wedding', ...getEventTimes(4) })
  const network = createTestNetwork(server)
  await renderApp(owner, checkInPath, { backendClient: network })
  await fillField('Missing, Chair', '5')
  network.interceptRequests((request, forwardRequest) =>
    forwardRequest(request).then(rejectAsOffline),
  )
  await pressButton('Save')
  await screen.findByRole('button', { name: 'Retry' })
  network.connect()
  resumeApp()
  expect(await screen.findByRole('button', { name: 'Fix Wedding' })).toBeOnTheScreen()
})

test('a pull list shows a sub-hired line under its item’s new name', async () => {
  const owner = await newOwner(server)
  const item = await owner.addItem()
  const event = await owner.addEvent({ lines: [{ itemId: item.id, qty: 1, subHiredQty: 1 }] })
  await renderApp(owner, `events/${event.id}/pull-list`)
  await owner.patch(`/items/${item.id}`, { name: 'Moon gate' })
  resumeApp()
  expect(await screen.findByText('Moon gate')).toBeOnTheScreen()
})

test('a short alert on Home shows the item’s new name', async () => {
  const owner = await newOwner(server)
  const { chair } = await bookGala(owner, 2)
  await renderApp(owner)
  await owner.patch(`/items/${chair.id}`, { name: 'Stool', qtyOwned: 100 })
  resumeApp()
  expect(await screen.findByText(/Stool: 20 short/)).toBeOnTheScreen()
})

test('the damage bill is one tap away after a loss', async () => {
  const { owner, checkInPath } = await checkInGala({ returnedQty: 115 })
  await renderApp(owner, checkInPath)
  await fillField('Missing, Chair', '5')
  await pressButton('Save')
  await pressButton('Bill for damage')
  expect(await screen.findAllByText('$200.00')).not.toHaveLength(0)
})

test('the put-away list is one tap away and says what to keep out', async () => {
  const { owner, chair, checkInPath } = await checkInGala({ returnedQty: 120 })
  await owner.book(chair, 80, { name: 'wedding', ...getEventTimes(1) })
  await renderApp(owner, checkInPath)
  await pressButton('Put away')
  expect(
    await screen.findByText('Keep 80 for tomorrow’s wedding; 40 go back to A1'),
  ).toBeOnTheScreen()
})

test('the next steps stay visible while the scanner input shows an empty keyboard', async () => {
  const { owner, checkInPath } = await checkInGala({ returnedQty: 120 })
  await renderApp(owner, checkInPath)
  await screen.findByText('Event returned')
  const endCoordinates = { screenX: 0, screenY: 844, width: 390, height: 0 }
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }))
  expect(screen.getByRole('button', { name: 'Put away' })).toBeOnTheScreen()
})

test('sign-out warns about an unsubmitted tally', async () => {
  const { owner, checkInPath } = await checkInGala({})
  await renderApp(owner, checkInPath)
  await pressButton('All back')
  await pressButton('Back')
  await pressButton('Settings')
  await pressButton('Sign out')
  expect(await screen.findByText('1 check\u2011in not submitted')).toBeOnTheScreen()
})

test('retrying Mark out asks about a line that was unticked since the failure', async () => {
  const owner = await newOwner(server)
  const item = await owner.addItem()
  const event = await owner.book(item, 1)
  await recordPull(owner, event, item, 1)
  const network = createTestNetwork(server)
  await renderApp(owner, `events/${event.id}/pull-list`, { backendClient: network })
  network.disconnect()
  await pressButton('Mark out')
  await pressButton(/^Gold arch/, 'checkbox')
  await screen.findByText('0 of 1 ticked')
  await pressButton('Retry')
  expect(await screen.findByText('1 item not ticked')).toBeOnTheScreen()
})

test('an empty pull list leads to its event', async () => {
  const owner = await newOwner(server)
  const event = await owner.addEvent({ name: 'Gala' })
  await renderApp(owner, `events/${event.id}/pull-list`)
  await pressButton('Open the event')
  expect(await screen.findByRole('heading', { name: 'Gala' })).toBeOnTheScreen()
})

test('a pull list shows the difference after the order changes', async () => {
  const owner = await newOwner(server)
  const { event, chair, vase } = await bookGala(owner)
  await recordPull(owner, event, chair, 105)
  await recordPull(owner, event, vase, 14)
  await renderApp(owner, `events/${event.id}/pull-list`)
  expect(await screen.findByText('15 more chairs, put back 2 vases')).toBeOnTheScreen()
})

test('marking the last units repaired empties the list', async () => {
  const { owner } = await checkInGala({ returnedQty: 117, damagedQty: 3, repairQty: 3 })
  await renderApp(owner, 'repairs')
  await pressButton('Repaired, Chair')
  await pressButton('Mark 3 repaired')
  expect(await screen.findByText('Nothing is missing or in repair')).toBeOnTheScreen()
})

test('a write-off lowers the quantity owned', async () => {
  const { owner, chair } = await checkInGala({ returnedQty: 115, missingQty: 5 })
  await renderApp(owner, 'repairs')
  await pressButton('Write off, Chair')
  await fillField('How many, Chair', '2')
  await pressButton('Write off 2')
  await screen.findByText('3 missing')
  expect((await owner.get(`/items/${chair.id}`)).qtyOwned).toBe(198)
})

test('a member is not offered a write-off', async () => {
  const { owner } = await checkInGala({ returnedQty: 115, missingQty: 5 })
  await renderApp(await newMember(server, owner), 'repairs')
  await screen.findByRole('button', { name: 'Found, Chair' })
  expect(screen.queryByRole('button', { name: 'Write off, Chair' })).toBeNull()
})

test('an A4 label sheet is printed at A4 size', async () => {
  const owner = await newOwner(server)
  await renderApp(owner, `labels?itemIds=${(await owner.addItem()).id}`)
  await pressButton(/^Avery/)
  await pressButton(/^Avery L7163/)
  await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(14))
  await pressButton('Print')
  await waitFor(() => expect(printAsync).toHaveBeenCalled())
  expect(printAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 })
})

test('Labels in an empty workspace leads to the item editor', async () => {
  await renderApp(await newOwner(server), 'labels')
  await pressButton('Add first item')
  expect(await screen.findByRole('heading', { name: 'New item' })).toBeOnTheScreen()
})
