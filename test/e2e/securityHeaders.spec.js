// The release build under its Content Security Policy, on a secure and on an insecure origin.
import { chromiumOptions } from '../support/chromium.js'
import { plainPicture, uploadPhoto } from '../support/uploads.js'
import { test as base, expect, getField, openTab, pressButton } from './fixtures.js'

// Chromium resolves this name to the test server, and treats it like a plain-HTTP LAN address.
const LAN_HOSTNAME = 'warehouse.test'

const test = base.extend({
  hostname: ['localhost', { option: true }],
  baseURL: ({ server, hostname }, provide) => provide(server.url.replace('127.0.0.1', hostname)),

  /** A policy violation fails the test. */
  async page({ page }, provide) {
    const consoleMessages = []
    page.on('console', (message) => consoleMessages.push(message.text()))
    await provide(page)
    expect(consoleMessages.filter((text) => text.includes('Content Security Policy'))).toEqual([])
  },
})

test.use({
  serviceWorkers: 'allow',
  launchOptions: {
    ...chromiumOptions,
    args: [...chromiumOptions.args, `--host-resolver-rules=MAP ${LAN_HOSTNAME} 127.0.0.1`],
  },
})

async function choosePhoto(page) {
  const buffer = await plainPicture(40, 30).jpeg().toBuffer()
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Add photos')
  await pressButton(page, 'Choose from gallery')
  await (await fileChooser).setFiles({ name: 'urn.jpg', mimeType: 'image/jpeg', buffer })
}

for (const hostname of ['localhost', LAN_HOSTNAME]) {
  test.describe(`on http://${hostname}`, () => {
    test.use({ hostname })

    test('the app signs in and shows synced records', async ({ page, owner, signIn }) => {
      await owner.addItem({ name: 'Gold arch' })
      await signIn(page, owner)
      await openTab(page, 'Catalog')

      await expect(page.getByRole('button', { name: /^Gold arch/ })).toBeVisible()
      expect(await page.evaluate(() => window.isSecureContext)).toBe(hostname === 'localhost')
    })

    test('a new item uploads its photo', async ({ page, owner, signIn }) => {
      await signIn(page, owner, '/item-editor')
      await getField(page, 'Name').fill('Urn')
      await choosePhoto(page)
      await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 40)
      await pressButton(page, 'Save')

      await expect.poll(async () => (await owner.get('/items')).rows[0]?.photoUrls).toHaveLength(1)
    })

    test('a printed receipt shows the logo', async ({ page, owner, signIn }) => {
      await owner.patch('/workspace', { logoUrl: await uploadPhoto(owner) })
      const event = await owner.book(await owner.addItem(), 1)
      const receipt = await owner.post(`/events/${event.id}/receipts`, {})
      await signIn(page, owner, `/receipts/${receipt.id}`)
      await pressButton(page, 'Print')

      await expect(page.frameLocator('#print-frame').locator('img')).toHaveJSProperty(
        'naturalWidth',
        8,
      )
    })
  })
}
