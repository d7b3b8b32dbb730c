import { fireEvent, screen } from '@testing-library/react-native'
import { setDayRange } from '../../src/store/dayRangeStore.js'
import { newOwner } from '../support/apiUser.js'
import { june } from '../support/dates.js'
import { createLocationPath } from '../support/locations.js'
import { pressAndroidBackButton, testOnAndroid } from './support/androidBackButton.js'
import { disconnectServer } from './support/catalog.js'
import { pressButton, renderApp, server } from './support/renderApp.js'

let owner

beforeEach(async () => {
  setDayRange(null)
  owner = await newOwner(server)
})

const findButton = (name) => screen.findByRole('button', { name })

async function checkInUnits(item, qty, counts) {
  const event = await owner.setStatus(await owner.book(item, qty), 'out')
  await owner.checkIn(event, counts)
  return { eventPath: `/events/${event.id}`, reservationId: event.reservations[0].id }
}

async function selectJuneRange(firstDayName, lastDayName) {
  await pressButton(/^Check a date/)
  fireEvent(await screen.findByLabelText('Several days'), 'valueChange', true)
  await pressButton('Show Jun 2027')
  await pressButton(firstDayName)
  await pressButton(lastDayName)
}

test('the category filter hides items of other categories', async () => {
  const category = await owner.post('/categories', { name: 'Arches' })
  await owner.addItem({ categoryId: category.id })
  await owner.addItem({ name: 'Vase' })
  await renderApp(owner, 'catalog')
  await pressButton('Category')
  await pressButton('Arches, 1 item', 'radio')
  await findButton('Category: Arches')
  expect(screen.getByText('Gold arch')).toBeOnTheScreen()
  expect(screen.queryByText('Vase')).toBeNull()
})

test('an aisle filter includes the items in its bins', async () => {
  const bin = await createLocationPath(owner, 'A1', 'S2', 'B3')
  await owner.addItem({ locationId: bin.id })
  await owner.addItem({ name: 'Vase' })
  await renderApp(owner, 'catalog')
  await pressButton('Aisle')
  await pressButton('A1, 1 item', 'radio')
  await findButton('Aisle: A1')
  expect(screen.getByText('Gold arch')).toBeOnTheScreen()
  expect(screen.queryByText('Vase')).toBeNull()
})

test('an item whose last unit was written off is labelled as retired', async () => {
  const item = await owner.addItem({ qtyOwned: 1 })
  const { eventPath, reservationId } = await checkInUnits(item, 1, { missingQty: 1 })
  await owner.post(`${eventPath}/write-offs`, { reservationId })
  await renderApp(owner, 'catalog')
  expect(await findButton(/^Gold arch, .*, Retired/)).toBeOnTheScreen()
})

test('a range selected last day first includes its last day', async () => {
  await owner.book(await owner.addItem({ qtyOwned: 10 }), 7)
  await renderApp(owner, 'catalog')
  await selectJuneRange('Thursday 10 June', 'Monday 7 June')
  expect(await findButton(/^Gold arch, .*, 3 available/)).toBeOnTheScreen()
})

test('consecutive events in one range are not reported as a shortage', async () => {
  const item = await owner.addItem({ qtyOwned: 10 })
  await owner.book(item, 7, { startAt: june(1), endAt: june(2) })
  await owner.book(item, 7, { startAt: june(5), endAt: june(6) })
  await renderApp(owner, 'catalog')
  await selectJuneRange('Tuesday 1 June', 'Sunday 6 June')
  expect(await findButton(/^Gold arch, .*, 0 available/)).toBeOnTheScreen()
})

test('a long press starts a selection with that item', async () => {
  await owner.addItem()
  await renderApp(owner, 'catalog')
  fireEvent(await findButton(/^Gold arch/), 'longPress')
  expect(await screen.findByRole('checkbox', { name: /^Gold arch/ })).toBeChecked()
})

testOnAndroid('the back button ends a selection', async () => {
  await owner.addItem()
  await renderApp(owner, 'catalog')
  await pressButton('Select')
  await pressAndroidBackButton()
  expect(await findButton(/^Gold arch/)).toBeOnTheScreen()
})

test('an offline move is queued and marked as pending', async () => {
  await createLocationPath(owner, 'A1')
  await owner.addItem()
  const services = await renderApp(owner, 'catalog')
  await pressButton('Select')
  await pressButton('Select all')
  disconnectServer(services)
  await pressButton('Move')
  await pressButton('A1', 'radio')
  expect(await findButton(/^Gold arch.* · A1, Not sent yet/)).toBeOnTheScreen()
})

test('the item calendar marks a day with its reserved quantity', async () => {
  const item = await owner.addItem({ qtyOwned: 10 })
  await owner.book(item, 7)
  await renderApp(owner, `items/${item.id}`)
  await pressButton('Next month')
  expect(await findButton('Friday 11 June, 7 reserved, 3 available')).toBeOnTheScreen()
})

test('"Next reservation" lists the events of that day', async () => {
  const item = await owner.addItem()
  await owner.book(item, 2)
  await renderApp(owner, `items/${item.id}`)
  await pressButton(/^Next reservation/)
  expect(await findButton(/^Wedding/)).toHaveTextContent(/× 2/)
})

test('the Item screen counts missing and in-repair units', async () => {
  const item = await owner.addItem({ qtyOwned: 10 })
  const { eventPath, reservationId } = await checkInUnits(item, 5, { missingQty: 2, damagedQty: 3 })
  await owner.post(`${eventPath}/repairs`, { reservationId, qty: 3 })
  await renderApp(owner, `items/${item.id}`)
  expect(await screen.findByText('2 missing · 3 in repair')).toBeOnTheScreen()
})

test('units whose turnaround would run into a later booking are not available', async () => {
  const drapes = await owner.addItem({ name: 'Drape', qtyOwned: 48, turnaroundHours: 48 })
  await owner.book(drapes, 40)
  await renderApp(owner, 'catalog')
  await selectJuneRange('Monday 7 June', 'Wednesday 9 June')
  expect(await findButton(/^Drape, .*, 8 available/)).toBeOnTheScreen()
})
