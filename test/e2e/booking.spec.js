import { newMember } from '../support/apiUser.js'
import { june } from '../support/dates.js'
import {
  createEvent,
  fetchQuantities,
  getLineRow,
  reserveItem,
  selectItem,
} from './bookingSteps.js'
import { expect, getButton, getField, getSheet, getText, pressButton, test } from './fixtures.js'

const POLL_INTERVAL_MS = 10_000

async function bookBothArches(owner) {
  const arch = await owner.addItem({ name: 'Gold arch', qtyOwned: 2 })
  await owner.book(arch, 2, { name: 'Event A', startAt: june(10), endAt: june(12) })
}

test('acceptance check 4: an overlapping reservation opens the Conflict sheet and saves nothing', async ({
  page,
  owner,
  signIn,
}) => {
  await bookBothArches(owner)
  await signIn(page, owner)
  await createEvent(page, 'Event B', { Starts: '2027-06-11T10:00', Ends: '2027-06-13T10:00' })
  await reserveItem(page, 'Gold arch', 1)

  await expect(getText(getSheet(page), 'Event A')).toBeVisible()
  await expect(getText(getSheet(page), 'holds 2')).toBeVisible()
  const { rows: events } = await owner.get('/events')
  expect(events.find((event) => event.name === 'Event B').reservations).toEqual([])
})

test('acceptance check 5: a reservation on a free date saves', async ({ page, owner, signIn }) => {
  await bookBothArches(owner)
  await signIn(page, owner)
  await createEvent(page, 'Event C', { Starts: '2027-06-20T10:00' })
  await reserveItem(page, 'Gold arch', 1)

  await expect(getLineRow(page, 'Gold arch', 1)).toBeVisible()
  await expect(getText(page, 'Booked')).toBeVisible()
})

test('acceptance check 11: of two members reserving the last unit, exactly one succeeds', async ({
  page,
  secondPage,
  server,
  owner,
  signIn,
}) => {
  const member = await newMember(server, owner)
  await owner.addItem({ name: 'Gold arch', qtyOwned: 1 })
  const events = [await owner.addEvent({ name: 'Gala' }), await owner.addEvent({ name: 'Wedding' })]
  const pages = [page, secondPage]
  await signIn(page, owner, `/events/${events[0].id}`)
  await signIn(secondPage, member, `/events/${events[1].id}`)
  for (const devicePage of pages) await selectItem(devicePage, 'Gold arch', 1)

  const responses = pages.map((devicePage) => devicePage.waitForResponse(/\/reservations$/))
  await Promise.all(pages.map((devicePage) => pressButton(devicePage, 'Reserve 1 item')))
  const statuses = (await Promise.all(responses)).map((response) => response.status())

  expect([...statuses].sort()).toEqual([200, 409])
  const acceptedIndex = statuses.indexOf(200)
  const rejectedPage = pages[statuses.indexOf(409)]
  await expect(getLineRow(pages[acceptedIndex], 'Gold arch', 1)).toBeVisible()
  await expect(getText(getSheet(rejectedPage), events[acceptedIndex].name)).toBeVisible()
})

test('the item picker shows what is free for the event', async ({ page, owner, signIn }) => {
  const chairs = await owner.addItem({ name: 'Chair', qtyOwned: 200 })
  await owner.book(chairs, 120)
  const event = await owner.book(chairs, 30)
  await signIn(page, owner, `/events/${event.id}`)
  await pressButton(page, 'Add items')
  await expect(getText(getSheet(page), '50 free')).toBeVisible()
})

test('a banner appears when a poll finds that a line has become short', async ({
  page,
  owner,
  signIn,
}) => {
  const arch = await owner.addItem({ name: 'Gold arch', qtyOwned: 2 })
  const event = await owner.book(arch, 2)
  await signIn(page, owner, `/events/${event.id}`)
  await expect(getLineRow(page, 'Gold arch', 2)).toBeVisible()

  await owner.patch(`/items/${arch.id}`, { qtyOwned: 1 })
  await page.clock.fastForward(POLL_INTERVAL_MS)
  await expect(page.getByRole('alert')).toContainText('Gold arch: 1 short')
})

test('a quantity is changed in 3 taps from Home', async ({ page, server, owner, signIn }) => {
  const event = await owner.book(await owner.addItem({ name: 'Chair', qtyOwned: 200 }), 120)
  server.setTime(june(8))
  await signIn(page, owner)

  await pressButton(page, /^Wedding/)
  await getLineRow(page, 'Chair', 120).click()
  await expect(getField(page, 'Quantity')).toBeFocused()
  await getField(page, 'Quantity').fill('135')
  await pressButton(page, 'Save')

  await expect(getLineRow(page, 'Chair', 135)).toBeVisible()
  expect(await fetchQuantities(owner, event)).toEqual({ Chair: 135 })
})

test('a booking that depends on overdue units saves with a warning naming the event', async ({
  page,
  server,
  owner,
  signIn,
}) => {
  const chairs = await owner.addItem({ name: 'Chair', qtyOwned: 200 })
  await owner.setStatus(await owner.book(chairs, 120, { name: 'Late gala' }), 'out')
  const event = await owner.addEvent({ startAt: june(28), endAt: june(29) })
  server.setTime(june(13))
  await signIn(page, owner, `/events/${event.id}`)
  await reserveItem(page, 'Chair', 150)
  await expect(getText(page, 'Some of its decor is still out with Late gala.')).toBeVisible()
})

test('cancelling the Conflict sheet keeps the selection in the item picker', async ({
  page,
  owner,
  signIn,
}) => {
  await bookBothArches(owner)
  const event = await owner.addEvent()
  await signIn(page, owner, `/events/${event.id}`)
  await reserveItem(page, 'Gold arch', 2)
  await pressButton(page, 'Cancel')
  await expect(getField(page, 'Gold arch quantity')).toHaveValue('2')
  await expect(getButton(page, 'Reserve 1 item')).toBeVisible()
})

test('the item picker drops a selected item that a teammate deletes', async ({
  page,
  owner,
  signIn,
}) => {
  const arch = await owner.addItem({ name: 'Gold arch' })
  const event = await owner.addEvent()
  await signIn(page, owner, `/events/${event.id}`)
  await selectItem(page, 'Gold arch', 1)

  await owner.delete(`/items/${arch.id}`)
  await page.clock.fastForward(POLL_INTERVAL_MS)
  await expect(getButton(page, 'Reserve')).toBeDisabled()
})
