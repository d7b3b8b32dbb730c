import sharp from 'sharp'
import { createLocationPath } from '../support/locations.js'
import { expect, getButton, getField, getText, openTab, pressButton, test } from './fixtures.js'
import { startTapCounter } from './tapCounter.js'

const getDropdown = (page, label) => page.getByRole('combobox', { name: label })
const getLocationSearch = (page) =>
  page.getByRole('searchbox', { name: 'Find or create a location' })
const selectOption = (page, name) => page.getByRole('radio', { name }).click()

async function bookChairsInAugust(owner) {
  const chairs = await owner.addItem({ name: 'Gold chair', qtyOwned: 200 })
  await owner.book(chairs, 80, { startAt: '2027-08-14T10:00:00Z', endAt: '2027-08-14T22:00:00Z' })
}

async function selectAugustDate(page) {
  await pressButton(page, /^Check a date/)
  await pressButton(page, 'Show Aug 2027')
  await pressButton(page, 'Saturday 14 August')
}

/** Returns a 4032 x 3024 JPEG with EXIF orientation 6 and GPS data. Upright, its top edge is blue. */
function createRotatedPhoto() {
  const createFill = (width, background) => ({
    create: { width, height: 3024, channels: 3, background },
  })
  return sharp(createFill(4032, 'red'))
    .composite([{ input: createFill(400, 'blue'), gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer()
}

/** Returns an async function that gives the bytes of the first file that `page` uploads. */
async function captureUpload(page) {
  const capture = await page.evaluateHandle(() => {
    const upload = Promise.withResolvers()
    const originalSend = XMLHttpRequest.prototype.send
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) upload.resolve(body.get('file').arrayBuffer())
      originalSend.call(this, body)
    }
    return upload
  })
  return async () =>
    Buffer.from(await capture.evaluate(async ({ promise }) => [...new Uint8Array(await promise)]))
}

test('acceptance check 2: a new item is listed under its bin with "2 available"', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(page, owner, '/catalog')
  await pressButton(page, 'Add first item')
  await getField(page, 'Name').fill('Gold arch')
  await getField(page, 'Quantity owned').fill('2')
  await getField(page, 'Rental price').fill('150.00')
  await getDropdown(page, 'Location').click()
  await getLocationSearch(page).fill('A1-S2-B3')
  await selectOption(page, 'Create A1-S2-B3')
  await expect(getDropdown(page, 'Location')).toHaveText('A1-S2-B3')
  await pressButton(page, 'Save')
  await expect(page.getByRole('heading', { name: 'Gold arch' })).toBeVisible()
  await pressButton(page, 'Back')

  for (const [chipName, optionName] of Object.entries({ Aisle: 'A1', Shelf: 'S2', Bin: 'B3' })) {
    await pressButton(page, chipName)
    await selectOption(page, `${optionName}, 1 item`)
  }
  await expect(getButton(page, 'Bin: B3')).toBeVisible()
  await expect(getButton(page, /^Gold arch/)).toHaveText(
    'Gold arch 2 owned · A1-S2-B3 2 available $150.00',
    { useInnerText: true },
  )
})

test('acceptance check 3: a related word ranks below an exact match', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.addItem({ name: 'Chiffon panel', tags: ['drape'] })
  await owner.addItem({ name: 'Velvet curtain' })
  await owner.addItem({ name: 'Gold arch' })
  await signIn(page, owner, '/catalog')
  await getField(page, 'Search catalog').fill('curtain')

  await expect(getText(page, '2 items')).toBeVisible()
  await expect(getButton(page, /^Chiffon panel/)).toContainText('Related word: drape')
  const exactRowBox = await getButton(page, /^Velvet curtain/).boundingBox()
  const relatedRowBox = await getButton(page, /^Chiffon panel/).boundingBox()
  expect(exactRowBox.y).toBeLessThan(relatedRowBox.y)
})

