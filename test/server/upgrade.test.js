// Runs every later migration on a data directory that the server wrote at schema version 6.
import assert from 'node:assert/strict'
import { cpSync } from 'node:fs'
import { test } from 'node:test'
import { withDatabase } from '../../server/backups/copies.js'
import { listBackups } from '../../server/backups/shelf.js'
import { apiClient, TEST_PASSWORD } from '../support/apiUser.js'
import { scratchEnvironment, startDiskServer } from '../support/diskServer.js'

const FIXTURE_DIRECTORY = new URL('../fixtures/schema-6/', import.meta.url)

function startUpgradedServer(testContext) {
  const environment = scratchEnvironment()
  cpSync(FIXTURE_DIRECTORY, environment.DATA_DIR, { recursive: true })
  return startDiskServer(testContext, { environment })
}

async function signInOwner(server) {
  const credentials = { email: 'owner@example.com', password: TEST_PASSWORD }
  const { token } = await apiClient(server).post('/auth/sign-in', credentials)
  return apiClient(server, token)
}

/** Returns `{ sql, rows }` for each table, where `sql` names all of its columns. */
function readTables(sqlite) {
  const tables = sqlite.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").all()
  return tables.map(({ name }) => {
    const columns = sqlite.pragma(`table_info(${name})`).map((column) => `"${column.name}"`)
    const sql = `SELECT ${columns} FROM ${name} ORDER BY ${columns}`
    return { sql, rows: sqlite.prepare(sql).all() }
  })
}

test('an upgrade keeps every value of every table', async (t) => {
  const { db, settings } = (await startUpgradedServer(t)).services
  const [backup] = await listBackups(settings)
  for (const { sql, rows } of await withDatabase(backup.databaseFile, readTables)) {
    assert.deepEqual(db.all(sql), rows)
  }
})

test('reserved and missing units are still held after an upgrade', async (t) => {
  const client = await signInOwner(await startUpgradedServer(t))
  const [{ startAt, endAt }] = (await client.get('/events')).rows
  const { rows } = await client.get(`/availability?from=${startAt}&to=${endAt}`)
  // Of 10 units, 4 are reserved and 1 is missing.
  assert.equal(rows[0].available, 5)
})

test('a photo is still served after an upgrade', async (t) => {
  const server = await startUpgradedServer(t)
  const client = await signInOwner(server)
  const [{ photoUrls }] = (await client.get('/items')).rows
  assert.equal((await fetch(server.url + photoUrls[0])).status, 200)
})
