import assert from 'node:assert/strict'
import { test } from 'node:test'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import { openBusiness } from '../support/business.js'
import { createSignedInDevice } from '../support/testDevice.js'

const EDIT_COUNT = 100

/** Queues EDIT_COUNT edits of one item without starting a sync. */
async function createReplicaWithLongOutbox(testContext) {
  const { server, owner } = await openBusiness(testContext)
  const item = await owner.addItem()
  const { replica } = await createSignedInDevice(server, owner)
  const createEdit = (description) => itemEdits.patchItem(item, { description })
  const edits = Array.from({ length: EDIT_COUNT }, (_, index) => createEdit(`Edit ${index + 1}`))
  await replica.outboxStore.addEdits(edits)
  const getItem = () => replica.recordsStore.getState().items.get(item.id)
  return { replica, createEdit, getItem }
}

test('sending a long outbox does not publish after every request', async (t) => {
  const { replica } = await createReplicaWithLongOutbox(t)
  // A frozen clock makes the number of throttled publishes independent of the machine's speed.
  const now = Date.now()
  t.mock.method(Date, 'now', () => now)
  const listener = t.mock.fn()
  replica.recordsStore.subscribe(listener)
  await replica.syncChanges()
  assert.ok(listener.mock.callCount() < EDIT_COUNT / 2, `callCount=${listener.mock.callCount()}`)
})

test('the last edit of a long outbox is published as soon as it is sent', async (t) => {
  const { replica, getItem } = await createReplicaWithLongOutbox(t)
  await replica.syncChanges()
  assert.equal(getItem().description, `Edit ${EDIT_COUNT}`)
  assert.equal(getItem().isPending, undefined)
})

test('a new edit is published immediately behind a long outbox', async (t) => {
  const { replica, createEdit, getItem } = await createReplicaWithLongOutbox(t)
  await replica.outboxStore.addEdits([createEdit('Latest')])
  assert.equal(getItem().description, 'Latest')
})

test('the response to a direct request is published immediately behind a long outbox', async (t) => {
  const { replica } = await createReplicaWithLongOutbox(t)
  const request = {
    method: 'post',
    path: '/categories',
    kind: 'categories',
    body: { name: 'Urns' },
  }
  const { id } = await replica.sendRequest(request)
  assert.ok(replica.recordsStore.getState().categories.has(id))
  await replica.closeReplica()
})
