// Concurrent clients against two server processes that share one database.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { apiClient, newOwner } from '../apiUser.js'
import { scratchEnvironment } from '../diskServer.js'
import { spawnServer } from '../serverProcess.js'
import { createBackdropWithItems, createRange, fetchAllRows } from './requests.js'

export const CLIENT_COUNT = 64

/** Starts two processes on one data directory. The clients alternate between them. */
export async function startCluster() {
  const environment = scratchEnvironment({ REQUESTS_PER_MINUTE: '0' })
  const servers = [await spawnServer(environment), await spawnServer(environment)]
  const owner = await newOwner(servers[0])
  return {
    owner,
    clients: createRange(CLIENT_COUNT).map((index) => apiClient(servers[index % 2], owner.token)),
    stopCluster: () => Promise.all(servers.map((server) => server.stopProcess('SIGTERM'))),
  }
}

/** Retries a 503, which means that the other process held the write lock until the timeout. */
async function postWithRetry(client, path, body, idempotencyKey = randomUUID()) {
  const response = await client.send('post', path, body, { 'Idempotency-Key': idempotencyKey })
  return response.status === 503 ? postWithRetry(client, path, body, idempotencyKey) : response
}

/** Every client deploys one backdrop to its own event, with stock for `qtyOwned` of them. */
export async function assertNoOverbooking({ owner, clients }, qtyOwned) {
  const backdrop = await createBackdropWithItems(owner, { lineCount: 3, qtyOwned })
  const events = await Promise.all(clients.map(() => owner.addEvent()))
  const responses = await Promise.all(
    clients.map((client, index) =>
      postWithRetry(client, `/events/${events[index].id}/deploy`, { backdropId: backdrop.id }),
    ),
  )
  const savedEvents = await Promise.all(events.map(({ id }) => owner.get(`/events/${id}`)))

  const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? [])
  assert.deepEqual(errorCodes, Array(CLIENT_COUNT - qtyOwned).fill('short'))
  assert.deepEqual(
    savedEvents.map((event) => event.reservations.length),
    responses.map(({ status }) => (status === 200 ? backdrop.lines.length : 0)),
  )
}

/** Every client saves one receipt. The numbers must continue from the workspace's counter. */
export async function assertSequentialReceipts({ owner, clients }) {
  const event = await owner.book(await owner.addItem(), 1)
  const { receiptSeq } = await owner.get('/workspace')
  const responses = await Promise.all(
    clients.map((client) => postWithRetry(client, `/events/${event.id}/receipts`, {})),
  )
  assert.deepEqual(
    responses.map(({ body }) => body.number).sort((a, b) => a - b),
    createRange(CLIENT_COUNT).map((index) => receiptSeq + index + 1),
  )
}

/** Every client sends the same receipt request with the same idempotency key. */
export async function assertKeyAppliedOnce({ owner, clients }) {
  const event = await owner.book(await owner.addItem(), 1)
  const responses = await Promise.all(
    clients.map((client) => postWithRetry(client, `/events/${event.id}/receipts`, {}, event.id)),
  )
  const receipts = await fetchAllRows(owner, '/receipts')
  assert.deepEqual(
    receipts.filter(({ eventId }) => eventId === event.id).map(({ id }) => id),
    [responses[0].body.id],
  )
  for (const { body } of responses) assert.deepEqual(body, responses[0].body)
}
