import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import { markGalaOut } from '../support/warehouse.js'

async function checkInWithKey(testContext, idempotencyKey) {
  const { server, owner } = await openBusiness(testContext)
  const { event } = await markGalaOut(owner)
  const lines = [{ reservationId: event.reservations[0].id, returnedQty: 1 }]
  await owner.post(
    `/events/${event.id}/check-ins`,
    { lines },
    { 'Idempotency-Key': idempotencyKey },
  )
  const fetchIsSaved = async (user, key) =>
    (await user.get(`/events/${event.id}/check-in-status?key=${key}`)).isSaved
  return { server, owner, fetchIsSaved }
}

test('the key of a committed check-in is reported as saved', async (t) => {
  const { owner, fetchIsSaved } = await checkInWithKey(t, 'first')
  assert.equal(await fetchIsSaved(owner, 'first'), true)
})

test('an unused key is reported as not saved', async (t) => {
  const { owner, fetchIsSaved } = await checkInWithKey(t, 'first')
  assert.equal(await fetchIsSaved(owner, 'second'), false)
})

test('the key of another user is reported as not saved', async (t) => {
  const { server, owner, fetchIsSaved } = await checkInWithKey(t, 'first')
  assert.equal(await fetchIsSaved(await newMember(server, owner), 'first'), false)
})
