import sharp from 'sharp'
import { encodeLabelCode } from '../../rules/warehouse/labelCodes.js'
import { chromiumOptions } from '../support/chromium.js'
import { bookGala, markGalaOut } from '../support/warehouse.js'
import { test as baseTest, expect, getField, getText, pressButton } from './fixtures.js'
import { getItemCheckbox, getPrintedHtml, typeScannedCode } from './warehouseHelpers.js'

const LETTER_VIEWPORT = { width: 816, height: 1056 }
const FRAME_BACKGROUND = '#6b5b45'

const test = baseTest.extend({
  /** `openCameraPage(framePath)` returns a page whose camera shows the JPEG at `framePath`. */
  async openCameraPage({ playwright, baseURL, viewport }, provide) {
    let browser
    await provide(async (framePath) => {
      const cameraArgs = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${framePath}`,
      ]
      browser = await playwright.chromium.launch({
        ...chromiumOptions,
        args: [...chromiumOptions.args, ...cameraArgs],
      })
      return browser.newPage({ baseURL, viewport, permissions: ['camera'] })
    })
    await browser?.close()
  },
})

/** Writes a tilted, slightly blurred picture of the first printed label to `framePath`. */
async function writeLabelFrame(sheetPage, sheetHtml, framePath) {
  await sheetPage.setViewportSize(LETTER_VIEWPORT)
  await sheetPage.emulateMedia({ media: 'print' })
  await sheetPage.setContent(sheetHtml)
  await sharp(await sheetPage.locator('.label').first().screenshot())
    .rotate(8, { background: FRAME_BACKGROUND })
    .resize(640, 480, { fit: 'contain', background: FRAME_BACKGROUND })
    .blur(0.8)
    .jpeg()
    .toFile(framePath)
}

test('the camera reads a picture of a printed label', async ({
  page,
  browser,
  owner,
  signIn,
  openCameraPage,
}, testInfo) => {
  const item = await owner.addItem()
  const framePath = testInfo.outputPath('label.mjpeg')
  await signIn(page, owner, `/labels?itemIds=${item.id}`)
  await pressButton(page, 'Print')
  const sheetPage = await browser.newPage({ deviceScaleFactor: 3 })
  await writeLabelFrame(sheetPage, await getPrintedHtml(page), framePath)
  await sheetPage.close()

  const cameraPage = await openCameraPage(framePath)
  await signIn(cameraPage, owner, '/scan')

  await expect(cameraPage).toHaveURL(`/items/${item.id}`)
})

test('a handheld scan ticks its line without pressing the focused checkbox', async ({
  page,
  owner,
  signIn,
}) => {
  const { event, vase } = await bookGala(owner)
  await signIn(page, owner, `/events/${event.id}/pull-list`)
  await getItemCheckbox(page, 'Chair').focus()

  await typeScannedCode(page, encodeLabelCode('items', vase.id))

  await expect(getItemCheckbox(page, 'Vase')).toBeChecked()
  await expect(getItemCheckbox(page, 'Chair')).not.toBeChecked()
})

test('a handheld scan shows its counter without changing the focused one', async ({
  page,
  owner,
  signIn,
}) => {
  const { event, arch } = await markGalaOut(owner)
  await signIn(page, owner, `/events/${event.id}/check-in`)
  await getField(page, 'Returned, Chair').fill('3')

  await typeScannedCode(page, encodeLabelCode('items', arch.id))

  await expect(getField(page, 'Returned, Chair')).toBeHidden()
  await expect(getField(page, 'Returned, Gold arch')).toBeInViewport()
  await expect(getText(page, '3 of 133 counted')).toBeVisible()
})

test('a denied camera permission is explained', async ({ page, owner, signIn }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))
  })
  await signIn(page, owner, '/scan')
  await expect(page.getByText(/Allow the camera in your browser’s settings/)).toBeVisible()
})

test('an insecure origin is explained', async ({ page, owner, signIn }) => {
  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }))
  await signIn(page, owner, '/scan')
  await expect(getText(page, 'The camera needs a secure address')).toBeVisible()
})
