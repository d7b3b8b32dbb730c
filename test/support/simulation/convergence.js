// Compares the simulated replicas with the server, during a run and after its faults stop.
import assert from 'node:assert/strict'
import { createReliableClient, signIn } from './sessions.js'
import { resolveRejections } from './userActions.js'

const COMPARED_KINDS = ['items', 'categories', 'events']
const MAX_SYNC_ROUNDS = 100

// A write's response has these computed fields, and `GET /changes` does not.
const RESPONSE_ONLY_FIELDS = ['shortBy', 'warnings']

function assertSameRecord(actual, expected) {
  const omitResponseFields = (key, value) =>
    RESPONSE_ONLY_FIELDS.includes(key) ? undefined : value
  assert.deepEqual(JSON.parse(JSON.stringify(actual ?? null, omitResponseFields)), expected)
}

export async function fetchServerTables(context) {
  const client = createReliableClient(context, context.accounts[0].id)
  const { rows, next } = await client.get('/changes?after=0')
  assert.equal(next, null)
  const tables = Object.fromEntries(COMPARED_KINDS.map((kind) => [kind, new Map()]))
  for (const { kind, id, record } of rows) {
    if (!record) continue
    const { searchTokens, ...replicatedFields } = record
    tables[kind]?.set(id, replicatedFields)
  }
  return tables
}

/** At any moment, a replica must hold every server record whose revision its cursor has passed. */
export async function assertCompleteUpToCursor(context, { recordsStore }) {
  const tables = recordsStore.getState()
  const { cursor } = recordsStore.getSyncState()
  if (!tables.isReady) return
  const serverTables = await fetchServerTables(context)
  for (const kind of COMPARED_KINDS) {
    for (const [id, expected] of serverTables[kind]) {
      const actual = tables[kind].get(id)
      if (expected.revision <= cursor && !actual?.isPending) assertSameRecord(actual, expected)
    }
  }
}

async function syncAndCompare(context, device) {
  const { replica } = device.sessionStore.getState()
  await replica?.syncChanges()
  const isSignedIn = Boolean(device.sessionStore.getState().replica)
  if (!isSignedIn) return

  const getEntries = () => replica.outboxStore.getState().entries
  for (let round = 0; round < MAX_SYNC_ROUNDS && getEntries().length > 0; round += 1) {
    await resolveRejections({ replica })
    await replica.syncChanges()
  }
  assert.deepEqual(getEntries(), [])
  const serverTables = await fetchServerTables(context)
  for (const kind of COMPARED_KINDS) {
    const table = replica.recordsStore.getState()[kind]
    assert.equal(table.size, serverTables[kind].size)
    for (const [id, expected] of serverTables[kind]) assertSameRecord(table.get(id), expected)
  }
}

async function retryBookings(context) {
  for (const { userId, request } of context.ledger.bookings) {
    const { post } = createReliableClient(context, userId)
    await post(request.path, request.body, { 'Idempotency-Key': request.idempotencyKey })
  }
}

export async function convergeDevices(context, devices) {
  for (const { network, services, killAfter } of devices) {
    killAfter(0)
    Object.assign(network, { isConnected: true, isReliable: true })
    services.storage.setFreeBytes(Infinity)
  }
  await context.ledger.waitForRequests()
  await retryBookings(context)

  for (const { runInApp } of devices) {
    // The cache that survived the faults is checked first, because a sign-in may replace it.
    await runInApp((device) => syncAndCompare(context, device))
    for (const account of context.accounts) {
      await runInApp((device) => signIn(context, device, account))
      await runInApp((device) => syncAndCompare(context, device))
    }
  }
  for (const { runInApp } of devices) await runInApp((device) => syncAndCompare(context, device))
}
