import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Refusal } from '../../rules/refusal.js'
import { createDevice } from '../../src/store/device.js'
import { openBusiness } from '../support/business.js'
import { createSignedInDevice, createTestServices } from '../support/testDevice.js'

const offlineClient = { sendRequest: () => Promise.reject(new Refusal('offline', 'Offline')) }

async function restartReplica(services) {
  const device = createDevice(services)
  await device.restoreSession()
  return device.sessionStore.getState().replica
}

async function editDescriptionOffline(testContext, description) {
  const { server, owner } = await openBusiness(testContext)
  const { id: itemId } = await owner.addItem()
  const services = createTestServices(server)
  await createSignedInDevice(server, owner, services)
  const replica = await restartReplica({ ...services, backendClient: offlineClient })
  await replica.enqueueEdits({
    orderingKey: itemId,
    label: 'Gold arch',
    request: { method: 'patch', path: `/items/${itemId}`, body: { description }, kind: 'items' },
    optimisticUpdate: { kind: 'items', id: itemId, fields: { description } },
  })
  return { owner, services, replica, itemId }
}

test('an offline edit is applied optimistically', async (t) => {
  const { replica, itemId } = await editDescriptionOffline(t, 'Two metres')
  assert.equal(replica.recordsStore.getState().items.get(itemId).description, 'Two metres')
})

test('an offline edit is sent after a restart', async (t) => {
  const { owner, services, itemId } = await editDescriptionOffline(t, 'Two metres')
  const replica = await restartReplica(services)
  await replica.syncChanges()
  assert.equal((await owner.get(`/items/${itemId}`)).description, 'Two metres')
  assert.deepEqual(replica.outboxStore.getState().entries, [])
})

test('sending a delayed edit shows the last-write-wins toast', async (t) => {
  const { services } = await editDescriptionOffline(t, 'Two metres')
  const replica = await restartReplica(services)
  await replica.syncChanges()
  assert.match(services.toastMessages[0], /offline edit was sent.*last edit wins/)
})
