import {
  bookArchesAndVases,
  bookOrder,
  createDamagedReturn,
  listReceipts,
  saveReceipt,
} from '../support/billing.js'
import { june } from '../support/dates.js'
import { uploadPhoto } from '../support/uploads.js'
import {
  dropNextResponse,
  expect,
  getButton,
  getField,
  getText,
  pressButton,
  test,
} from './fixtures.js'

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true })
const getRow = (page, label) => getText(page, label).first().locator('..')
const getPrintFrame = (page) => page.frameLocator('#print-frame')

for (const [label, text] of Object.entries({ Deposit: '125000.00', 'Tax %': '14.9975' })) {
  test(`${text} fits in ${label} on a small phone`, async ({ page, owner, signIn }) => {
    const event = await bookArchesAndVases(owner)
    await page.setViewportSize({ width: 360, height: 640 })
    await signIn(page, owner, `/events/${event.id}/receipt`)
    await getField(page, label).fill(text)
    const overflowWidth = await getField(page, label).evaluate(
      (input) => input.scrollWidth - input.clientWidth,
    )
    expect(overflowWidth).toBe(0)
  })
}

test('acceptance check 7: a receipt totals 328.00 and takes the next number', async ({
  page,
  owner,
  signIn,
}) => {
  await saveReceipt(owner, await bookArchesAndVases(owner))
  const event = await bookArchesAndVases(owner)
  await signIn(page, owner, `/events/${event.id}`)
  await pressButton(page, 'More actions')
  await pressButton(page, 'Generate receipt')
  await getField(page, 'Tax %').fill('8')
  await getField(page, 'Deposit').fill('50.00')
  await pressButton(page, 'Save')

  await expect(getHeading(page, 'Receipt #2')).toBeVisible()
  await expect(getRow(page, 'Subtotal')).toContainText('$350.00')
  await expect(getRow(page, 'Tax (8%)')).toContainText('$28.00')
  await expect(getRow(page, 'Total')).toContainText('$328.00')
})

test('half a cent of tax rounds up on screen and on paper', async ({ page, owner, signIn }) => {
  const event = await bookOrder(owner, [{ qty: 3, rentalPrice: '3.35' }], { taxPct: 10 })
  await signIn(page, owner, `/events/${event.id}/receipt`)
  await pressButton(page, 'Print')

  await expect(getRow(page, 'Tax (10%)')).toContainText('$1.01')
  await expect(getRow(page, 'Total')).toContainText('$11.06')
  await expect(getPrintFrame(page).locator('.totals')).toHaveText(/\$10\.05.*\$1\.01.*\$11\.06/s)
})

test('5 lost at 45.00 and 3 repairs at 15.00 with 8% tax bill 291.60', async ({
  page,
  owner,
  signIn,
}) => {
  const event = await createDamagedReturn(owner, { taxPct: 8, deposit: '200.00' })
  await signIn(page, owner, `/events/${event.id}`)
  await pressButton(page, /^Bill for damage and loss/)
  await pressButton(page, /^Gold chair, damaged/)
  await getField(page, 'Price each').fill('15')
  await pressButton(page, 'Update')
  await pressButton(page, 'Save')

  await expect(getHeading(page, 'Damage receipt #1')).toBeVisible()
  await expect(getRow(page, 'Total')).toContainText('$291.60')
})

test('Retry after a lost response takes one number', async ({ page, owner, signIn }) => {
  const event = await bookArchesAndVases(owner)
  await signIn(page, owner, `/events/${event.id}/receipt`)
  await dropNextResponse(page, '**/events/*/receipts')
  await getField(page, 'Deposit').fill('50')
  await pressButton(page, 'Save')
  await expect(getButton(page, 'Retry')).toBeVisible()
  await page.clock.fastForward(10_000)
  await expect(getText(page, 'This event already has receipt #1.')).toBeVisible()
  await pressButton(page, 'Retry')

  await expect(getHeading(page, 'Receipt #1')).toBeVisible()
  expect(await listReceipts(owner)).toHaveLength(1)
})

test('a colleague’s unseen change stops the save and updates the preview', async ({
  page,
  owner,
  signIn,
}) => {
  const event = await bookArchesAndVases(owner)
  const eventResponse = page.waitForResponse(`**/api/v1/events/${event.id}`)
  await signIn(page, owner, `/events/${event.id}/receipt`)
  await eventResponse
  await page.route('**/events/*/receipts', async (route) => {
    await owner.patch(`/events/${event.id}/reservations/${event.reservations[0].id}`, { qty: 1 })
    await route.continue()
  })
  await pressButton(page, 'Save')

  await expect(page.getByRole('alert')).toContainText('nothing was saved')
  await expect(getRow(page, 'Total')).toContainText('$200.00')
  expect(await listReceipts(owner)).toEqual([])
})

test('a printed quote loads its styles and photos under the security headers', async ({
  page,
  owner,
  signIn,
}) => {
  const event = await bookOrder(owner, [{ qty: 1, photoUrls: [await uploadPhoto(owner)] }])
  await signIn(page, owner, `/events/${event.id}/quote`)
  await pressButton(page, 'Print')

  const photo = getPrintFrame(page).locator('img.photo')
  await expect(photo).toHaveJSProperty('naturalWidth', 8)
  await expect(photo).toHaveCSS('object-fit', 'cover')
})

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' })

  test('a receipt keeps its local times when opened in Sydney', async ({
    page,
    browser,
    baseURL,
    owner,
    signIn,
  }) => {
    const event = await bookArchesAndVases(owner, { startAt: june(11, 2), endAt: june(11, 6) })
    await signIn(page, owner, `/events/${event.id}/receipt`)
    await pressButton(page, 'Save')
    await page.waitForURL('**/receipts/*')
    const sydneyPage = await browser.newPage({ baseURL, timezoneId: 'Australia/Sydney' })
    await signIn(sydneyPage, owner, page.url())

    await expect(getRow(sydneyPage, 'Starts')).toContainText('Thu 10 Jun 2027, 7:00 pm')
    await sydneyPage.close()
  })

  test('Insights counts a receipt in its local month', async ({ page, server, owner, signIn }) => {
    server.setTime(june(1, 3))
    await saveReceipt(owner, await bookArchesAndVases(owner))
    server.setTime(june(2))
    await signIn(page, owner, '/insights')
    await pressButton(page, 'Previous month')

    await expect(getRow(page, 'May 2027')).toContainText('1 receipt')
  })
})
