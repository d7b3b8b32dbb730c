import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { mock, test } from 'node:test'
import { createBackendClient } from '../../src/services/backendClient.js'
import { eventRequests } from '../../src/services/requests/eventRequests.js'
import { itemEdits, itemRequests } from '../../src/services/requests/itemRequests.js'
import { warehouseRequests } from '../../src/services/requests/warehouseRequests.js'
import { createOfflineDevice, editItem, getEntries, getItem } from '../support/offlineDevice.js'

const BOOKING_REQUESTS = {
  reservation: eventRequests.reserveItems(randomUUID(), []),
  deploy: eventRequests.deployBackdrop(randomUUID(), randomUUID()),
  'check-in': warehouseRequests.checkIn(randomUUID(), []),
}

const OTHER_EVENT_REQUESTS = {
  close: eventRequests.setStatus(randomUUID(), 'closed'),
  'write-off': warehouseRequests.writeOff(randomUUID(), {}, 'missing'),
  'deposit change': eventRequests.patchEvent(randomUUID(), { deposit: '50.00' }),
}

const UNUSABLE_SERVERS = {
  'never responds': () => {},
  'is replaced by a captive portal': (request, response) => response.end('<h1>Guest Wi-Fi</h1>'),
  'is down behind a proxy': (request, response) => response.writeHead(502).end('Bad Gateway'),
}

async function startHttpServer(testContext, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1')
  testContext.after(() => server.close().closeAllConnections())
  await once(server, 'listening')
  return `http://127.0.0.1:${server.address().port}`
}

for (const [behavior, handleRequest] of Object.entries(UNUSABLE_SERVERS)) {
  test(`a server that ${behavior} counts as offline`, async (t) => {
    const { sendRequest } = createBackendClient(await startHttpServer(t, handleRequest))
    const request = { method: 'get', path: '/health', timeoutMs: 500 }
    await assert.rejects(sendRequest(request), { code: 'offline' })
  })
}

for (const [name, request] of Object.entries(BOOKING_REQUESTS)) {
  test(`an offline ${name} is refused, not queued`, async (t) => {
    const { replica } = await createOfflineDevice(t)
    await assert.rejects(replica.sendRequest(request), {
      message: 'Connect to book so availability stays accurate',
    })
    assert.deepEqual(getEntries(replica), [])
  })
}

for (const [name, request] of Object.entries(OTHER_EVENT_REQUESTS)) {
  test(`an offline ${name} is not described as a booking`, async (t) => {
    const { replica } = await createOfflineDevice(t)
    await assert.rejects(replica.sendRequest(request), { message: 'Offline' })
  })
}

test('reserving an unsent item sends the item first', async (t) => {
  const { owner, network, replica } = await createOfflineDevice(t)
  const itemId = randomUUID()
  await replica.enqueueEdits(itemEdits.createItem(itemId, { name: 'Easel', qtyOwned: 1 }))
  const event = await owner.addEvent()
  network.connect()
  const saved = await replica.sendRequest(
    eventRequests.reserveItems(event.id, [{ itemId, qty: 1 }]),
  )
  assert.equal(saved.reservations[0].itemId, itemId)
})

test('a pull is not blocked by a write that never completes', async (t) => {
  const { owner, network, replica, item } = await createOfflineDevice(t)
  await editItem(replica, item, { description: 'Slow' })
  const otherItem = await owner.addItem({ name: 'Easel' })
  network.interceptRequests((request, forwardRequest) =>
    request.method === 'get' ? forwardRequest(request) : new Promise(() => {}),
  )
  replica.syncChanges()
  await replica.pullChanges()
  assert.equal(getItem(replica, otherItem.id).name, 'Easel')
})

test('an idle poll notifies no subscriber of the records', async (t) => {
  const { replica, restoreConnection } = await createOfflineDevice(t)
  const listener = mock.fn()
  replica.recordsStore.subscribe(listener)
  await restoreConnection()
  assert.equal(listener.mock.callCount(), 0)
})

test('a page that was in flight during a deletion does not restore the item', async (t) => {
  const { owner, network, replica, item } = await createOfflineDevice(t)
  await owner.patch(`/items/${item.id}`, { description: 'Changed' })
  network.interceptRequests(async (request, forwardRequest) => {
    network.connect()
    const page = await forwardRequest(request)
    await replica.sendRequest(itemRequests.deleteItem(item.id))
    network.disconnect()
    return page
  })
  await replica.syncChanges()
  assert.equal(getItem(replica, item.id), undefined)
})
