import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { billingRequests } from '../../src/services/requests/billingRequests.js'
import { eventRequests } from '../../src/services/requests/eventRequests.js'
import { warehouseRequests } from '../../src/services/requests/warehouseRequests.js'
import { listReceipts } from '../support/billing.js'
import { june } from '../support/dates.js'
import { createOfflineDevice, restartDevice } from '../support/offlineDevice.js'
import { rejectAsOffline } from '../support/testNetwork.js'
import { fetchLine } from '../support/warehouse.js'

const GALA = { name: 'Gala', clientName: 'Noor Aziz', startAt: june(25), endAt: june(26) }

// `fetchCount` returns how many times the server has applied the request.
const WRITES = {
  'a write-off': {
    buildRequest: ({ returnedEvent, unit }) =>
      warehouseRequests.writeOff(returnedEvent.id, unit, 'missing'),
    fetchCount: async ({ fetchReturnedLine }) => (await fetchReturnedLine()).writtenOffQty,
  },
  'a found unit': {
    buildRequest: ({ returnedEvent, unit }) => warehouseRequests.markFound(returnedEvent.id, unit),
    fetchCount: async ({ fetchReturnedLine }) => (await fetchReturnedLine()).returnedQty,
  },
  'a repair hold': {
    buildRequest: ({ returnedEvent, unit }) =>
      warehouseRequests.holdForRepair(returnedEvent.id, unit),
    fetchCount: async ({ fetchReturnedLine }) => (await fetchReturnedLine()).repairQty - 2,
  },
  'a repair': {
    buildRequest: ({ returnedEvent, unit }) =>
      warehouseRequests.markRepaired(returnedEvent.id, unit),
    fetchCount: async ({ fetchReturnedLine }) => 2 - (await fetchReturnedLine()).repairQty,
  },
  'a reservation': {
    buildRequest: ({ draftEvent, item }) =>
      eventRequests.reserveItems(draftEvent.id, [{ itemId: item.id, qty: 1 }]),
    fetchCount: async ({ owner, draftEvent, item }) =>
      (await fetchLine(owner, draftEvent, item)).qty,
  },
  'a deploy': {
    buildRequest: ({ draftEvent, backdrop }) =>
      eventRequests.deployBackdrop(draftEvent.id, backdrop.id),
    fetchCount: async ({ owner, draftEvent, item }) =>
      (await fetchLine(owner, draftEvent, item)).qty,
  },
  'a receipt': {
    buildRequest: ({ returnedEvent }) => billingRequests.saveReceipt(returnedEvent.id, {}),
    fetchCount: async ({ owner }) => (await listReceipts(owner)).length,
  },
  'a new event': {
    buildRequest: () => eventRequests.addEvent(GALA),
    fetchCount: async ({ owner }) =>
      (await owner.get('/events')).rows.filter(({ name }) => name === GALA.name).length,
  },
}

/** Returns a synced device. `returnedEvent` has 5 missing and 5 damaged units, 2 of them in repair. */
async function setUpDevice(testContext) {
  const device = await createOfflineDevice(testContext, { qtyOwned: 20 })
  const { owner, item } = device
  const returnedEvent = await owner.setStatus(await owner.book(item, 10), 'out')
  await owner.checkIn(returnedEvent, { missingQty: 5, damagedQty: 5, repairQty: 2 })
  const draftEvent = await owner.addEvent({ startAt: june(20), endAt: june(21) })
  const lines = [{ itemId: item.id, qty: 1 }]
  const backdrop = await owner.post('/backdrops', { name: 'Arch', type: 'arch', lines })
  await device.restoreConnection()
  return {
    ...device,
    returnedEvent,
    draftEvent,
    backdrop,
    unit: { reservationId: returnedEvent.reservations[0].id, qty: 1 },
    fetchReturnedLine: () => fetchLine(owner, returnedEvent, item),
  }
}

/** Returns the `sendRequest` of a sheet that opens now. */
function beginAction(replica) {
  const actionFields = { snapshot: replica.takeSnapshot(), idempotencyKey: randomUUID() }
  return (request) => replica.sendRequest({ ...request, ...actionFields })
}

/** The server commits `request`, but neither its response nor a sync reaches the device. */
async function sendWithLostResponse({ network, replica }, request) {
  network.interceptRequests((sentRequest, forwardRequest) =>
    forwardRequest(sentRequest).then(rejectAsOffline),
  )
  await assert.rejects(beginAction(replica)(request), { code: 'offline' })
  await replica.syncChanges()
  network.connect()
}

