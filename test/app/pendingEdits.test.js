import { randomUUID } from 'node:crypto'
import NetInfo from '@react-native-community/netinfo'
import { screen } from '@testing-library/react-native'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import { newOwner } from '../support/apiUser.js'
import { createSignedInDevice, createTestServices } from '../support/testDevice.js'
import { createTestNetwork } from '../support/testNetwork.js'
import { bookGala } from '../support/warehouse.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

/** Starts the app offline at `path`, with one queued patch of an item per element of `patches`. */
async function renderWithUnsentEdits(path, patches) {
  const owner = await newOwner(server)
  const item = await owner.addItem()
  const network = createTestNetwork(server)
  const services = { ...createTestServices(server), backendClient: network }
  const { replica } = await createSignedInDevice(server, owner, services)
  network.disconnect()
  await replica.enqueueEdits(...patches.map((changes) => itemEdits.patchItem(item, changes)))
  await replica.closeReplica()
  await renderApp(undefined, path, services)
  return network
}

function restoreConnection(network) {
  network.connect()
  const [networkListener] = NetInfo.addEventListener.mock.lastCall
  networkListener({ isConnected: true })
}

async function openRejectedEdit() {
  restoreConnection(await renderWithUnsentEdits('', [{ locationId: randomUUID() }]))
  await pressButton('1 edit not accepted')
  await screen.findByText('That location was not found.')
}

test('three offline edits are sent on reconnect, once and in order, with no user action', async () => {
  const patches = [{ description: 'First' }, { qtyOwned: 5 }, { description: 'Third' }]
  const network = await renderWithUnsentEdits('', patches)
  await screen.findByText('Offline · 3 edits waiting')
  restoreConnection(network)
  await screen.findByText(/3 offline edits were sent/)
  const itemWrites = network.sentWrites.filter(({ kind }) => kind === 'items')
  expect(itemWrites.map(({ body }) => body)).toEqual(patches)
})

test('the status line opens the list of waiting edits', async () => {
  await renderWithUnsentEdits('', [{ description: 'Tall', qtyOwned: 5 }])
  await pressButton('Offline · 1 edit waiting')
  expect(await screen.findByText(/^Description, Quantity owned/)).toBeOnTheScreen()
})

test('a waiting tick shows its quantity', async () => {
  const owner = await newOwner(server)
  const { event } = await bookGala(owner)
  const network = createTestNetwork(server)
  await renderApp(owner, `events/${event.id}/pull-list`, { backendClient: network })
  network.disconnect()
  await pressButton(/^Vase/, 'checkbox')
  await pressButton('Offline · 1 edit waiting')
  expect(await screen.findByText('12 pulled')).toBeOnTheScreen()
})

test('a rejected edit can be discarded', async () => {
  await openRejectedEdit()
  await pressButton('Discard edit to Gold arch')
  await pressButton('Discard')
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen()
})

test('an edit whose location was deleted can be sent without it', async () => {
  await openRejectedEdit()
  await pressButton('Send without location: Gold arch')
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen()
})

test('Fix opens the item editor', async () => {
  await openRejectedEdit()
  await pressButton('Fix Gold arch')
  expect(await screen.findByRole('heading', { name: 'Edit item' })).toBeOnTheScreen()
})

test('sign-out warns about unsent edits', async () => {
  await renderWithUnsentEdits('settings', [{ description: 'Tall' }])
  await pressButton('Sign out')
  expect(await screen.findByText('1 edit not sent yet')).toBeOnTheScreen()
})
