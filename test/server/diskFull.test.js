import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from '../../rules/limits.js'
import { newOwner } from '../support/apiUser.js'
import { startDiskServer } from '../support/diskServer.js'
import { uploadPhoto } from '../support/uploads.js'

// The description is larger than a database page, so saving the item needs a new page.
const LARGE_ITEM = { name: 'Urn', qtyOwned: 1, description: '界'.repeat(LIMITS.longText) }

/** `max_page_count` makes SQLite fail with SQLITE_FULL, as it does on ENOSPC. */
async function startServerWithFullDisk(testContext) {
  const server = await startDiskServer(testContext)
  const owner = await newOwner(server)
  const item = await owner.addItem()
  const { sqlite } = server.services.db
  sqlite.exec('VACUUM')
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`)
  return {
    owner,
    item,
    postLargeItem: () => owner.send('post', '/items', LARGE_ITEM, { 'Idempotency-Key': 'key' }),
    freeDiskSpace: () => sqlite.pragma('max_page_count = 1000000'),
  }
}

test('a write to a full disk returns 507 with a message that names the cause', async (t) => {
  const { postLargeItem } = await startServerWithFullDisk(t)
  const { status, body } = await postLargeItem()
  assert.equal(status, 507)
  assert.match(body.error.message, /disk is full, so nothing was saved/)
})

test('reads return the previous data while the disk is full', async (t) => {
  const { owner, item, postLargeItem } = await startServerWithFullDisk(t)
  await postLargeItem()
  assert.deepEqual((await owner.get('/items')).rows, [item])
})

test('a retry succeeds without a restart once there is disk space', async (t) => {
  const { owner, postLargeItem, freeDiskSpace } = await startServerWithFullDisk(t)
  await postLargeItem()
  freeDiskSpace()
  assert.equal((await postLargeItem()).status, 201)
  assert.equal((await owner.get('/items')).rows.length, 2)
})

test('a photo upload that fails with ENOSPC returns 507', async (t) => {
  const server = await startDiskServer(t)
  const owner = await newOwner(server)
  t.mock.method(server.services.files, 'save', async () => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })
  })
  await assert.rejects(uploadPhoto(owner), /507.*disk_full/)
})

test('a write that exceeds a disk quota returns 507', async (t) => {
  const server = await startDiskServer(t)
  const owner = await newOwner(server)
  t.mock.method(server.services.db, 'write', () => {
    throw Object.assign(new Error('disk I/O error'), { code: 'SQLITE_IOERR_WRITE' })
  })
  await assert.rejects(owner.addItem(), /507.*disk_full/)
})
