import { uploadPhoto } from '../support/uploads.js'
import { expect, getButton, getText, pressButton, test } from './fixtures.js'

const FULL_SIZE_URL = /\/photos\/\w+\.jpg$/
const THUMBNAIL_URL = /\.thumb\.jpg$/

test('an item shows its full-size photo', async ({ page, owner, signIn }) => {
  const photoUrl = await uploadPhoto(owner)
  const item = await owner.addItem({ photoUrls: [photoUrl] })
  await signIn(page, owner, `/items/${item.id}`)
  await expect(page.locator(`img[src$="${photoUrl}"]`)).toHaveJSProperty('naturalWidth', 8)
})

test('only the thumbnail remains when the full-size photo fails', async ({
  page,
  owner,
  signIn,
}) => {
  const item = await owner.addItem({ photoUrls: [await uploadPhoto(owner)] })
  await page.route(FULL_SIZE_URL, (route) => route.abort())
  await signIn(page, owner, `/items/${item.id}`)
  await expect(page.locator('img[src$=".thumb.jpg"]')).toBeVisible()
  await expect(page.locator('img[src*="/photos/"]')).toHaveCount(1)
})

test('a photo that failed to load appears once the connection returns', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await owner.addItem({ photoUrls: [await uploadPhoto(owner)] })
  await context.route(THUMBNAIL_URL, (route) => route.abort())
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    THUMBNAIL_URL.test(request.url()),
  )
  await signIn(page, owner, '/catalog')
  await failedRequest
  await context.setOffline(true)
  await expect(getText(page, 'Offline')).toBeVisible()

  await context.unroute(THUMBNAIL_URL)
  await context.setOffline(false)
  await expect(page.locator('img[src$=".thumb.jpg"]')).toHaveJSProperty('naturalWidth', 8)
})

test('the Catalog keeps the photo grid after a reload', async ({ page, owner, signIn }) => {
  await owner.addItem()
  await signIn(page, owner, '/catalog')
  await pressButton(page, 'Show as a photo grid')
  await expect(getButton(page, 'Show as a list')).toBeVisible()
  await page.reload()
  await expect(getButton(page, 'Show as a list')).toBeVisible()
})
