import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newOwner } from '../support/apiUser.js'
import { createDamagedReturn } from '../support/billing.js'
import { openBusiness } from '../support/business.js'
import { june } from '../support/dates.js'

const TWO_YEARS_AGO = { startAt: '2025-06-10T10:00:00Z', endAt: '2025-06-11T10:00:00Z' }

const getReport = (user) => user.get('/insights/stock')

/** Creates 10 chairs that have been in the catalog since 2025. */
async function createChairs(t) {
  const { server, owner } = await openBusiness(t)
  const chairs = await owner.addItem({ name: 'Chair', qtyOwned: 10, replacementCost: '45.00' })
  server.services.db.run("UPDATE items SET createdAt = '2025-01-01T00:00:00.000Z'")
  return { server, owner, chairs }
}

test('overlapping events that take every unit count as fully booked once', async (t) => {
  const { owner, chairs } = await createChairs(t)
  await owner.book(chairs, 6)
  await owner.book(chairs, 4)
  const [row] = (await getReport(owner)).buyNext
  assert.deepEqual([row.name, row.fullyBookedCount], ['Chair', 1])
})

test('consecutive events do not add up to fully booked', async (t) => {
  const { owner, chairs } = await createChairs(t)
  await owner.book(chairs, 4, { startAt: june(12), endAt: june(13) })
  await owner.book(chairs, 6, { returnDueAt: june(12) })
  assert.deepEqual((await getReport(owner)).buyNext, [])
})

test('units in turnaround count towards fully booked', async (t) => {
  const { owner, chairs } = await createChairs(t)
  await owner.patch(`/items/${chairs.id}`, { turnaroundHours: 1 })
  await owner.book(chairs, 4, { startAt: june(12), endAt: june(13) })
  await owner.book(chairs, 6, { returnDueAt: june(12) })
  assert.equal((await getReport(owner)).buyNext[0].fullyBookedCount, 1)
})

test('sub-hires are counted with the largest quantity', async (t) => {
  const { owner, chairs } = await createChairs(t)
  await owner.addEvent({ lines: [{ itemId: chairs.id, qty: 15, subHiredQty: 5 }] })
  await owner.addEvent({ lines: [{ itemId: chairs.id, qty: 3, subHiredQty: 3 }] })
  const [row] = (await getReport(owner)).buyNext
  assert.deepEqual([row.subHireCount, row.maxSubHiredQty], [2, 5])
})

for (const status of ['cancelled', 'draft']) {
  test(`a ${status} event is not demand`, async (t) => {
    const { owner, chairs } = await createChairs(t)
    await owner.setStatus(await owner.book(chairs, 10), status)
    assert.deepEqual((await getReport(owner)).buyNext, [])
  })
}

test('an item last booked over a year ago is idle', async (t) => {
  const { owner, chairs } = await createChairs(t)
  await owner.book(chairs, 1, TWO_YEARS_AGO)
  assert.deepEqual((await getReport(owner)).idleStock.rows, [
    { itemId: chairs.id, name: 'Chair', qty: 10, value: '450.00' },
  ])
})

test('an item with a future booking is not idle', async (t) => {
  const { owner, chairs } = await createChairs(t)
  await owner.book(chairs, 1)
  assert.equal((await getReport(owner)).idleStock.itemCount, 0)
})

test('an item created within the year is not idle', async (t) => {
  const { owner } = await openBusiness(t)
  await owner.addItem()
  assert.equal((await getReport(owner)).idleStock.itemCount, 0)
})

test('losses value missing, written-off and scrapped units once each', async (t) => {
  const { owner } = await openBusiness(t)
  const event = await createDamagedReturn(owner)
  const reservationId = event.reservations[0].id
  await owner.post(`/events/${event.id}/write-offs`, { reservationId, qty: 2 })
  await owner.post(`/events/${event.id}/repairs`, { reservationId, qty: 1 })
  await owner.post(`/events/${event.id}/write-offs`, { reservationId, from: 'repair' })
  const { losses } = await getReport(owner)
  assert.deepEqual([losses.unitCount, losses.value], [6, '270.00'])
})

test('units that are found are no longer a loss', async (t) => {
  const { owner } = await openBusiness(t)
  const event = await createDamagedReturn(owner)
  await owner.post(`/events/${event.id}/found`, { reservationId: event.reservations[0].id, qty: 5 })
  assert.equal((await getReport(owner)).losses.unitCount, 0)
})

test('another workspace’s stock is excluded', async (t) => {
  const { server } = await createChairs(t)
  assert.equal((await getReport(await newOwner(server))).idleStock.itemCount, 0)
})
