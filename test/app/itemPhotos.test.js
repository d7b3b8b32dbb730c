import { screen, waitFor } from '@testing-library/react-native'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { Platform } from 'react-native'
import { newOwner } from '../support/apiUser.js'
import { createSignedInDevice } from '../support/testDevice.js'
import { disconnectServer, findItemScreen, waitForResponse } from './support/catalog.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const resizeImage = jest.fn()
let owner

/** Every image is 3024 x 4032, and is saved as `${uri}.${format}`. */
function createManipulatorContext(uri) {
  const saveAsync = async ({ format }) => ({ uri: `${uri}.${format}` })
  const renderAsync = async () => ({ width: 3024, height: 4032, saveAsync, release: jest.fn() })
  return { renderAsync, resize: resizeImage, release: jest.fn() }
}

const createPickerResult = (...uris) => ({ assets: uris.map((uri) => ({ uri })) })
const getStoredPhotos = ({ localPhotoStorage }) => [...localPhotoStorage.filesByName.values()]

beforeEach(async () => {
  jest.clearAllMocks()
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext)
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult('camera'))
  owner = await newOwner(server)
})

async function openNewItem() {
  const services = await renderApp(owner, 'item-editor')
  await fillField('Name', 'Gold arch')
  return services
}

async function takePhoto() {
  await pressButton('Add photos')
  await pressButton('Take a photo')
}

async function selectGalleryPhotos(...uris) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(...uris))
  await pressButton('Add photos')
  await pressButton('Choose from gallery')
  await screen.findByRole('button', { name: 'Photo 1, cover' })
}

/** Saves the form offline, restarts the device, and returns the files of the queued item's photos. */
async function saveOfflineAndGetPhotos(services) {
  disconnectServer(services)
  await pressButton('Save')
  await findItemScreen('Gold arch')
  screen.unmount()
  const { replica } = await createSignedInDevice(server, owner, services)
  const [item] = replica.recordsStore.getState().items.values()
  return item.photoUrls.map((fileName) => services.localPhotoStorage.filesByName.get(fileName))
}

test('a denied camera permission is explained', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  await openNewItem()
  await takePhoto()
  expect(await screen.findByText('Festoon can’t use the camera')).toBeOnTheScreen()
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled()
})

test('the item saves without photos after a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  await openNewItem()
  await takePhoto()
  await pressButton('Not now')
  await pressButton('Save')
  await waitForResponse(owner, '/items', { rows: [{ name: 'Gold arch', photoUrls: [] }] })
})

test('a camera photo is stored as a JPEG of 1600 pixels on its long edge', async () => {
  const services = await openNewItem()
  await takePhoto()
  await screen.findByRole('button', { name: 'Photo 1, cover' })
  expect(resizeImage.mock.calls).toEqual([[{ height: 1600 }]])
  expect(getStoredPhotos(services)).toEqual(['camera.jpeg'])
})

test('an item takes at most 6 photos', async () => {
  const services = await openNewItem()
  await selectGalleryPhotos(...'abcdefg')
  expect(getStoredPhotos(services)).toHaveLength(6)
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull()
})

test('an unreadable photo is skipped', async () => {
  const services = await openNewItem()
  ImageManipulator.manipulate.mockImplementationOnce(() => {
    throw new Error('Unsupported image format')
  })
  await selectGalleryPhotos('corrupt', 'front')
  expect(getStoredPhotos(services)).toEqual(['front.jpeg'])
})

test('"Use as cover" moves a photo to the front', async () => {
  const services = await openNewItem()
  await selectGalleryPhotos('side', 'front')
  await pressButton('Photo 2')
  await pressButton('Use as cover')
  expect(await saveOfflineAndGetPhotos(services)).toEqual(['front.jpeg', 'side.jpeg'])
})

test('a removed photo is neither queued nor left on the device', async () => {
  const services = await openNewItem()
  await selectGalleryPhotos('front', 'side')
  await pressButton('Photo 2')
  await pressButton('Remove photo')
  expect(await saveOfflineAndGetPhotos(services)).toEqual(['front.jpeg'])
  expect(getStoredPhotos(services)).toEqual(['front.jpeg'])
})

test('discarding the form deletes its photos from the device', async () => {
  const services = await openNewItem()
  await selectGalleryPhotos('front')
  await pressButton('Back')
  await pressButton('Discard')
  await waitFor(() => expect(getStoredPhotos(services)).toEqual([]))
})

if (Platform.OS === 'android') {
  test('the form and its photos are restored after the activity is destroyed', async () => {
    const services = await openNewItem()
    await selectGalleryPhotos('front')
    ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}))
    await takePhoto()
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled())
    screen.unmount()

    ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult('pending'))
    await renderApp(owner, '', services)
    await screen.findByRole('button', { name: 'Photo 2' })
    expect(await saveOfflineAndGetPhotos(services)).toEqual(['front.jpeg', 'pending.jpeg'])
  })
}
