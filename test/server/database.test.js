import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { withDatabase } from '../../server/backups/copies.js'
import { listBackups } from '../../server/backups/shelf.js'
import { connect } from '../../server/db/connection.js'
import { getHoldsSql } from '../../server/events/holdQueries.js'
import { readSettings } from '../../server/settings.js'
import { newOwner } from '../support/apiUser.js'
import { scratchEnvironment, startDiskServer } from '../support/diskServer.js'

const MIGRATIONS = new URL('../../server/db/migrations/', import.meta.url)
const names = readdirSync(MIGRATIONS).sort()
const setting = (sqlite, name) => sqlite.pragma(name, { simple: true })

function folderAtVersion(version) {
  const environment = scratchEnvironment()
  const { sqlite } = connect(readSettings(environment).databaseFile)
  for (const name of names.slice(0, version)) {
    sqlite.exec(readFileSync(new URL(name, MIGRATIONS), 'utf8'))
  }
  sqlite.pragma(`user_version = ${version}`)
  sqlite.close()
  return environment
}

test('writes are durable, foreign keys hold, and deleted text is overwritten', async (t) => {
  const { sqlite } = (await startDiskServer(t)).services.db
  const expected = { journal_mode: 'wal', synchronous: 2, foreign_keys: 1, secure_delete: 1 }
  for (const [name, value] of Object.entries(expected)) assert.equal(setting(sqlite, name), value)
})

const EXPECTED_LINE_SEARCHES = [
  [1, /SEARCH reservations USING .*\((eventId=\? AND itemId=\?|itemId=\? AND eventId=\?)\)/],
  [40, /SEARCH reservations USING PRIMARY KEY \(eventId=\?\)/],
]

async function openBookedDatabase(testContext) {
  const server = await startDiskServer(testContext)
  const owner = await newOwner(server)
  await owner.book(await owner.addItem(), 1)
  return server.services.db.sqlite
}

const explainHoldsQuery = (sqlite, itemCount) =>
  sqlite
    .prepare(`EXPLAIN QUERY PLAN ${getHoldsSql(itemCount)}`)
    .all({ workspaceId: '', from: 0, until: 1, checkedInAfter: 0, itemIds: '[]' })
    .map((step) => step.detail)
    .join('\n')

for (const [itemCount, expectedLineSearch] of EXPECTED_LINE_SEARCHES) {
  test(`the holds query for ${itemCount} item(s) keeps its plan whatever the statistics`, async (t) => {
    const sqlite = await openBookedDatabase(t)
    for (const preparationSql of ['', 'ANALYZE']) {
      const plan = explainHoldsQuery(sqlite.exec(preparationSql), itemCount)
      assert.match(plan, /SEARCH e USING INDEX eventsHolding \(workspaceId=\? AND holdUntil>\?\)/)
      assert.match(plan, expectedLineSearch)
    }
  })
}

test('migrations are numbered without a gap or a repeat', () => {
  assert.deepEqual(
    names.map((name) => parseInt(name)),
    names.map((name, index) => index + 1),
  )
})

test('an older database is backed up as it was, and then migrated', async (t) => {
  const environment = folderAtVersion(names.length - 1)
  const { db, settings } = (await startDiskServer(t, { environment })).services
  const [backup, ...others] = await listBackups(settings)
  const versionOf = (sqlite) => setting(sqlite, 'user_version')

  assert.deepEqual([backup.reason, others], ['before-upgrade', []])
  assert.equal(await withDatabase(backup.databaseFile, versionOf), names.length - 1)
  assert.equal(versionOf(db.sqlite), names.length)
})

test('a database from a newer release is refused', async (t) => {
  const environment = folderAtVersion(names.length + 1)
  await assert.rejects(startDiskServer(t, { environment }), /newer Festoon/)
})

test('a wrong setting is named at the start', () => {
  assert.throws(
    () => readSettings({ PORT: '70000', TRUST_PROXY: 'true', BACKUP_KEEP: '-1' }),
    /PORT must be a port.*TRUST_PROXY must be the number.*BACKUP_KEEP must be the number/s,
  )
})

for (const settingName of ['DATA_DIR', 'BACKUP_DIR']) {
  test(`a ${settingName} that is not a directory is named at the start`, async (t) => {
    const filePath = fileURLToPath(import.meta.url)
    const environment = scratchEnvironment({ BACKUP_KEEP: '1', [settingName]: filePath })
    await assert.rejects(
      startDiskServer(t, { environment }),
      new RegExp(`${settingName} must be a writable directory`),
    )
  })
}
