import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { june } from '../support/dates.js'

test('a duplicate keeps the order and its prices, but no counts, sub-hire or deposit', async (t) => {
  const { owner } = await openBusiness(t)
  const arch = await owner.addItem({ qtyOwned: 3 })
  const lines = [{ itemId: arch.id, qty: 3, subHiredQty: 1 }]
  const original = await owner.addEvent({ lines, deposit: '50.00', discount: '10.00' })
  await owner.checkIn(await owner.setStatus(original, 'out'), { returnedQty: 3 })
  await owner.patch(`/items/${arch.id}`, { rentalPrice: '999.00' })

  const duplicate = () =>
    owner.send('post', `/events/${original.id}/duplicate`, { startAt: june(20) })
  const { status, endAt, deposit, discount, reservations } = (await duplicate()).body
  assert.deepEqual([status, endAt, deposit, discount], ['booked', june(21), '0.00', '10.00'])
  const [{ qty, unitPrice, subHiredQty, returnedQty }] = reservations
  assert.deepEqual([qty, unitPrice, subHiredQty, returnedQty], [3, '150.00', 0, 0])

  assert.equal((await duplicate()).body.error.code, 'short')
  assert.equal((await owner.get('/events')).rows.length, 2)
})

test('cancelling releases the stock, and restoring has to win it back', async (t) => {
  const { owner } = await openBusiness(t)
  const arch = await owner.addItem()
  const first = await owner.setStatus(await owner.book(arch, 2), 'cancelled')
  const second = await owner.book(arch, 1)
  await assert.rejects(owner.setStatus(first, 'draft'), /"short"/)
  await owner.setStatus(second, 'cancelled')
  await owner.setStatus(first, 'draft')
  assert.equal(await owner.available(arch, june(10), june(11)), 0)
})

test('marking out early is never refused, and shows whom it leaves short', async (t) => {
  const { owner } = await openBusiness(t)
  const arch = await owner.addItem()
  const sooner = await owner.book(arch, 2, { startAt: june(1), endAt: june(2) })
  await owner.setStatus(await owner.book(arch, 1), 'out')
  assert.equal((await owner.get(`/events/${sooner.id}`)).reservations[0].shortBy, 1)
})

test('a deploy with any short line writes nothing and lists every short line', async (t) => {
  const { owner } = await openBusiness(t)
  const lines = []
  for (const [name, qtyOwned] of Object.entries({ Arch: 1, Drape: 9, Urn: 2 })) {
    lines.push({ itemId: (await owner.addItem({ name, qtyOwned })).id, qty: 3 })
  }
  const backdrop = await owner.post('/backdrops', { name: 'Stage', type: 'stage', lines })
  const event = await owner.addEvent()
  const { body } = await owner.send('post', `/events/${event.id}/deploy`, {
    backdropId: backdrop.id,
  })
  assert.deepEqual(
    body.error.shortages.map((line) => `${line.itemName} ${line.available}/${line.requested}`),
    ['Arch 1/3', 'Urn 2/3'],
  )
  assert.deepEqual(await owner.get(`/events/${event.id}`), event)
})

test('the history says who changed what, newest first, and omits what was refused', async (t) => {
  const { server, owner } = await openBusiness(t)
  const member = await newMember(server, owner)
  const arch = await owner.addItem()
  const event = await owner.addEvent()
  server.setTime(june(1))
  await member.tryToReserve(event, arch, 3)
  await member.tryToReserve(event, arch, 2)
  await member.patch(`/events/${event.id}`, { name: event.name })

  const [latest, first, ...rest] = (await owner.get(`/events/${event.id}/history`)).rows
  assert.deepEqual([latest.email, latest.at], [member.email, june(1)])
  assert.deepEqual(latest.changes, [
    { field: 'status', from: 'draft', to: 'booked' },
    { itemName: 'Gold arch', field: 'qty', from: 0, to: 2 },
  ])
  assert.deepEqual([first.email, first.changes, rest], [owner.email, [{ field: 'created' }], []])
})

test('a time with an offset is stored in UTC', async (t) => {
  const { owner } = await openBusiness(t)
  const event = await owner.addEvent({ startAt: '2027-06-10T19:00:00-07:00' })
  assert.equal(event.startAt, '2027-06-11T02:00:00.000Z')
})
