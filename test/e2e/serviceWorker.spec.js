import { once } from 'node:events'
import { appendFileSync, cpSync } from 'node:fs'
import { join } from 'node:path'
import { buildServiceWorker } from '../../scripts/buildServiceWorker.js'
import { createApp } from '../../server/app.js'
import { PHOTO_CACHE_NAMES } from '../../src/constants/cacheNames.js'
import { uploadPhoto } from '../support/uploads.js'
import {
  test as base,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
} from './fixtures.js'

const test = base.extend({
  serviceWorkers: 'allow',

  /** A second listener on the test's database, which serves a copy of the build and can be stopped. */
  async webServer({ server }, provide, testInfo) {
    const webDirectory = testInfo.outputPath('dist')
    cpSync(server.services.settings.webFolder, webDirectory, { recursive: true })
    const settings = { ...server.services.settings, webFolder: webDirectory }
    const listener = createApp({ ...server.services, settings }).listen(0, '127.0.0.1')
    await once(listener, 'listening')
    const stopListening = () => listener.close().closeAllConnections()
    await provide({
      url: `http://127.0.0.1:${listener.address().port}`,
      webDirectory,
      stopListening,
    })
    stopListening()
  },
  baseURL: ({ webServer }, provide) => provide(webServer.url),
})

const isControlled = (page) => page.evaluate(() => Boolean(navigator.serviceWorker.controller))

const countCachedThumbnails = (page) =>
  page.evaluate(async (cacheName) => {
    const cache = await caches.open(cacheName)
    return (await cache.keys()).length
  }, PHOTO_CACHE_NAMES.thumbnails)

/** Signs in and views the catalog, so that the app and one thumbnail are cached. */
async function warmCaches(page, owner, signIn) {
  await owner.addItem({ photoUrls: [await uploadPhoto(owner)] })
  await owner.addItem({ name: 'Ivory drape' })
  await signIn(page, owner)
  await expect.poll(() => isControlled(page)).toBe(true)
  await openTab(page, 'Catalog')
  await expect.poll(() => countCachedThumbnails(page)).toBe(1)
}

test('a deep link cold-starts offline, with search and viewed thumbnails', async ({
  page,
  context,
  owner,
  signIn,
  webServer,
}) => {
  await warmCaches(page, owner, signIn)
  await page.close()
  webServer.stopListening()

  const offlinePage = await context.newPage()
  await offlinePage.goto('/catalog')
  await expect(getText(offlinePage, 'Offline')).toBeVisible()
  await expect(offlinePage.locator('img[src$=".thumb.jpg"]')).toHaveJSProperty('naturalWidth', 8)
  await getField(offlinePage, 'Search catalog').fill('curtain')
  await expect(getButton(offlinePage, /^Gold arch/)).toBeHidden()
  await expect(getButton(offlinePage, /^Ivory drape/)).toBeVisible()
})

test('sign-out deletes the cached thumbnails', async ({ page, owner, signIn }) => {
  await warmCaches(page, owner, signIn)
  await page.goto('/settings')
  await pressButton(page, 'Sign out')
  await expect.poll(() => countCachedThumbnails(page)).toBe(0)
})

test('a new release is offered, and runs after a reload', async ({
  page,
  owner,
  signIn,
  webServer,
}) => {
  await warmCaches(page, owner, signIn)
  appendFileSync(join(webServer.webDirectory, 'index.html'), '<meta name="release" content="2">')
  await buildServiceWorker(webServer.webDirectory)

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await pressButton(page, /A new version is ready/)
  await expect(page.locator('meta[name="release"]')).toBeAttached()
})

test('the app runs where the service worker API is missing', async ({ page, owner, signIn }) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.serviceWorker
    delete window.caches
  })
  await signIn(page, owner)
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})