test('availability on a date months away takes 4 taps from Home', async ({
  page,
  owner,
  signIn,
}) => {
  await bookChairsInAugust(owner)
  await signIn(page, owner)
  const getTapCount = await startTapCounter(page)
  await openTab(page, 'Catalog')
  await selectAugustDate(page)

  await expect(getButton(page, /^Gold chair/)).toContainText('120 available')
  expect(await getTapCount()).toBe(4)
})

test('offline availability states when it was synced', async ({ page, context, owner, signIn }) => {
  await bookChairsInAugust(owner)
  await signIn(page, owner, '/catalog')
  await expect(getText(page, '200 available')).toBeVisible()
  await context.setOffline(true)
  await selectAugustDate(page)

  await expect(getText(page, '120 available')).toBeVisible()
  await expect(page.getByText(/^As of Tue 25 May, 12:/)).toBeVisible()
})

test('"Start an event" carries the date and the item', async ({ page, owner, signIn }) => {
  await bookChairsInAugust(owner)
  await owner.addItem()
  await signIn(page, owner, '/catalog')
  await selectAugustDate(page)
  await pressButton(page, /^Gold chair/)
  await pressButton(page, 'Start an event')

  await expect(page.getByLabel(/^Start/).and(page.locator('input'))).toHaveValue('2027-08-14T10:00')
  await expect(getText(page, 'Gold chair')).toBeVisible()
})

test('several items move to a new bin at once', async ({ page, owner, signIn }) => {
  for (const name of ['Arch', 'Bench', 'Vase']) await owner.addItem({ name })
  await signIn(page, owner, '/catalog')
  await pressButton(page, 'Select')
  await page.getByRole('checkbox', { name: 'Arch' }).click()
  await page.getByRole('checkbox', { name: 'Vase' }).click()
  await pressButton(page, 'Move')
  await getLocationSearch(page).fill('A2-S1-B1')
  await selectOption(page, 'Create A2-S1-B1')

  await expect(getText(page, '2 owned · A2-S1-B1')).toHaveCount(2)
  const { rows: items } = await owner.get('/items')
  expect(items.filter((item) => item.locationId).map((item) => item.name)).toEqual(['Arch', 'Vase'])
})

test('a dropdown’s search input opens over its field', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/item-editor')
  const fieldBox = await getDropdown(page, 'Location').boundingBox()
  await getDropdown(page, 'Location').click()
  const searchBox = await getLocationSearch(page).boundingBox()
  expect(Math.abs(searchBox.y - fieldBox.y)).toBeLessThan(fieldBox.height / 2)
})

test('a dropdown is operated with the keyboard', async ({ page, owner, signIn }) => {
  await createLocationPath(owner, 'A1', 'S2')
  await signIn(page, owner, '/item-editor')
  await getDropdown(page, 'Category').press('Tab')
  await page.keyboard.press('Enter')
  await expect(getLocationSearch(page)).toBeFocused()
  await page.keyboard.type('a1')
  await page.keyboard.press('ArrowDown')
  await page.keyboard.press('Enter')

  await expect(getDropdown(page, 'Location')).toHaveText('A1-S2')
  await expect(getDropdown(page, 'Location')).toBeFocused()
})

test('the app uploads an EXIF-rotated photo upright, at 1600 pixels, without GPS data', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(page, owner, '/item-editor')
  const getUploadedBytes = await captureUpload(page)
  await getField(page, 'Name').fill('Gold arch')
  await pressButton(page, 'Add photos')
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose from gallery'),
  ])
  await fileChooser.setFiles({
    name: 'arch.jpg',
    mimeType: 'image/jpeg',
    buffer: await createRotatedPhoto(),
  })
  await expect(getButton(page, 'Photo 1, cover')).toBeVisible()
  await pressButton(page, 'Save')

  const upload = sharp(await getUploadedBytes())
  const { width, height, exif } = await upload.metadata()
  const [red, , blue] = await upload
    .extract({ left: 600, top: 9, width: 1, height: 1 })
    .raw()
    .toBuffer()
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined })
  expect(blue).toBeGreaterThan(red)
  await expect.poll(async () => (await owner.get('/items')).rows[0]?.photoUrls.length).toBe(1)
})
