import { uploadPhoto } from '../support/uploads.js'
import { expect, test } from './fixtures.js'

const FULL_SIZE_URL = /\/photos\/\w+\.jpg$/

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
