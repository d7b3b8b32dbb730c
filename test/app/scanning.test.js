import { fireEvent, screen } from '@testing-library/react-native'
import { useCameraPermissions } from 'expo-camera'
import { Linking } from 'react-native'
import { encodeLabelCode } from '../../rules/warehouse/labelCodes.js'
import { newOwner } from '../support/apiUser.js'
import { bookGala } from '../support/warehouse.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

jest.mock('expo-camera', () => {
  const { View } = require('react-native')
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: jest.fn(),
  }
})

beforeEach(() => {
  useCameraPermissions.mockReturnValue([{ granted: true }])
})

const PREVIEW_LAYOUT = { width: 358, height: 186 }

/** `point` is the position of the code in the preview. */
async function scanWithCamera(data, point = { x: 179, y: 93 }) {
  const camera = await screen.findByTestId('camera')
  fireEvent(camera, 'layout', { nativeEvent: { layout: PREVIEW_LAYOUT } })
  fireEvent(camera, 'barcodeScanned', { type: 'qr', data, cornerPoints: [point] })
}

async function openScreen(getPath) {
  const owner = await newOwner(server)
  const gala = await bookGala(owner)
  await renderApp(owner, getPath(gala.event))
  return gala
}

const openScanner = () => openScreen(() => 'scan')
const openPullList = () => openScreen((event) => `events/${event.id}/pull-list`)

test('scanning an item label opens the item', async () => {
  const { vase } = await openScanner()
  await scanWithCamera(encodeLabelCode('items', vase.id))
  expect(await screen.findByRole('heading', { name: 'Vase' })).toBeOnTheScreen()
})

test('scanning a location label opens the location', async () => {
  const { vase } = await openScanner()
  await scanWithCamera(encodeLabelCode('locations', vase.locationId))
  expect(await screen.findByRole('heading', { name: 'Aisle A2' })).toBeOnTheScreen()
})

test('scanning a foreign code shows an error', async () => {
  await openScanner()
  await scanWithCamera('5012345678900')
  expect(await screen.findByText('That isn’t a Festoon label.')).toBeOnTheScreen()
})

test('a denied permission offers the system settings', async () => {
  useCameraPermissions.mockReturnValue([{ granted: false }])
  await openScanner()
  await pressButton('Open Settings')
  expect(Linking.openSettings).toHaveBeenCalled()
})

test('a camera scan on a pull list ticks the line', async () => {
  const { vase } = await openPullList()
  await pressButton('Scan labels')
  await scanWithCamera(encodeLabelCode('items', vase.id))
  expect(await screen.findByRole('checkbox', { name: /^Vase/, checked: true })).toBeOnTheScreen()
})

test('a label outside the preview is not ticked', async () => {
  const { vase } = await openPullList()
  await pressButton('Scan labels')
  await scanWithCamera(encodeLabelCode('items', vase.id), { x: 179, y: -80 })
  expect(screen.queryByText(/^Ticked Vase/)).toBeNull()
})

test('a handheld scan on a pull list ticks the line', async () => {
  const { vase } = await openPullList()
  const nativeEvent = { text: encodeLabelCode('items', vase.id) }
  fireEvent(await screen.findByLabelText('Handheld scanner input'), 'submitEditing', {
    nativeEvent,
  })
  expect(await screen.findByRole('checkbox', { name: /^Vase/, checked: true })).toBeOnTheScreen()
})
