import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { categoryEdits } from '../../src/services/requests/categoryRequests.js'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import {
  createOfflineDevice,
  createServerError,
  editItem,
  getEntries,
  getItem,
  restartDevice,
} from '../support/offlineDevice.js'
import { rejectAsOffline } from '../support/testNetwork.js'

test('an offline edit is applied optimistically', async (t) => {
  const { replica, item } = await createOfflineDevice(t)
  await editItem(replica, item, { description: 'Two metres' })
  assert.equal(getItem(replica, item.id).description, 'Two metres')
})

test('an offline edit is sent after a restart', async (t) => {
  const { owner, services, replica, item, restoreConnection } = await createOfflineDevice(t)
  await editItem(replica, item, { description: 'Two metres' })
  const restarted = await restartDevice(services)
  await restoreConnection(restarted.replica)
  assert.equal((await owner.get(`/items/${item.id}`)).description, 'Two metres')
})

test('three offline edits are sent once each, in order', async (t) => {
  const { network, replica, item, restoreConnection } = await createOfflineDevice(t)
  const edits = [{ description: 'First' }, { qtyOwned: 5 }, { description: 'Third' }]
  for (const changes of edits) await editItem(replica, item, changes)
  await restoreConnection()
  const sentBodies = network.sentWrites.map((request) => request.body)
  assert.deepEqual(sentBodies, edits)
})

test('sending a delayed edit shows the last-write-wins toast', async (t) => {
  const { services, replica, item, restoreConnection } = await createOfflineDevice(t)
  await editItem(replica, item, { description: 'Two metres' })
  await restoreConnection()
  assert.match(services.toastMessages[0], /offline edit was sent.*last edit wins/)
})

test('an edit that is sent at the first attempt shows no toast', async (t) => {
  const { services, replica, item, restoreConnection } = await createOfflineDevice(t)
  await restoreConnection()
  await editItem(replica, item, { description: 'Two metres' })
  assert.deepEqual(services.toastMessages, [])
})

test('an offline edit of the description does not undo a write-off', async (t) => {
  const { owner, replica, item, restoreConnection } = await createOfflineDevice(t, {
    qtyOwned: 200,
  })
  await editItem(replica, item, { description: 'Repainted' })
  const event = await owner.book(item, 120)
  await owner.setStatus(event, 'out')
  await owner.checkIn(event, { returnedQty: 112, damagedQty: 3, missingQty: 5 })
  await owner.post(`/events/${event.id}/write-offs`, { reservationId: event.reservations[0].id })

  await restoreConnection()
  const { qtyOwned, description } = await owner.get(`/items/${item.id}`)
  assert.deepEqual({ qtyOwned, description }, { qtyOwned: 195, description: 'Repainted' })
})

test('a retry after a lost response does not overwrite a later edit', async (t) => {
  const { owner, network, replica, item, restoreConnection } = await createOfflineDevice(t)
  network.interceptRequests((request, forwardRequest) =>
    forwardRequest(request).then(rejectAsOffline),
  )
  await editItem(replica, item, { description: 'Earlier' })
  await owner.patch(`/items/${item.id}`, { description: 'Later' })
  await restoreConnection()
  assert.equal(getItem(replica, item.id).description, 'Later')
})

for (const [status, code] of [
  [429, 'too_fast'],
  [500, 'server_error'],
]) {
  test(`an edit is retried after status ${status}`, async (t) => {
    const { owner, network, replica, item, restoreConnection } = await createOfflineDevice(t)
    network.interceptRequests(() => Promise.reject(createServerError(status, code)))
    await editItem(replica, item, { description: 'Two metres' })
    await restoreConnection()
    assert.equal((await owner.get(`/items/${item.id}`)).description, 'Two metres')
  })
}

test('an offline category is replaced by a teammate’s category of the same name', async (t) => {
  const { owner, replica, item, restoreConnection } = await createOfflineDevice(t)
  const categoryId = randomUUID()
  await replica.enqueueEdits(categoryEdits.createCategory({ id: categoryId, name: 'Arches' }))
  await editItem(replica, item, { categoryId })
  const existingCategory = await owner.post('/categories', { name: 'arches' })
  await restoreConnection()
  assert.equal(getItem(replica, item.id).categoryId, existingCategory.id)
})

test('an edit evicts the record cache when storage is full', async (t) => {
  const { services, replica, item } = await createOfflineDevice(t)
  services.storage.setFreeBytes(0)
  await editItem(replica, item, { description: 'Two metres' })
  const restarted = await restartDevice(services)
  assert.equal(getEntries(restarted.replica).length, 1)
})

test('an edit that cannot be stored is refused and not shown', async (t) => {
  const { services, replica, item } = await createOfflineDevice(t)
  services.storage.setFreeBytes(0)
  const edit = itemEdits.patchItem(item, { description: 'x'.repeat(10_000) })
  await assert.rejects(replica.enqueueEdits(edit), { code: 'storage_full' })
  assert.equal(getItem(replica, item.id).description, '')
})

test('a batch that is only partly stored leaves no edit after a restart', async (t) => {
  const { services, replica, item } = await createOfflineDevice(t)
  services.storage.setFreeBytes(1000)
  const smallEdit = itemEdits.patchItem(item, { name: 'Small edit' })
  const largeEdit = itemEdits.patchItem(item, { description: 'x'.repeat(10_000) })
  await assert.rejects(replica.enqueueEdits(smallEdit, largeEdit), { code: 'storage_full' })
  const restarted = await restartDevice(services)
  assert.deepEqual(getEntries(restarted.replica), [])
})

test('loadOutbox loads the edits of another browser tab', async (t) => {
  const { services, replica, item } = await createOfflineDevice(t)
  const otherTab = await restartDevice(services)
  await editItem(otherTab.replica, item, { description: 'From the other tab' })
  await replica.loadOutbox()
  assert.equal(getItem(replica, item.id).description, 'From the other tab')
})
