import assert from 'node:assert/strict'
import { test } from 'node:test'
import { moveItems } from '../../src/store/moveItems.js'
import { openBusiness } from '../support/business.js'
import { createLocationPath } from '../support/locations.js'
import { createSignedInDevice } from '../support/testDevice.js'

async function createOfflineReplica(testContext) {
  const { server, owner } = await openBusiness(testContext)
  const aisle = await createLocationPath(owner, 'A1')
  const item = await owner.addItem()
  const { replica } = await createSignedInDevice(server, owner)
  replica.connectionStore.setState({ isOnline: false })
  return { owner, replica, aisle, item }
}

test('an offline move is sent with the next sync', async (t) => {
  const { owner, replica, aisle, item } = await createOfflineReplica(t)
  await moveItems(replica, [item], aisle.id)
  await replica.syncChanges()
  assert.equal((await owner.get(`/items/${item.id}`)).locationId, aisle.id)
})

test('an offline move of many items publishes the records once', async (t) => {
  const { replica, aisle, item } = await createOfflineReplica(t)
  const listener = t.mock.fn()
  replica.recordsStore.subscribe(listener)
  await moveItems(replica, Array(200).fill(item), aisle.id)
  await replica.closeReplica()
  assert.equal(replica.outboxStore.getState().entries.length, 200)
  assert.equal(listener.mock.callCount(), 1)
})

test('a pending item keeps its identity when another item is moved', async (t) => {
  const { owner, replica, aisle, item } = await createOfflineReplica(t)
  const otherItem = await owner.addItem({ name: 'Ivory drape' })
  await replica.closeReplica()
  await moveItems(replica, [item], aisle.id)
  const pendingItem = replica.recordsStore.getState().items.get(item.id)
  await moveItems(replica, [otherItem], aisle.id)
  assert.equal(replica.recordsStore.getState().items.get(item.id), pendingItem)
})
