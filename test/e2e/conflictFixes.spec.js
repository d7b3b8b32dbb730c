import { june } from '../support/dates.js'
import { fetchQuantities, getLineRow, reserveItem } from './bookingSteps.js'
import { expect, getButton, getField, getSheet, pressButton, test } from './fixtures.js'

/** Returns an empty event on whose dates 80 of 200 gold chairs are free. */
async function createEventWith80FreeChairs(owner) {
  const chairs = await owner.addItem({ name: 'Gold chair', qtyOwned: 200 })
  const gala = await owner.book(chairs, 120, {
    name: 'Gala',
    startAt: june(11, 18),
    endAt: june(11, 23),
  })
  const event = await owner.addEvent({ startAt: june(12, 14), endAt: june(12, 23) })
  return { chairs, gala, event }
}

test('a substitute resolves a conflict in 1 tap', async ({ page, owner, signIn }) => {
  const { event } = await createEventWith80FreeChairs(owner)
  await owner.addItem({ name: 'Silver chair', qtyOwned: 50 })
  await signIn(page, owner, `/events/${event.id}`)
  await reserveItem(page, 'Gold chair', 100)

  await pressButton(page, /^Use 20 × Silver chair/)

  await expect(getSheet(page)).toBeHidden()
  expect(await fetchQuantities(owner, event)).toEqual({ 'Gold chair': 80, 'Silver chair': 20 })
})

test('reducing books the available quantity', async ({ page, owner, signIn }) => {
  const { event } = await createEventWith80FreeChairs(owner)
  await signIn(page, owner, `/events/${event.id}`)
  await reserveItem(page, 'Gold chair', 100)
  await pressButton(page, 'Reduce to 80')
  await expect(getLineRow(page, 'Gold chair', 80)).toBeVisible()
})

test('an early return moves the competing event’s due time to this event’s start', async ({
  page,
  owner,
  signIn,
}) => {
  const { event, gala } = await createEventWith80FreeChairs(owner)
  await signIn(page, owner, `/events/${event.id}`)
  await reserveItem(page, 'Gold chair', 100)
  await pressButton(page, /^Collect early from Gala/)

  await expect(getLineRow(page, 'Gold chair', 100)).toBeVisible()
  expect((await owner.get(`/events/${gala.id}`)).returnDueAt).toBe(june(12, 14))
})

test('an event that is due back after the next one starts can return earlier', async ({
  page,
  owner,
  signIn,
}) => {
  await createEventWith80FreeChairs(owner)
  const event = await owner.addEvent({ startAt: june(10, 14), endAt: june(10, 23) })
  await signIn(page, owner, `/events/${event.id}`)
  await reserveItem(page, 'Gold chair', 100)
  await pressButton(page, /^Bring it back by/)

  await expect(getLineRow(page, 'Gold chair', 100)).toBeVisible()
  expect((await owner.get(`/events/${event.id}`)).returnDueAt).toBe(june(11, 18))
})

test('the Owner enables stock reuse from the Conflict sheet', async ({ page, owner, signIn }) => {
  const vases = await owner.addItem({ name: 'Vase', qtyOwned: 10 })
  await owner.book(vases, 7, { startAt: june(1), endAt: june(2) })
  await owner.book(vases, 7, { startAt: june(5), endAt: june(6) })
  const event = await owner.addEvent({ startAt: june(1), endAt: june(6) })
  await signIn(page, owner, `/events/${event.id}`)
  await reserveItem(page, 'Vase', 3)
  await pressButton(page, 'Turn on')

  await expect(getLineRow(page, 'Vase', 3)).toBeVisible()
  expect((await owner.get('/workspace')).reuseStock).toBe(true)
})

test('a refused date change offers the nearest same weekday that fits', async ({
  page,
  owner,
  signIn,
}) => {
  const { chairs } = await createEventWith80FreeChairs(owner)
  const event = await owner.book(chairs, 100, { startAt: june(2), endAt: june(3) })
  await signIn(page, owner, `/events/${event.id}`)
  await pressButton(page, 'Edit event')
  await getField(page, 'Starts').fill('2027-06-11T10:00')
  await pressButton(page, 'Save')
  await pressButton(page, 'Move to Fri 18 Jun')

  await expect(getButton(page, 'Edit event')).toBeVisible()
  expect(await owner.get(`/events/${event.id}`)).toMatchObject({
    startAt: june(18),
    endAt: june(19),
    returnDueAt: june(20),
  })
})

test('a saved short line is fixed from the banner', async ({ page, owner, signIn }) => {
  const { chairs, gala } = await createEventWith80FreeChairs(owner)
  await owner.patch(`/items/${chairs.id}`, { qtyOwned: 112 })
  await signIn(page, owner, `/events/${gala.id}`)
  await pressButton(page, 'Fix')
  await pressButton(page, 'Sub-hire 8')

  await expect(getLineRow(page, 'Gold chair', 120)).toContainText('8 sub-hired')
  await expect(page.getByRole('alert')).toBeHidden()
})
