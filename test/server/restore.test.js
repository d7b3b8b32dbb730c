import assert from 'node:assert/strict'
import { rmSync, writeFileSync } from 'node:fs'
import { test } from 'node:test'
import { backUp } from '../../server/backups/backUp.js'
import { withDatabase } from '../../server/backups/copies.js'
import { restore } from '../../server/backups/restore.js'
import { backupIn, listBackups } from '../../server/backups/shelf.js'
import { createBackendClient } from '../../src/services/backendClient.js'
import { apiClient, newOwner } from '../support/apiUser.js'
import { TEST_NOW } from '../support/dates.js'
import { scratchEnvironment, startDiskServer } from '../support/diskServer.js'
import { createRange, fetchAllRows } from '../support/reliability/requests.js'
import { runBackupCommand } from '../support/serverProcess.js'
import { createSignedInDevice, createTestServices } from '../support/testDevice.js'
import { uploadPhoto } from '../support/uploads.js'

const NOW = Date.parse(TEST_NOW)
const WRITER_COUNT = 4

const listItemNames = async (client) => (await client.get('/items')).rows.map(({ name }) => name)

/** Returns a running server with two items, of which only "Before" is in `backup`. */
async function createBackupBetweenWrites(testContext) {
  const server = await startDiskServer(testContext)
  const { settings } = server.services
  const owner = await newOwner(server)
  const item = await owner.addItem({ name: 'Before', photoUrls: [await uploadPhoto(owner)] })
  const event = await owner.book(item, 1)
  const backup = await backUp(settings, 'manual', NOW)
  await owner.addItem({ name: 'After' })
  return { server, settings, owner, item, event, backup }
}

/** Starts a server on `environment` and returns a client that uses the session of `user`. */
async function reconnectUser(testContext, { environment }, { token }) {
  const server = await startDiskServer(testContext, { environment })
  return { ...apiClient(server, token), token, server }
}

/** Runs `task` while clients add items with photos. Returns the items acknowledged before it. */
async function runUnderWriteLoad(owner, task) {
  const addItemWithPhoto = async () => owner.addItem({ photoUrls: [await uploadPhoto(owner)] })
  const earlierItems = await Promise.all(createRange(WRITER_COUNT).map(addItemWithPhoto))
  let isTaskRunning = true
  const writers = createRange(WRITER_COUNT).map(async () => {
    while (isTaskRunning) await addItemWithPhoto()
  })
  try {
    await task()
  } finally {
    isTaskRunning = false
  }
  await Promise.all(writers)
  return earlierItems
}

test('a backup taken under load restores every item with its photo on a new machine', async (t) => {
  const server = await startDiskServer(t)
  const owner = await newOwner(server)
  const earlierItems = await runUnderWriteLoad(owner, () =>
    runBackupCommand(server.environment, 'backup'),
  )
  const [backup] = await listBackups(server.services.settings)
  const environment = scratchEnvironment()
  await runBackupCommand(environment, 'restore', backup.folder)

  const client = await reconnectUser(t, { environment }, owner)
  for (const item of earlierItems) assert.deepEqual(await client.get(`/items/${item.id}`), item)
  for (const { photoUrls } of await fetchAllRows(client, '/items')) {
    assert.equal((await fetch(client.server.url + photoUrls[0], { method: 'HEAD' })).status, 200)
  }
})

test('a restore discards the writes made after the backup', async (t) => {
  const { server, settings, owner, backup } = await createBackupBetweenWrites(t)
  await server.stop()
  await restore(settings, backup, NOW)
  assert.deepEqual(await listItemNames(await reconnectUser(t, server, owner)), ['Before'])
})

test('a restore can be undone from the backup that it creates', async (t) => {
  const { server, settings, owner, backup } = await createBackupBetweenWrites(t)
  await server.stop()
  const { replaced } = await restore(settings, backup, NOW)
  await restore(settings, backupIn(replaced), NOW + 1)
  assert.deepEqual(await listItemNames(await reconnectUser(t, server, owner)), ['Before', 'After'])
})

test('a restore replaces a corrupt database', async (t) => {
  const { server, settings, owner, backup } = await createBackupBetweenWrites(t)
  await server.stop()
  writeFileSync(settings.databaseFile, 'corrupt'.repeat(1000))
  await restore(settings, backup, NOW)
  assert.deepEqual(await listItemNames(await reconnectUser(t, server, owner)), ['Before'])
})

test('a restore recreates a deleted photo directory', async (t) => {
  const { server, settings, owner, item, backup } = await createBackupBetweenWrites(t)
  await server.stop()
  rmSync(settings.photoFolder, { recursive: true })
  await restore(settings, backup, NOW)
  const client = await reconnectUser(t, server, owner)
  assert.equal((await fetch(client.server.url + item.photoUrls[0])).status, 200)
})

test('a receipt number issued after the backup is not reused after a restore', async (t) => {
  const { server, settings, owner, event, backup } = await createBackupBetweenWrites(t)
  await owner.post(`/events/${event.id}/receipts`, {})
  await server.stop()
  await restore(settings, backup, NOW)
  const client = await reconnectUser(t, server, owner)
  assert.equal((await client.post(`/events/${event.id}/receipts`, {})).number, 2)
})

test('a device drops the records that a restore discarded', async (t) => {
  const { server, settings, owner, backup } = await createBackupBetweenWrites(t)
  const services = createTestServices(server)
  await createSignedInDevice(server, owner, services)
  await server.stop()
  await restore(settings, backup, NOW)
  const client = await reconnectUser(t, server, owner)
  // This write reuses the revision number that the device has as its cursor.
  await client.post('/items', { name: 'Newest', qtyOwned: 1 })

  const backendClient = createBackendClient(client.server.url)
  const { replica } = await createSignedInDevice(client.server, client, {
    ...services,
    backendClient,
  })
  const itemNames = [...replica.recordsStore.getState().items.values()].map(({ name }) => name)
  assert.deepEqual(itemNames, ['Before', 'Newest'])
})

test('the restore command fails while the server is running', async (t) => {
  const { server, backup } = await createBackupBetweenWrites(t)
  await assert.rejects(
    runBackupCommand(server.environment, 'restore', backup.name),
    /Stop the server/,
  )
})

test('the restore command lists the backups when it has no argument', async (t) => {
  const { server, backup } = await createBackupBetweenWrites(t)
  await assert.rejects(runBackupCommand(server.environment, 'restore'), new RegExp(backup.name))
})

test('a corrupt backup is rejected', async (t) => {
  const { server, settings, backup } = await createBackupBetweenWrites(t)
  await server.stop()
  writeFileSync(backup.databaseFile, 'corrupt'.repeat(1000))
  await assert.rejects(restore(settings, backup, NOW), /damaged/)
})

test('a backup from a newer release is rejected', async (t) => {
  const { server, settings, backup } = await createBackupBetweenWrites(t)
  await server.stop()
  await withDatabase(backup.databaseFile, (sqlite) => sqlite.pragma('user_version = 9999'))
  await assert.rejects(restore(settings, backup, NOW), /newer Festoon/)
})
