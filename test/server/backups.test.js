import assert from 'node:assert/strict'
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs'
import { basename, join } from 'node:path'
import { test } from 'node:test'
import { DAY, HOUR } from '../../rules/time.js'
import { backUp } from '../../server/backups/backUp.js'
import { listBackups, plannedBackup } from '../../server/backups/shelf.js'
import { runChores } from '../../server/chores.js'
import { newOwner } from '../support/apiUser.js'
import { TEST_NOW } from '../support/dates.js'
import { scratchEnvironment, startDiskServer } from '../support/diskServer.js'
import { runBackupCommand } from '../support/serverProcess.js'
import { uploadPhoto } from '../support/uploads.js'

const START_TIME = Date.parse(TEST_NOW)

const listBackupNames = async (settings) => (await listBackups(settings)).map(({ name }) => name)

/** Starts the server at `START_TIME + offsetMs` and stops it after its scheduled jobs have run. */
async function runServerOnce(testContext, environment, offsetMs) {
  const now = new Date(START_TIME + offsetMs).toISOString()
  const server = await startDiskServer(testContext, { environment, now })
  await server.stop()
  return server.services.settings
}

test('default settings create a daily backup', async (t) => {
  const settings = await runServerOnce(t, scratchEnvironment({ BACKUP_KEEP: '' }), 0)
  assert.deepEqual(await listBackupNames(settings), ['2027-05-25T12-00-00-000Z-daily'])
})

test('a restart within 24 hours creates no second daily backup', async (t) => {
  const environment = scratchEnvironment({ BACKUP_KEEP: '14' })
  await runServerOnce(t, environment, 0)
  const settings = await runServerOnce(t, environment, 23 * HOUR)
  assert.equal((await listBackups(settings)).length, 1)
})

test('only the newest BACKUP_KEEP daily backups are retained', async (t) => {
  const environment = scratchEnvironment({ BACKUP_KEEP: '2' })
  await runServerOnce(t, environment, 0)
  await runServerOnce(t, environment, DAY)
  const settings = await runServerOnce(t, environment, 2 * DAY)
  assert.deepEqual(await listBackupNames(settings), [
    '2027-05-26T12-00-00-000Z-daily',
    '2027-05-27T12-00-00-000Z-daily',
  ])
})

test('manual backups do not evict daily backups', async (t) => {
  const settings = await runServerOnce(t, scratchEnvironment({ BACKUP_KEEP: '1' }), 0)
  await backUp(settings, 'manual', START_TIME + 1)
  await backUp(settings, 'manual', START_TIME + 2)
  assert.deepEqual(await listBackupNames(settings), [
    '2027-05-25T12-00-00-000Z-daily',
    '2027-05-25T12-00-00-002Z-manual',
  ])
})

test('a failed backup leaves the previous backup in place', async (t) => {
  const settings = await runServerOnce(t, scratchEnvironment({ BACKUP_KEEP: '1' }), 0)
  rmSync(settings.databaseFile)
  await assert.rejects(backUp(settings, 'daily', START_TIME + DAY))
  assert.deepEqual(readdirSync(settings.backupFolder), ['2027-05-25T12-00-00-000Z-daily'])
})

test('a backup interrupted by a crash is not listed', async (t) => {
  const settings = await runServerOnce(t, scratchEnvironment(), 0)
  mkdirSync(plannedBackup(settings, 'daily', START_TIME).partial.folder, { recursive: true })
  assert.deepEqual(await listBackups(settings), [])
})

test('a failed daily backup is retried after one hour', async (t) => {
  const { services } = await startDiskServer(t)
  const settings = { ...services.settings, backupsKept: 14 }
  const unwritableSettings = { ...settings, backupFolder: settings.databaseFile }
  await runChores({ ...services, settings: unwritableSettings, clock: () => START_TIME + DAY })
  await runChores({ ...services, settings, clock: () => START_TIME + DAY + HOUR })
  assert.deepEqual(await listBackupNames(settings), ['2027-05-26T13-00-00-000Z-daily'])
})

test('consecutive backups store an unchanged photo once', async (t) => {
  const server = await startDiskServer(t)
  const fileName = basename(await uploadPhoto(await newOwner(server)))
  const first = await backUp(server.services.settings, 'manual', START_TIME)
  const second = await backUp(server.services.settings, 'manual', START_TIME + 1)
  const getInode = (backup) => statSync(join(backup.photoFolder, fileName)).ino
  assert.equal(getInode(second), getInode(first))
})

test('the backup command fails when DATA_DIR has no database', async () => {
  await assert.rejects(runBackupCommand(scratchEnvironment(), 'backup'), /no database.*DATA_DIR/)
})
