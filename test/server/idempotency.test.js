import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'

const keyed = (key) => ({ 'Idempotency-Key': key })
const URN = { name: 'Urn', qtyOwned: 1 }

test('a retried deploy or check-in is applied once and gives its first reply', async (t) => {
  const { owner } = await openBusiness(t)
  const drapes = await owner.addItem({ qtyOwned: 20 })
  const lines = [{ itemId: drapes.id, qty: 4 }]
  const backdrop = await owner.post('/backdrops', { name: 'Stage', type: 'stage', lines })
  const event = await owner.addEvent()
  async function thrice(route, body) {
    const send = () => owner.post(`/events/${event.id}/${route}`, body, keyed(route))
    const [first, second] = await Promise.all([send(), send()])
    assert.deepEqual([second, await send()], [first, first])
    return (await owner.get(`/events/${event.id}`)).reservations[0]
  }

  const line = await thrice('deploy', { backdropId: backdrop.id })
  assert.equal(line.qty, 4)
  await owner.setStatus(event, 'out')
  const counts = [{ reservationId: line.id, returnedQty: 1 }]
  assert.equal((await thrice('check-ins', { lines: counts })).returnedQty, 1)
})

test('a key belongs to one request of one user', async (t) => {
  const { server, owner } = await openBusiness(t)
  const member = await newMember(server, owner)
  const first = await owner.post('/items', URN, keyed('k'))
  await assert.rejects(owner.post('/items', { ...URN, qtyOwned: 2 }, keyed('k')), /409.*key_reused/)
  await assert.rejects(owner.delete(`/items/${first.id}`, undefined, keyed('k')), /key_reused/)
  assert.notEqual((await member.post('/items', URN, keyed('k'))).id, first.id)
})

test('a refused write leaves its key free, so Retry works once there is stock', async (t) => {
  const { owner } = await openBusiness(t)
  const [urn, event] = [await owner.addItem(URN), await owner.addEvent()]
  const lines = [{ itemId: urn.id, qty: 2 }]
  const reserve = () => owner.post(`/events/${event.id}/reservations`, { lines }, keyed('k'))
  await assert.rejects(reserve, /"short"/)
  await owner.patch(`/items/${urn.id}`, { qtyOwned: 2 })
  assert.equal((await reserve()).reservations[0].qty, 2)
})