for (const [name, { buildRequest, fetchCount }] of Object.entries(WRITES)) {
  test(`${name} that is repeated before its result has synced applies once`, async (t) => {
    const device = await setUpDevice(t)
    await sendWithLostResponse(device, buildRequest(device))
    await beginAction(device.replica)(buildRequest(device))
    assert.equal(await fetchCount(device), 1)
  })

  test(`${name} that is repeated after its result has synced applies twice`, async (t) => {
    const device = await setUpDevice(t)
    await sendWithLostResponse(device, buildRequest(device))
    await device.replica.syncChanges()
    await beginAction(device.replica)(buildRequest(device))
    assert.equal(await fetchCount(device), 2)
  })
}

const { buildRequest: buildWriteOff, fetchCount: fetchWriteOffCount } = WRITES['a write-off']

test('a repeat applies once when the sync arrives after its sheet has opened', async (t) => {
  const device = await setUpDevice(t)
  await sendWithLostResponse(device, buildWriteOff(device))
  const sendRequest = beginAction(device.replica)
  await device.replica.syncChanges()
  await sendRequest(buildWriteOff(device))
  assert.equal(await fetchWriteOffCount(device), 1)
})

test('a repeat after a restart applies once', async (t) => {
  const device = await setUpDevice(t)
  await sendWithLostResponse(device, buildWriteOff(device))
  const { replica } = await restartDevice(device.services)
  await beginAction(replica)(buildWriteOff(device))
  assert.equal(await fetchWriteOffCount(device), 1)
})

test('a repeat on a device with full storage applies once', async (t) => {
  const device = await setUpDevice(t)
  device.services.storage.setFreeBytes(0)
  await sendWithLostResponse(device, buildWriteOff(device))
  await beginAction(device.replica)(buildWriteOff(device))
  assert.equal(await fetchWriteOffCount(device), 1)
})

test('a repeat of a request that never reached the server applies once', async (t) => {
  const device = await setUpDevice(t)
  device.network.disconnect()
  await assert.rejects(beginAction(device.replica)(buildWriteOff(device)))
  await device.restoreConnection()
  await beginAction(device.replica)(buildWriteOff(device))
  assert.equal(await fetchWriteOffCount(device), 1)
})

test('a repeat applies twice when another response has shown the first result', async (t) => {
  const device = await setUpDevice(t)
  const { owner, replica, returnedEvent } = device
  await sendWithLostResponse(device, buildWriteOff(device))
  replica.recordsStore.applyResponse('events', await owner.get(`/events/${returnedEvent.id}`))
  await beginAction(replica)(buildWriteOff(device))
  assert.equal(await fetchWriteOffCount(device), 2)
})

test('a cursor from before a server restore does not make a repeat deliberate', async (t) => {
  const device = await setUpDevice(t)
  const { replica } = device
  await sendWithLostResponse(device, buildWriteOff(device))
  const snapshot = { ...replica.takeSnapshot(), epoch: 'before-restore', cursor: 1000 }
  await replica.sendRequest({ ...buildWriteOff(device), snapshot, idempotencyKey: randomUUID() })
  assert.equal(await fetchWriteOffCount(device), 1)
})

const buildDeclinedDeploy = (device) => ({
  ...WRITES['a deploy'].buildRequest(device),
  confirmRepeat: async () => false,
})

test('a repeat that the user declines applies once', async (t) => {
  const device = await setUpDevice(t)
  await sendWithLostResponse(device, buildDeclinedDeploy(device))
  await device.replica.syncChanges()
  await beginAction(device.replica)(buildDeclinedDeploy(device))
  assert.equal(await WRITES['a deploy'].fetchCount(device), 1)
})

test('a repeat of a deploy that has since been removed applies without confirmation', async (t) => {
  const device = await setUpDevice(t)
  await sendWithLostResponse(device, buildDeclinedDeploy(device))
  await device.owner.delete(`/events/${device.draftEvent.id}/backdrops/${device.backdrop.id}`)
  await device.replica.syncChanges()
  await beginAction(device.replica)(buildDeclinedDeploy(device))
  assert.equal(await WRITES['a deploy'].fetchCount(device), 1)
})

test('an unconfirmed write leaves no client details in storage', async (t) => {
  const device = await setUpDevice(t)
  await sendWithLostResponse(device, eventRequests.addEvent(GALA))
  assert.doesNotMatch([...device.services.storage.jsonByKey.values()].join(), /Noor Aziz/)
})
