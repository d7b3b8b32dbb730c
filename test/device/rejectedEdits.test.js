import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import { createOfflineDevice, editItem, getEntries, getItem } from '../support/offlineDevice.js'

/** The edit names a location that does not exist, so the server rejects it. */
async function createRejectedEdit(testContext) {
  const fixture = await createOfflineDevice(testContext)
  await editItem(fixture.replica, fixture.item, { description: 'Moved', locationId: randomUUID() })
  await fixture.restoreConnection()
  return fixture
}

async function createRejectedItem(testContext) {
  const fixture = await createOfflineDevice(testContext)
  const itemId = randomUUID()
  const fields = { name: 'Easel', qtyOwned: 1, locationId: randomUUID() }
  await fixture.replica.enqueueEdits(itemEdits.createItem(itemId, fields))
  await editItem(fixture.replica, getItem(fixture.replica, itemId), { qtyOwned: 4 })
  await fixture.restoreConnection()
  return { ...fixture, newItem: getItem(fixture.replica, itemId) }
}

test('a rejected edit stays in the outbox with the server’s message', async (t) => {
  const { replica } = await createRejectedEdit(t)
  assert.equal(getEntries(replica)[0].errorMessage, 'That location was not found.')
})

test('a rejected edit does not block the edits of another item', async (t) => {
  const { owner, replica } = await createRejectedEdit(t)
  const otherItem = await owner.addItem({ name: 'Easel' })
  await editItem(replica, otherItem, { qtyOwned: 9 })
  assert.equal((await owner.get(`/items/${otherItem.id}`)).qtyOwned, 9)
})

test('fixing one field sends the other fields of a rejected edit', async (t) => {
  const { owner, replica, item } = await createRejectedEdit(t)
  await editItem(replica, item, { locationId: null })
  assert.equal((await owner.get(`/items/${item.id}`)).description, 'Moved')
})

test('discarding a rejected edit restores the server’s values', async (t) => {
  const { replica, item } = await createRejectedEdit(t)
  await replica.outboxStore.discardEntry(getEntries(replica)[0])
  const { searchTokens, ...expectedItem } = item
  assert.deepEqual(getItem(replica, item.id), expectedItem)
})

test('fixing a rejected new item creates it with its later edits', async (t) => {
  const { owner, replica, newItem } = await createRejectedItem(t)
  await editItem(replica, newItem, { locationId: null })
  assert.equal((await owner.get(`/items/${newItem.id}`)).qtyOwned, 4)
})

test('discarding a new item also discards its later edits', async (t) => {
  const { replica } = await createRejectedItem(t)
  await replica.outboxStore.discardEntry(getEntries(replica)[0])
  assert.deepEqual(getEntries(replica), [])
})

test('an edit that is discarded while in flight does not return as rejected', async (t) => {
  const { network, replica, item } = await createOfflineDevice(t)
  await editItem(replica, item, { locationId: randomUUID() })
  const [entry] = getEntries(replica)
  network.interceptRequests(async (request, forwardRequest) => {
    if (request.method === 'patch') await replica.outboxStore.discardEntry(entry)
    return forwardRequest(request)
  })
  await replica.syncChanges()
  assert.deepEqual(getEntries(replica), [])
})
