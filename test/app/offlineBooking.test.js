import { screen } from '@testing-library/react-native'
import { OFFLINE_BOOKING_MESSAGE } from '../../src/constants/messages.js'
import { newOwner } from '../support/apiUser.js'
import { createSignedInDevice, createTestServices } from '../support/testDevice.js'
import { disconnectServer } from './support/catalog.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

let owner
let pathsByScreen

beforeAll(async () => {
  owner = await newOwner(server)
  const item = await owner.addItem()
  const event = await owner.book(item, 1, { name: 'Gala' })
  pathsByScreen = { Home: '', Item: `items/${item.id}`, Event: `events/${event.id}` }
})

async function renderOffline(screenName) {
  const services = createTestServices(server)
  const { replica } = await createSignedInDevice(server, owner, services)
  await replica.closeReplica()
  disconnectServer(services)
  await renderApp(undefined, pathsByScreen[screenName], services)
}

test.each([
  ['Reserve for event', 'Item'],
  ['Add items', 'Event'],
  ['Deploy backdrop', 'Event'],
  ['New event', 'Home'],
])('"%s" shows the offline notice before anything is submitted', async (buttonName, screenName) => {
  await renderOffline(screenName)
  await pressButton(buttonName)
  expect(await screen.findByText(OFFLINE_BOOKING_MESSAGE)).toBeOnTheScreen()
})

test('the error of a refused booking replaces the offline notice', async () => {
  await renderOffline('Item')
  await pressButton('Reserve for event')
  await pressButton(/Gala/)
  await screen.findByRole('button', { name: 'Retry' })
  expect(screen.getAllByText(OFFLINE_BOOKING_MESSAGE)).toHaveLength(1)
})
