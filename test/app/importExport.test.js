import { act, screen, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { shareAsync } from 'expo-sharing'
import { Linking, Platform } from 'react-native'
import { LIMITS } from '../../rules/limits.js'
import { createBackendClient } from '../../src/services/backendClient.js'
import { newOwner } from '../support/apiUser.js'
import { createFakeNotifier } from '../support/fakeNotifier.js'
import { pressAndroidBackButton, testOnAndroid } from './support/androidBackButton.js'
import { fillField, pressButton, renderApp, server } from './support/renderApp.js'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}))
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 8,
    height: 8,
    saveAsync: async () => ({ uri: 'file:///a.jpg' }),
    release() {},
  }
  const context = { renderAsync: async () => image, release() {} }
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: {} }
})
jest.mock('expo-file-system', () => {
  class Entry {
    static downloadFileAsync = jest.fn(async (url, file) => file)
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`
    }
    create() {}
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } }
})

const PICKED_FILE = { uri: 'file:///cache/1.csv', name: 'stock.csv' }

beforeEach(() => jest.clearAllMocks())

/** Sends `csv` as the picked file. On a phone, the networking layer reads it from its `uri`. */
function uploadCsv(owner, csv) {
  const disposition = 'Content-Disposition: form-data; name="file"; filename="stock.csv"'
  const body = ['--boundary', disposition, '', csv, '--boundary--'].join('\r\n')
  return owner.post('/imports', body, { 'Content-Type': 'multipart/form-data; boundary=boundary' })
}

/** Opens the Import screen and picks a file. Returns the `file` of each upload request. */
async function pickSpreadsheet(owner, { csv, assets = [PICKED_FILE], serviceOverrides }) {
  const client = createBackendClient(server.url)
  const uploadedFiles = []
  function sendRequest(request) {
    if (!request.file) return client.sendRequest(request)
    uploadedFiles.push(request.file)
    return uploadCsv(owner, csv)
  }
  getDocumentAsync.mockResolvedValue({ assets })
  await renderApp(owner, 'import', {
    backendClient: { ...client, sendRequest },
    ...serviceOverrides,
  })
  await pressButton('Choose a file')
  return uploadedFiles
}

async function tickQuantityChange() {
  const owner = await newOwner(server)
  const item = await owner.addItem({ name: 'Urn', qtyOwned: 2 })
  await pickSpreadsheet(owner, { csv: 'Name,Qty\nUrn,5' })
  await pressButton('Review the rows')
  await pressButton('Urn: Change quantity from 2 to 5', 'checkbox')
  return { owner, itemPath: `/items/${item.id}` }
}

describe('import', () => {
  testOnAndroid('the back button returns from the review to the columns', async () => {
    await pickSpreadsheet(await newOwner(server), { csv: 'Name\nUrn' })
    await pressButton('Review the rows')
    await screen.findByText('Does this look right?')
    await pressAndroidBackButton()
    expect(await screen.findByText('Which column is which?')).toBeOnTheScreen()
  })

  testOnAndroid('the back button closes a screen that covers the review', async () => {
    const owner = await newOwner(server)
    const event = await owner.addEvent({ name: 'Gala' })
    const notifier = createFakeNotifier()
    await pickSpreadsheet(owner, { csv: 'Name\nUrn', serviceOverrides: { notifier } })
    await pressButton('Review the rows')
    await screen.findByText('Does this look right?')
    act(() => notifier.pressNotification({ eventId: event.id }))
    await screen.findByRole('heading', { name: 'Gala' })
    await pressAndroidBackButton()
    expect(await screen.findByText('Does this look right?')).toBeOnTheScreen()
  })

  test('ticking "Use headings as categories" removes the heading from the import', async () => {
    await pickSpreadsheet(await newOwner(server), { csv: 'Name,Qty\nVases,\nUrn,2' })
    await pressButton('Review the rows')
    await pressButton('Use headings as categories', 'checkbox')
    expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeOnTheScreen()
  })

  test('a picked file without a MIME type is uploaded with a default type', async () => {
    const uploadedFiles = await pickSpreadsheet(await newOwner(server), { csv: 'Name\nUrn' })
    await screen.findByText('Which column is which?')
    expect(uploadedFiles).toEqual([{ ...PICKED_FILE, type: 'application/octet-stream' }])
  })

  test('an oversized file is refused without an upload', async () => {
    const assets = [{ ...PICKED_FILE, size: LIMITS.uploadBytes + 1 }]
    const uploadedFiles = await pickSpreadsheet(await newOwner(server), { assets })
    await screen.findByText(/over 20 MB/)
    expect(uploadedFiles).toEqual([])
  })

  test('the review is unavailable until a column has the names', async () => {
    await pickSpreadsheet(await newOwner(server), { csv: 'Urn,2' })
    expect(await screen.findByRole('button', { name: 'Review the rows' })).toBeDisabled()
  })

  test('a ticked quantity is imported', async () => {
    const { owner, itemPath } = await tickQuantityChange()
    await pressButton('Import 1 item')
    await screen.findByText('1 item imported')
    expect((await owner.get(itemPath)).qtyOwned).toBe(5)
  })

  test('a quantity that changed after the preview must be ticked again', async () => {
    const { owner, itemPath } = await tickQuantityChange()
    await owner.patch(itemPath, { qtyOwned: 1 })
    await pressButton('Import 1 item')
    expect(await screen.findByRole('checkbox', { name: /from 1 to 5/ })).not.toBeChecked()
  })
})

describe('export', () => {
  async function exportCsv() {
    const owner = await newOwner(server)
    await renderApp(owner, 'export')
    await pressButton('Export CSV')
    return owner
  }

  test('the download carries the session token', async () => {
    const { token } = await exportCsv()
    await waitFor(() =>
      expect(File.downloadFileAsync).toHaveBeenCalledWith(
        `${server.url}/api/v1/exports/items.csv`,
        expect.anything(),
        { headers: { Authorization: `Bearer ${token}` } },
      ),
    )
  })

  test('the share sheet receives the local file and its type', async () => {
    await exportCsv()
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(/^file:.*\/festoon-items-[\d-]+\.csv$/),
        expect.objectContaining({ mimeType: 'text/csv' }),
      ),
    )
  })

  test('Retry shares the file after a failed download', async () => {
    File.downloadFileAsync.mockRejectedValueOnce(new Error('UnableToDownload'))
    await exportCsv()
    await pressButton('Retry')
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1))
  })
})

describe('bulk photos', () => {
  async function choosePhotosFrom(source) {
    const owner = await newOwner(server)
    await owner.addItem({ name: 'Gold arch' })
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///1', name: 'gold-arch.heic' }] })
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///2', fileName: null }] })
    await renderApp(owner, 'bulk-photos')
    await pressButton('Choose photos')
    await pressButton(source)
  }

  test('a photo from Files matches the item with its name', async () => {
    await choosePhotosFrom(/^Files/)
    expect(await screen.findByLabelText('Matched, Gold arch, gold-arch.heic')).toBeOnTheScreen()
  })

  test('a gallery photo without a file name can become a new item', async () => {
    await choosePhotosFrom('Gallery')
    await pressButton('No match, Tap to choose, Photo')
    await pressButton('Make a new item')
    await fillField('Name', 'Easel')
    await pressButton('Done')
    expect(await screen.findByLabelText('New item, Easel, Photo')).toBeOnTheScreen()
  })

  test('a photo that is left out is not counted as ready', async () => {
    await choosePhotosFrom(/^Files/)
    await pressButton(/, gold-arch.heic$/)
    await pressButton('Leave this photo out')
    expect(await screen.findByText('0 of 1 ready')).toBeOnTheScreen()
  })
})

describe('calendar feed', () => {
  async function createFeed() {
    const owner = await newOwner(server)
    await renderApp(owner, 'calendar-feed')
    await pressButton('Create my link')
    await screen.findByText('Your private link')
    return server.url + (await owner.get('/calendar-feed')).path
  }

  test('Copy link copies the feed’s address', async () => {
    const url = await createFeed()
    await pressButton('Copy link')
    expect(setStringAsync).toHaveBeenCalledWith(url)
  })

  test('turning the feed off offers a new link', async () => {
    await createFeed()
    await pressButton('Turn off the feed')
    await pressButton('Turn off')
    expect(await screen.findByRole('button', { name: 'Create my link' })).toBeOnTheScreen()
  })

  if (Platform.OS === 'ios') {
    test('Add to Calendar opens the feed as a subscription', async () => {
      const url = await createFeed()
      await pressButton('Add to Calendar')
      expect(Linking.openURL).toHaveBeenCalledWith(url.replace('http:', 'webcal:'))
    })
  }
})
