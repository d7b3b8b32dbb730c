import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from '../../rules/limits.js'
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

test('an offline move over the limit queues nothing', async (t) => {
  const { replica, aisle, item } = await createOfflineReplica(t)
  const items = Array(LIMITS.offlineMoveItems + 1).fill(item)
  await assert.rejects(moveItems(replica, items, aisle.id), /Connect to move more than 100/)
  assert.deepEqual(replica.outboxStore.getState().entries, [])
})
