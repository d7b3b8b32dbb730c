import { createDamagedReturn } from '../support/billing.js'
import { june } from '../support/dates.js'
import {
  createEvent,
  fillFields,
  getEventTitle,
  getLineRow,
  selectMenuAction,
} from './bookingSteps.js'
import {
  dropNextResponse,
  expect,
  getButton,
  getField,
  getSheet,
  getText,
  openTab,
  pressButton,
  test,
} from './fixtures.js'

test('the return is due 24 hours after the end by default', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/event-editor')
  await fillFields(page, { Starts: '2027-06-10T15:00', Ends: '2027-06-12T22:00' })
  await expect(getField(page, 'Return due')).toHaveValue('2027-06-13T22:00')
})

test('an end before the start shows an error on the field', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/event-editor')
  await fillFields(page, { Starts: '2027-06-10T15:00', Ends: '2027-06-10T14:00' })
  await expect(getText(page, 'The end must be later than the start.')).toBeVisible()
})

test('a failed save keeps the form, and Retry saves it', async ({ page, owner, signIn }) => {
  await signIn(page, owner, '/event-editor')
  await page.route(/\/api\/v1\/events$/, (route) => route.abort(), { times: 1 })
  await fillFields(page, { 'Event name': 'Gala', 'Client name': 'Ada Obi' })
  await pressButton(page, 'Save')
  await pressButton(page, 'Retry')
  await expect(getEventTitle(page, 'Gala')).toBeVisible()
})

test('the browser’s Back button asks before discarding a changed form', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(page, owner)
  await pressButton(page, 'New event')
  await getField(page, 'Event name').fill('Gala')
  await page.goBack()
  await pressButton(page, 'Keep editing')
  await expect(getField(page, 'Event name')).toHaveValue('Gala')
  await expect(page).toHaveURL(/event-editor/)
})

test('an edit does not revert a field that a teammate changed meanwhile', async ({
  page,
  owner,
  signIn,
}) => {
  const event = await owner.addEvent()
  await signIn(page, owner, `/events/${event.id}`)
  await pressButton(page, 'Edit event')
  await getField(page, 'Notes').fill('Use the side door')
  await owner.patch(`/events/${event.id}`, { venue: 'Town hall' })
  await pressButton(page, 'Save')

  await expect(getButton(page, 'Edit event')).toBeVisible()
  expect(await owner.get(`/events/${event.id}`)).toMatchObject({
    notes: 'Use the side door',
    venue: 'Town hall',
  })
})

test('selecting a past client fills in their contact', async ({ page, owner, signIn }) => {
  await owner.addEvent({ clientName: 'Ada Obi', clientContact: '555-0100' })
  await signIn(page, owner, '/event-editor')
  await getField(page, 'Client name').fill('ob')
  await pressButton(page, 'Use Ada Obi')
  await expect(getField(page, 'Client contact')).toHaveValue('555-0100')
})

test('a duplicate has the same lines on the next same weekday', async ({ page, owner, signIn }) => {
  const event = await owner.book(await owner.addItem({ name: 'Gold arch' }), 2)
  await signIn(page, owner, `/events/${event.id}`)
  await selectMenuAction(page, 'Duplicate event')
  await pressButton(page, 'Save')

  await expect(getText(page, /^Thu 17 Jun/)).toBeVisible()
  await expect(getLineRow(page, 'Gold arch', 2)).toBeVisible()
})

test('restoring a cancelled event whose decor was rebooked opens the Conflict sheet', async ({
  page,
  owner,
  signIn,
}) => {
  const arch = await owner.addItem()
  const event = await owner.book(arch, 2)
  await signIn(page, owner, `/events/${event.id}`)
  await selectMenuAction(page, 'Cancel event')
  await pressButton(getSheet(page), 'Cancel event')
  await expect(getButton(page, 'Restore as booked')).toBeVisible()

  await owner.book(arch, 2, { name: 'Gala' })
  await pressButton(page, 'Restore as booked')
  await expect(getText(getSheet(page), 'Gala')).toBeVisible()
})

test('selecting a calendar day lists only that day’s events', async ({ page, owner, signIn }) => {
  await owner.addEvent({ name: 'Wedding', startAt: june(10), endAt: june(11) })
  await owner.addEvent({ name: 'Gala', startAt: june(20), endAt: june(21) })
  await signIn(page, owner, '/events')
  await pressButton(page, 'Next month')
  await pressButton(page, 'Sunday 20 June, 1 tentative event')

  await expect(getButton(page, /^Gala/)).toBeVisible()
  await expect(getButton(page, /^Wedding/)).toBeHidden()
})

