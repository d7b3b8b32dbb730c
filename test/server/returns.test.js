import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { june } from '../support/dates.js'

test('two people count one return at once, and their counts add up', async (t) => {
  const { server, owner } = await openBusiness(t)
  const member = await newMember(server, owner)
  const chairs = await owner.addItem({ name: 'Chair', qtyOwned: 50 })
  const vases = await owner.addItem({ name: 'Vase', qtyOwned: 12 })
  const lines = [chairs, vases].map((item) => ({ itemId: item.id, qty: item.qtyOwned }))
  const event = await owner.setStatus(await owner.addEvent({ lines }), 'out')

  await owner.checkIn(event, { returnedQty: 30 })
  const counted = await member.checkIn(event, { returnedQty: 20 }, { returnedQty: 12 })
  assert.deepEqual(
    counted.reservations.map((line) => line.returnedQty),
    [50, 12],
  )
  assert.equal(counted.status, 'returned')
  assert.equal((await owner.checkIn(event, { returnedQty: -1 })).status, 'out')
})

test('missing units stay unavailable, and leave the quantity owned only when written off', async (t) => {
  const { owner } = await openBusiness(t)
  const chairs = await owner.addItem({ qtyOwned: 200 })
  const event = await owner.setStatus(await owner.book(chairs, 120), 'out')
  const counted = await owner.checkIn(event, { returnedQty: 112, damagedQty: 3, missingQty: 5 })
  const figures = async () => [
    await owner.available(chairs, june(40), june(41)),
    (await owner.get(`/items/${chairs.id}`)).qtyOwned,
  ]
  assert.equal(counted.status, 'returned')
  assert.deepEqual(await figures(), [195, 200])

  const writeOff = () =>
    owner.send('post', `/events/${event.id}/write-offs`, {
      reservationId: event.reservations[0].id,
    })
  assert.equal((await writeOff()).status, 200)
  assert.equal((await writeOff()).status, 409)
  assert.deepEqual(await figures(), [195, 195])
})

test('a turnaround runs from each batch’s own check-in', async (t) => {
  const { server, owner } = await openBusiness(t)
  const linen = await owner.addItem({ qtyOwned: 10, turnaroundHours: 48 })
  const event = await owner.setStatus(await owner.book(linen, 10), 'out')
  server.setTime(june(11))
  await owner.checkIn(event, { returnedQty: 4 })
  server.setTime(june(12))
  await owner.checkIn(event, { returnedQty: 6 })
  const freeFrom = (day) => owner.available(linen, june(day), june(20))
  assert.deepEqual([await freeFrom(12), await freeFrom(13), await freeFrom(14)], [0, 4, 10])
})

test('units that came back and were cleaned can go out again to the same event', async (t) => {
  const { server, owner } = await openBusiness(t, { now: june(10) })
  const linen = await owner.addItem({ qtyOwned: 5, turnaroundHours: 3 })
  const event = await owner.setStatus(await owner.book(linen, 5), 'out')
  await owner.checkIn(event, { returnedQty: 2 })
  assert.equal((await owner.tryToReserve(event, linen, 2)).status, 409)
  server.setTime(june(10, 13))
  assert.equal((await owner.tryToReserve(event, linen, 2)).body.reservations[0].shortBy, 0)
})

test('damaged units are free at once unless held for repair, even after closing', async (t) => {
  const { owner } = await openBusiness(t)
  const chairs = await owner.addItem({ qtyOwned: 10 })
  const event = await owner.setStatus(await owner.book(chairs, 10), 'out')
  await owner.checkIn(event, { returnedQty: 5, damagedQty: 4, missingQty: 1, repairQty: 3 })
  await owner.setStatus(event, 'closed')
  const free = () => owner.available(chairs, june(20), june(21))
  const settle = (route, fields) =>
    owner
      .post(`/events/${event.id}/${route}`, { reservationId: event.reservations[0].id, ...fields })
      .then(free)

  assert.equal(await free(), 6)
  assert.equal(await settle('repaired', { qty: 2 }), 8)
  assert.equal(await settle('found', { qty: 1 }), 9)
  assert.equal(await settle('write-offs', { from: 'repair' }), 9)
  assert.equal((await owner.get(`/items/${chairs.id}`)).qtyOwned, 9)
})

test('a count can be corrected and settled after its item was deleted', async (t) => {
  const { owner } = await openBusiness(t)
  const arch = await owner.addItem()
  const event = await owner.setStatus(await owner.book(arch, 2), 'out')
  await owner.checkIn(event, { returnedQty: 2 })
  await owner.delete(`/items/${arch.id}`)
  const [{ id, shortBy }] = (await owner.checkIn(event, { returnedQty: -1 })).reservations
  assert.equal(shortBy, 0)
  await owner.checkIn(event, { missingQty: 1 })
  const settled = await owner.post(`/events/${event.id}/write-offs`, { reservationId: id })
  assert.equal(settled.reservations[0].writtenOffQty, 1)
})
