// A synced test device that a test can disconnect and reconnect.
import { Refusal } from '../../rules/refusal.js'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import { createDevice } from '../../src/store/device.js'
import { openBusiness } from './business.js'
import { createSignedInDevice, createTestServices } from './testDevice.js'
import { createTestNetwork } from './testNetwork.js'

export const getEntries = (replica) => replica.outboxStore.getState().entries

export const getItem = (replica, itemId) => replica.recordsStore.getState().items.get(itemId)

export const createServerError = (status, code) =>
  Object.assign(new Refusal(code, code), { status })

/** Returns a new device that has restored its session from `services`, with its `replica`. */
export async function restartDevice(services) {
  const device = createDevice(services)
  await device.restoreSession()
  return { ...device, replica: device.sessionStore.getState().replica }
}

/** Queues a patch and waits for the attempt to send it. */
export async function editItem(replica, item, changes) {
  await replica.enqueueEdits(itemEdits.patchItem(item, changes))
  await replica.syncChanges()
}

/** Starts a server with one `item`, syncs the Owner's device, and disconnects its `network`. */
export async function createOfflineDevice(testContext, itemFields) {
  const { server, owner } = await openBusiness(testContext)
  const item = await owner.addItem(itemFields)
  const network = createTestNetwork(server)
  const services = { ...createTestServices(server), backendClient: network }
  const device = await createSignedInDevice(server, owner, services)
  network.disconnect()

  async function restoreConnection(replica = device.replica) {
    network.connect()
    await replica.syncChanges()
  }

  return {
    server,
    owner,
    item,
    network,
    services,
    device,
    replica: device.replica,
    restoreConnection,
  }
}