test('an event is found by its venue', async ({ page, owner, signIn }) => {
  await owner.addEvent({ name: 'Wedding', venue: 'Town hall' })
  await owner.addEvent({ name: 'Gala', venue: 'Château Rouge' })
  await signIn(page, owner, '/events')
  await getField(page, 'Search events').fill('chateau')

  await expect(getButton(page, /^Wedding/)).toBeHidden()
  await expect(getButton(page, /^Gala/)).toBeVisible()
})

test('the history names who changed a quantity', async ({ page, owner, signIn }) => {
  const event = await owner.book(await owner.addItem({ name: 'Gold arch' }), 2)
  await owner.patch(`/events/${event.id}/reservations/${event.reservations[0].id}`, { qty: 1 })
  await signIn(page, owner, `/events/${event.id}`)
  await selectMenuAction(page, 'History')
  await expect(getText(page, 'Gold arch, quantity: 2 → 1').locator('..')).toContainText(owner.email)
})

test('Home lists a booked event that has started without being marked out', async ({
  page,
  server,
  owner,
  signIn,
}) => {
  await owner.book(await owner.addItem(), 1, { name: 'Gala' })
  server.setTime(june(10, 12))
  await signIn(page, owner)
  await expect(getText(page, 'Gala isn’t marked out')).toBeVisible()
})

test.describe('in Los Angeles at 17:30 on 10 June', () => {
  test.use({ timezoneId: 'America/Los_Angeles' })

  test.beforeEach(async ({ page, server, owner, signIn }) => {
    server.setTime('2027-06-11T00:30:00Z')
    await signIn(page, owner)
    await createEvent(page, 'Dinner', { Starts: '2027-06-10T19:00' })
  })

  test('an event at 19:00 is stored as 02:00 UTC on 11 June', async ({ owner }) => {
    const { rows: events } = await owner.get('/events')
    expect(events[0].startAt).toBe('2027-06-11T02:00:00.000Z')
  })

  test('an event at 19:00 is listed under Today', async ({ page }) => {
    await pressButton(page, 'Back')
    await openTab(page, 'Home')
    await expect(getButton(page, /^Dinner.*Today, 7:00/)).toBeVisible()
    await expect(getText(page, 'No events today.')).toBeHidden()
  })
})

for (const [buttonName, eventCount] of [
  ['Keep one', 1],
  ['Save again', 2],
]) {
  test(`"${buttonName}" leaves ${eventCount} of an event that is entered again after a lost response`, async ({
    page,
    owner,
    signIn,
  }) => {
    async function submitNewEvent() {
      await pressButton(page, 'New event')
      await fillFields(page, { 'Event name': 'Gala', 'Client name': 'Ada Obi' })
      await pressButton(page, 'Save')
    }
    await owner.addEvent()
    await signIn(page, owner)
    await dropNextResponse(page, '**/api/v1/events')
    await submitNewEvent()
    await expect(getButton(page, 'Retry')).toBeVisible()
    await pressButton(page, 'Back')
    await pressButton(page, 'Discard')
    await expect(getText(page, 'Gala')).toBeVisible()

    await submitNewEvent()
    await pressButton(page, buttonName)

    await expect(getEventTitle(page, 'Gala')).toBeVisible()
    const { rows } = await owner.get('/events')
    expect(rows.filter(({ name }) => name === 'Gala')).toHaveLength(eventCount)
  })
}

test('an event can be marked out again after a lost response and an undo', async ({
  page,
  owner,
  signIn,
}) => {
  const event = await owner.book(await owner.addItem(), 1)
  await signIn(page, owner, `/events/${event.id}`)
  await dropNextResponse(page, '**/status')
  await pressButton(page, 'Mark out')
  await expect(getButton(page, 'Check in returns')).toBeVisible()

  await selectMenuAction(page, 'Undo mark out')
  await pressButton(page, 'Mark out')

  await expect(getButton(page, 'Check in returns')).toBeVisible()
})

test('Close event names the unbilled amount and the missing units', async ({
  page,
  owner,
  signIn,
}) => {
  const event = await createDamagedReturn(owner)
  await signIn(page, owner, `/events/${event.id}`)
  await selectMenuAction(page, 'Close event')
  await expect(getSheet(page)).toContainText('no receipt for its $960.00')
  await expect(getSheet(page)).toContainText('5 missing units')
  expect((await owner.get(`/events/${event.id}`)).status).toBe('returned')
})

test('confirming Close event closes it', async ({ page, owner, signIn }) => {
  const event = await createDamagedReturn(owner)
  await signIn(page, owner, `/events/${event.id}`)
  await selectMenuAction(page, 'Close event')
  await expect(getButton(page, 'Keep it open')).toBeVisible()
  await pressButton(page, 'Close event')
  await expect.poll(async () => (await owner.get(`/events/${event.id}`)).status).toBe('closed')
})
