import { expect, getButton, getText, openTab, pressButton, test } from './fixtures.js'

const CHUNK_URL_PATTERN = '**/lazyScreens-*.js'

test.beforeEach(async ({ page, owner, signIn }) => {
  await page.route(CHUNK_URL_PATTERN, (route) => route.abort())
  await signIn(page, owner)
})

test('Home renders without the lazy screens chunk', async ({ page }) => {
  await expect(getButton(page, 'New event')).toBeVisible()
})

test('Retry downloads the lazy screens chunk after a failure', async ({ page }) => {
  await openTab(page, 'Catalog')
  await expect(getText(page, 'This screen didn’t load')).toBeVisible()
  await page.unroute(CHUNK_URL_PATTERN)
  await pressButton(page, 'Retry')
  await expect(getButton(page, 'Add first item')).toBeVisible()
})
