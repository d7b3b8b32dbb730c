// Sends SIGKILL to a server under write load, restarts it and checks every write of that round.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { isAxiosError } from 'axios'
import fc from 'fast-check'
import { withDatabase } from '../../../server/backups/copies.js'
import { readSettings } from '../../../server/settings.js'
import { apiClient, newOwner } from '../apiUser.js'
import { scratchEnvironment } from '../diskServer.js'
import { spawnServer } from '../serverProcess.js'
import { prepareImportWrite, repeatBookings } from './crashWorkload.js'
import { createBackdropWithItems, createRange } from './requests.js'

const BOOKING_CLIENT_COUNT = 7
const IMPORT_TIMEOUT_MS = 120_000

const postWrite = (client, { path, body, idempotencyKey }) =>
  client.post(path, body, { 'Idempotency-Key': idempotencyKey })

const countRows = (sqlite, { countQuery: [sql, parameter] }) =>
  sqlite.prepare(sql).pluck().get(parameter)

/**
 * Returns a function that resolves at the next crash point. Calls alternate between the moment that
 * the first imported row is visible and a random percentage of the time that this took.
 */
function createCrashScheduler(databaseFile, { killCount, seed }) {
  const percentages = fc.sample(fc.nat(100), { seed, numRuns: killCount, unbiased: true })
  let importDurationMs = null

  return async function waitForCrashPoint(importWrite) {
    if (importDurationMs !== null) {
      await sleep((importDurationMs * percentages.pop()) / 100)
      importDurationMs = null
      return
    }
    const startTime = performance.now()
    await withDatabase(databaseFile, async (sqlite) => {
      while (countRows(sqlite, importWrite) === 0) {
        assert.ok(performance.now() - startTime < IMPORT_TIMEOUT_MS, 'The import wrote no rows')
        await sleep(1)
      }
    })
    importDurationMs = performance.now() - startTime
  }
}

/** Starts the load, kills `server` at the crash point, and returns every write that was sent. */
async function runUntilKilled(server, { token, backdrop }, waitForCrashPoint) {
  const client = apiClient(server, token)
  const writes = []
  let isKilled = false

  async function sendWrite(definition) {
    const write = { ...definition, idempotencyKey: randomUUID(), isAcknowledged: false }
    writes.push(write)
    const responseBody = await postWrite(client, write)
    write.isAcknowledged = true
    return responseBody
  }

  async function killAtCrashPoint(importWrite) {
    await waitForCrashPoint(importWrite)
    isKilled = true
    await server.stopProcess('SIGKILL')
  }

  function ignoreErrorFromKill(error) {
    if (!isKilled || !isAxiosError(error)) throw error
  }

  async function importAndKill() {
    const importWrite = await prepareImportWrite(client)
    await Promise.all([
      sendWrite(importWrite).catch(ignoreErrorFromKill),
      killAtCrashPoint(importWrite),
    ])
  }

  const bookingTasks = createRange(BOOKING_CLIENT_COUNT).map(() =>
    repeatBookings(sendWrite, backdrop).catch(ignoreErrorFromKill),
  )
  await Promise.all([importAndKill(), ...bookingTasks])
  return writes
}

/** An acknowledged write must be complete. Any other write must be complete or absent. */
function assertDurableAndAtomic(sqlite, writes) {
  for (const write of writes) {
    const rowCount = countRows(sqlite, write)
    const allowedCounts = write.isAcknowledged ? [write.expectedCount] : [0, write.expectedCount]
    assert.ok(
      allowedCounts.includes(rowCount),
      `${write.path}: rowCount=${rowCount}, allowedCounts=${allowedCounts}`,
    )
  }
}

function assertDatabaseIntegrity(sqlite) {
  assert.equal(sqlite.pragma('integrity_check', { simple: true }), 'ok')
  assert.deepEqual(sqlite.pragma('foreign_key_check'), [])
  const numbers = sqlite.prepare('SELECT number FROM receipts ORDER BY number').pluck().all()
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
  )
}

/** Checks the recovered state, then retries the interrupted writes. Returns one result per write. */
async function verifyRecovery(client, sqlite, writes) {
  assertDurableAndAtomic(sqlite, writes)
  const results = writes.map((write) => ({
    type: write.type,
    isAcknowledged: write.isAcknowledged,
    isCommitted: countRows(sqlite, write) > 0,
  }))
  for (const write of writes.filter(({ isAcknowledged }) => !isAcknowledged)) {
    await postWrite(client, write)
    assert.equal(countRows(sqlite, write), write.expectedCount, `${write.path} after a retry`)
  }
  return results
}

/** Returns `{ type, isAcknowledged, isCommitted }` per write. Throws on a lost or partial write. */
export async function assertCrashRecovery({ killCount, seed }) {
  const environment = scratchEnvironment()
  const { databaseFile } = readSettings(environment)
  const waitForCrashPoint = createCrashScheduler(databaseFile, { killCount, seed })
  const results = []
  let server = await spawnServer(environment)
  try {
    const owner = await newOwner(server)
    const { token } = owner
    const backdrop = await createBackdropWithItems(owner, { lineCount: 10, qtyOwned: 1_000_000 })
    for (let killIndex = 0; killIndex < killCount; killIndex += 1) {
      const writes = await runUntilKilled(server, { token, backdrop }, waitForCrashPoint)
      server = await spawnServer(environment)
      const client = apiClient(server, token)
      results.push(
        ...(await withDatabase(databaseFile, (sqlite) => verifyRecovery(client, sqlite, writes))),
      )
    }
    await withDatabase(databaseFile, assertDatabaseIntegrity)
    return results
  } finally {
    await server.stopProcess('SIGKILL')
  }
}
