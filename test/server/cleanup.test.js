import assert from 'node:assert/strict'
import { readdirSync, utimesSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time.js'
import { runChores } from '../../server/chores.js'
import { openBusiness } from '../support/business.js'
import { TEST_NOW } from '../support/dates.js'
import { uploadPhoto } from '../support/uploads.js'

const START_TIME = Date.parse(TEST_NOW)
const WITHOUT_BACKUPS = { environment: { BACKUP_KEEP: '0' } }

async function runCleanupOnDays(server, ...dayOffsets) {
  for (const dayOffset of dayOffsets) {
    server.setTime(toIso(START_TIME + dayOffset * DAY))
    await runChores(server.services)
  }
}

const getPhotoStatus = async (server, url) => (await fetch(server.url + url)).status

function writeOrphanFile({ services }, offsetMs) {
  const filePath = join(services.files.folder, `${'a'.repeat(32)}.jpg`)
  const modifiedAt = new Date(START_TIME + offsetMs)
  writeFileSync(filePath, 'jpeg')
  utimesSync(filePath, modifiedAt, modifiedAt)
}

const PHOTO_REFERENCES = {
  'an item': (owner, url) => owner.addItem({ photoUrls: [url] }),
  'a backdrop': (owner, url) =>
    owner.post('/backdrops', { name: 'Arch', type: 'arch', coverUrl: url }),
  'the workspace': (owner, url) => owner.patch('/workspace', { logoUrl: url }),
  async 'a damage report'(owner, url) {
    const event = await owner.book(await owner.addItem(), 1)
    await owner.setStatus(event, 'out')
    await owner.checkIn(event, { damagedQty: 1, damagePhotoUrl: url })
  },
  async 'a saved receipt only'(owner, url) {
    const event = await owner.book(await owner.addItem(), 1)
    await owner.patch('/workspace', { logoUrl: url })
    await owner.post(`/events/${event.id}/receipts`, {})
    await owner.patch('/workspace', { logoUrl: null })
  },
}

for (const [recordName, addReference] of Object.entries(PHOTO_REFERENCES)) {
  test(`a photo referenced by ${recordName} is retained`, async (t) => {
    const { server, owner } = await openBusiness(t, WITHOUT_BACKUPS)
    const url = await uploadPhoto(owner)
    await addReference(owner, url)
    await runCleanupOnDays(server, 0, 365)
    assert.equal(await getPhotoStatus(server, url), 200)
  })
}

test('an unreferenced photo is retained for 89 days', async (t) => {
  const { server, owner } = await openBusiness(t, WITHOUT_BACKUPS)
  const url = await uploadPhoto(owner)
  await runCleanupOnDays(server, 0, 89)
  assert.equal(await getPhotoStatus(server, url), 200)
})

test('an unreferenced photo and its thumbnail are deleted after 90 days', async (t) => {
  const { server, owner } = await openBusiness(t, WITHOUT_BACKUPS)
  await uploadPhoto(owner)
  await runCleanupOnDays(server, 0, 90)
  assert.deepEqual(readdirSync(server.services.files.folder), [])
})

test('a photo that is referenced again within 90 days is retained', async (t) => {
  const { server, owner } = await openBusiness(t, WITHOUT_BACKUPS)
  const url = await uploadPhoto(owner)
  await runCleanupOnDays(server, 0)
  await owner.addItem({ photoUrls: [url] })
  await runCleanupOnDays(server, 90)
  assert.equal(await getPhotoStatus(server, url), 200)
})

test('a photo file without a database row is deleted', async (t) => {
  const { server } = await openBusiness(t, WITHOUT_BACKUPS)
  writeOrphanFile(server, HOUR)
  await runCleanupOnDays(server, 1)
  assert.deepEqual(readdirSync(server.services.files.folder), [])
})

test('the file of an upload in progress is retained', async (t) => {
  const { server } = await openBusiness(t, WITHOUT_BACKUPS)
  writeOrphanFile(server, DAY - MINUTE)
  await runCleanupOnDays(server, 1)
  assert.equal(readdirSync(server.services.files.folder).length, 1)
})

test('a server that starts without its database retains the existing photo files', async (t) => {
  const { server } = await openBusiness(t, WITHOUT_BACKUPS)
  writeOrphanFile(server, -DAY)
  await runCleanupOnDays(server, 1)
  assert.equal(readdirSync(server.services.files.folder).length, 1)
})

test('an idempotency key still replays its response after 89 days', async (t) => {
  const { server, owner } = await openBusiness(t, WITHOUT_BACKUPS)
  const addCategory = () =>
    owner.post('/categories', { name: 'Urns' }, { 'Idempotency-Key': 'key' })
  const category = await addCategory()
  await runCleanupOnDays(server, 89)
  assert.deepEqual(await addCategory(), category)
})

test('a stored response is deleted after 90 days', async (t) => {
  const { server, owner } = await openBusiness(t, WITHOUT_BACKUPS)
  await owner.post('/categories', { name: 'Urns' }, { 'Idempotency-Key': 'key' })
  await runCleanupOnDays(server, 91)
  assert.deepEqual(server.services.db.all('SELECT * FROM replies'), [])
})
