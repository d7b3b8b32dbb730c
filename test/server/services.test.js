import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from '../../rules/limits.js'
import { openBusiness } from '../support/business.js'

const DELIVERY = { name: 'Delivery', qty: 1, unitPrice: '180.00' }
const SET_UP = { name: 'Set-up', qty: 4, unitPrice: '55.00' }

/** Returns a function that sends one edit and resolves with the event's service lines. */
async function createServiceEditor(t, services) {
  const { owner } = await openBusiness(t)
  const event = await owner.addEvent({ services })
  return async (edit) => (await owner.post(`/events/${event.id}/services`, edit)).services
}

test('a new service line is appended to the existing ones', async (t) => {
  const editService = await createServiceEditor(t, [DELIVERY])
  assert.deepEqual(await editService({ next: SET_UP }), [DELIVERY, SET_UP])
})

test('an edited service line keeps its position', async (t) => {
  const editService = await createServiceEditor(t, [DELIVERY, SET_UP])
  const next = { ...DELIVERY, qty: 2 }
  assert.deepEqual(await editService({ previous: DELIVERY, next }), [next, SET_UP])
})

test('removing one of two equal service lines keeps the other', async (t) => {
  const editService = await createServiceEditor(t, [DELIVERY, DELIVERY])
  assert.deepEqual(await editService({ previous: DELIVERY }), [DELIVERY])
})

test('an edit to a line that has changed since it was read is rejected', async (t) => {
  const editService = await createServiceEditor(t, [{ ...DELIVERY, qty: 2 }])
  await assert.rejects(editService({ previous: DELIVERY, next: SET_UP }), /409.*stale_charge/)
})

test('a service line beyond the limit is rejected', async (t) => {
  const editService = await createServiceEditor(t, Array(LIMITS.serviceLines).fill(DELIVERY))
  await assert.rejects(editService({ next: SET_UP }), /400.*room for 100/)
})

test('an edit with neither previous nor next is rejected', async (t) => {
  const editService = await createServiceEditor(t, [])
  await assert.rejects(editService({}), /400.*"next":/)
})
