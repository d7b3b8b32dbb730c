import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openBusiness } from '../support/business.js'
import { june } from '../support/dates.js'

/** Friday holds 7 of 10 chairs until after Saturday's start, and Saturday asks for 5. */
async function conflict(t) {
  const { owner } = await openBusiness(t)
  const chairs = await owner.addItem({ name: 'Chair', qtyOwned: 10 })
  const stools = await owner.addItem({ name: 'Stool', qtyOwned: 2 })
  const friday = await owner.book(chairs, 7, { startAt: june(11, 12), endAt: june(11, 22) })
  const saturday = await owner.addEvent({ startAt: june(12, 12), endAt: june(12, 22) })
  const lines = [{ itemId: chairs.id, qty: 5 }]
  const reserveWith = async (...fixes) =>
    (await owner.send('post', `/events/${saturday.id}/reservations`, { lines, fixes })).body
  return { owner, itemId: chairs.id, stools, friday, reserveWith }
}

const orderOf = (event) => event.reservations.map((line) => [line.itemName, line.qty])

test('reducing books what is free, and reducing to nothing leaves a draft', async (t) => {
  const { itemId, reserveWith } = await conflict(t)
  const nothing = await reserveWith({ type: 'reduce', itemId, qty: 0 })
  assert.deepEqual([nothing.status, orderOf(nothing)], ['draft', []])
  assert.deepEqual(orderOf(await reserveWith({ type: 'reduce', itemId, qty: 3 })), [['Chair', 3]])
})

test('a substitute makes up the shortfall, and is itself checked', async (t) => {
  const { itemId, stools, reserveWith } = await conflict(t)
  const substitute = (qty) =>
    reserveWith({ type: 'substitute', itemId, substituteId: stools.id, qty })
  assert.equal((await substitute(3)).error.shortages[0].itemName, 'Stool')
  assert.deepEqual(orderOf(await substitute(2)).flat(), ['Chair', 3, 'Stool', 2])
})

test('a sub-hire covers the shortfall and leaves the quantity owned alone', async (t) => {
  const { owner, itemId, reserveWith } = await conflict(t)
  const event = await reserveWith({ type: 'subHire', itemId, qty: 2, supplier: 'Seats Ltd' })
  const [{ qty, subHiredQty, supplier, shortBy }] = event.reservations
  assert.deepEqual([qty, subHiredQty, supplier, shortBy], [5, 2, 'Seats Ltd', 0])
  assert.equal((await owner.get(`/items/${itemId}`)).qtyOwned, 10)
})

test('an earlier return is saved with the booking, or not at all', async (t) => {
  const { owner, friday, reserveWith } = await conflict(t)
  const returnAt = (returnDueAt) =>
    reserveWith({ type: 'returnEarly', eventId: friday.id, returnDueAt })
  const fridayDue = async () => (await owner.get(`/events/${friday.id}`)).returnDueAt

  assert.equal((await returnAt(june(12, 13))).error.code, 'short')
  assert.equal(await fridayDue(), june(12, 22))
  assert.deepEqual(orderOf(await returnAt(june(12, 12))), [['Chair', 5]])
  assert.equal(await fridayDue(), june(12, 12))
})

test('a fix that drops the last line leaves the status that was asked for', async (t) => {
  const { owner, itemId, friday } = await conflict(t)
  await owner.setStatus(friday, 'draft')
  const fixes = [{ type: 'reduce', itemId, qty: 0 }]
  const event = await owner.post(`/events/${friday.id}/status`, { status: 'cancelled', fixes })
  assert.equal(event.status, 'cancelled')
})

/** Reserves `qty` of 2 arches for a Saturday event, returning them before Sunday's event starts. */
async function reserveWithOwnEarlyReturn(testContext, qty) {
  const { owner } = await openBusiness(testContext)
  const arch = await owner.addItem({ qtyOwned: 2 })
  await owner.book(arch, 2, { startAt: june(13, 10), endAt: june(13, 22) })
  const { id: eventId } = await owner.addEvent({ startAt: june(12, 10), endAt: june(12, 22) })
  await owner.send('post', `/events/${eventId}/reservations`, {
    lines: [{ itemId: arch.id, qty }],
    fixes: [{ type: 'returnEarly', eventId, returnDueAt: june(13, 10) }],
  })
  return owner.get(`/events/${eventId}`)
}

test('returnEarly can name the event that is being booked', async (t) => {
  const event = await reserveWithOwnEarlyReturn(t, 2)
  assert.deepEqual([event.reservations[0].qty, event.returnDueAt], [2, june(13, 10)])
})

test('a refused booking rolls back its own early return', async (t) => {
  const event = await reserveWithOwnEarlyReturn(t, 3)
  assert.equal(event.returnDueAt, june(13, 22))
})

test('the history records the supplier of a new sub-hired line', async (t) => {
  const { owner, itemId, reserveWith } = await conflict(t)
  const event = await reserveWith({ type: 'subHire', itemId, qty: 2, supplier: 'Seats Ltd' })
  const { rows: entries } = await owner.get(`/events/${event.id}/history`)
  assert.equal(entries[0].changes.find((change) => change.field === 'supplier').to, 'Seats Ltd')
})
