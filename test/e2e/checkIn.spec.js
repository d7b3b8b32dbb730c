import { newMember } from '../support/apiUser.js'
import { june } from '../support/dates.js'
import { plainPicture } from '../support/uploads.js'
import { fetchEvent, fetchLine, getEventTimes, markGalaOut } from '../support/warehouse.js'
import {
  dropNextResponse,
  expect,
  getButton,
  getField,
  getSheet,
  getText,
  pressButton,
  test,
} from './fixtures.js'
import { startTapCounter } from './tapCounter.js'

const getCheckInPath = (event) => `/events/${event.id}/check-in`

async function saveCheckIn(page) {
  await pressButton(page, 'Save')
  await expect(getButton(page, 'Put away')).toBeVisible()
}

async function attachDamagePhoto(page) {
  await pressButton(page, 'Add photo')
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose from gallery')
  const buffer = await plainPicture(64, 48).jpeg().toBuffer()
  await (await fileChooser).setFiles({ name: 'damage.jpg', mimeType: 'image/jpeg', buffer })
  await expect(getButton(page, 'Change photo')).toBeVisible()
}

test('acceptance check 9: 3 returned and 1 damaged return the event and free its stock', async ({
  page,
  owner,
  signIn,
}) => {
  const item = await owner.addItem({ name: 'Lantern', qtyOwned: 4 })
  const event = await owner.setStatus(await owner.book(item, 4), 'out')
  expect(await owner.available(item, june(10), june(11))).toBe(0)
  await signIn(page, owner, `/events/${event.id}`)

  await pressButton(page, 'Check in returns')
  await getField(page, 'Returned, Lantern').fill('3')
  await pressButton(page, 'Increase Damaged, Lantern')
  await pressButton(page, 'Save')

  await expect(getText(page, 'Event returned')).toBeVisible()
  expect((await fetchEvent(owner, event)).status).toBe('returned')
  expect(await owner.available(item, june(10), june(11))).toBe(4)
})

test('a clean return takes 3 taps from Home', async ({ page, owner, signIn }) => {
  await markGalaOut(owner)
  await signIn(page, owner)
  const getTapCount = await startTapCounter(page)

  await pressButton(page, 'Check in Gala')
  await pressButton(page, 'All back')
  await pressButton(page, 'Save')

  await expect(getText(page, 'Event returned')).toBeVisible()
  expect(await getTapCount()).toBe(3)
})

test('5 missing and 3 held for repair leave next Saturday 8 short', async ({
  page,
  owner,
  signIn,
}) => {
  const { event, chair } = await markGalaOut(owner)
  await owner.book(chair, 200, { name: 'Wedding', ...getEventTimes(4) })
  await signIn(page, owner, getCheckInPath(event))

  await pressButton(page, 'All back')
  await getField(page, 'Missing, Chair').fill('5')
  await getField(page, 'Damaged, Chair').fill('3')
  await page.getByRole('checkbox', { name: 'Hold for repair, Chair' }).click()
  await pressButton(page, 'Save')

  await expect(getText(getSheet(page), 'Chair: 8 short')).toBeVisible()
  await expect(getButton(getSheet(page), 'Fix Wedding')).toBeVisible()
})

test('a tally refused offline stays unsubmitted through a reload', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  const { event, chair } = await markGalaOut(owner)
  await signIn(page, owner, getCheckInPath(event))
  await expect(getButton(page, 'All back')).toBeVisible()
  await context.setOffline(true)

  await getField(page, 'Returned, Chair').fill('30')
  await pressButton(page, 'Save')
  await expect(getText(page, 'Connect to book so availability stays accurate')).toBeVisible()
  await context.setOffline(false)
  await page.reload()

  await expect(getField(page, 'Returned, Chair')).toHaveValue('30')
  await expect(getText(page, 'Not submitted')).toBeVisible()
  expect((await fetchLine(owner, event, chair)).returnedQty).toBe(0)
})

test('a tally whose response was lost is cleared after a reload', async ({
  page,
  owner,
  signIn,
}) => {
  const { event } = await markGalaOut(owner)
  await signIn(page, owner, getCheckInPath(event))
  await dropNextResponse(page, '**/check-ins')

  await getField(page, 'Returned, Chair').fill('30')
  const failedRequest = page.waitForEvent('requestfailed')
  await pressButton(page, 'Save')
  await failedRequest
  await page.reload()

  await expect(getText(page, 'Saved: 30 returned')).toBeVisible()
  await expect(getField(page, 'Returned, Chair')).toHaveValue('0')
})

test('a tally that another tab saved is cleared when this tab regains the focus', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  const { event } = await markGalaOut(owner)
  await signIn(page, owner, getCheckInPath(event))
  await getField(page, 'Returned, Chair').fill('30')
  const otherTab = await context.newPage()
  await otherTab.goto(getCheckInPath(event))
  await saveCheckIn(otherTab)

  // Playwright keeps every page focused, so bringToFront() emits no event.
  await page.evaluate(() => window.dispatchEvent(new Event('focus')))

  await expect(getText(page, 'Saved: 30 returned')).toBeVisible()
  await expect(getField(page, 'Returned, Chair')).toHaveValue('0')
})

test('the counts of two devices are summed', async ({
  page,
  secondPage,
  server,
  owner,
  signIn,
}) => {
  const { event } = await markGalaOut(owner)
  await signIn(page, owner, getCheckInPath(event))
  await signIn(secondPage, await newMember(server, owner), getCheckInPath(event))

  await getField(page, 'Returned, Chair').fill('30')
  await getField(secondPage, 'Returned, Chair').fill('20')
  await saveCheckIn(page)
  await saveCheckIn(secondPage)

  await expect(getText(secondPage, 'Saved: 50 returned')).toBeVisible()
})

test('a damage note and photo are saved with the check-in', async ({ page, owner, signIn }) => {
  const { event, chair } = await markGalaOut(owner)
  await signIn(page, owner, getCheckInPath(event))

  await pressButton(page, 'Increase Damaged, Chair')
  await pressButton(page, /^Note and photo/)
  await getField(page, 'What is damaged?').fill('Split seat')
  await attachDamagePhoto(page)
  await pressButton(page, 'Done')
  await saveCheckIn(page)

  expect((await fetchLine(owner, event, chair)).damageReports).toMatchObject([
    { note: 'Split seat', photoUrl: expect.stringMatching(/^\/photos\//) },
  ])
})
