// Writes test/fixtures/releases/<version>: a data directory and a device's storage, which every
// later release must still open. Run it once per release: node test/support/createReleaseFixture.js
import { randomUUID } from 'node:crypto'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import pino from 'pino'
import { readSettings } from '../../server/settings.js'
import { startServer } from '../../server/start.js'
import { createLocalPhotoName } from '../../src/services/placeholders.js'
import { itemEdits } from '../../src/services/requests/itemRequests.js'
import { buildPullEdit } from '../../src/services/requests/warehouseRequests.js'
import { newMember, newOwner } from './apiUser.js'
import { june, TEST_NOW } from './dates.js'
import { createSignedInDevice, createTestServices } from './testDevice.js'
import { plainPicture, uploadPhoto } from './uploads.js'

const LIST_PATHS = [
  '/members',
  '/categories',
  '/locations',
  '/synonyms',
  '/items',
  '/backdrops',
  '/events',
]

async function createRecords(owner) {
  const photoUrl = await uploadPhoto(owner)
  await owner.patch('/workspace', { taxPct: 8, logoUrl: photoUrl })
  await owner.post('/synonyms', { terms: ['arch', 'arbour'] })
  const category = await owner.post('/categories', { name: 'Arches' })
  const location = await owner.post('/locations', { name: 'A1', kind: 'aisle' })
  const item = await owner.addItem({
    qtyOwned: 10,
    photoUrls: [photoUrl],
    categoryId: category.id,
    locationId: location.id,
  })
  const lines = [{ itemId: item.id, qty: 4 }]
  const backdrop = await owner.post('/backdrops', { name: 'Stage', type: 'stage', lines })
  const bookedEvent = await owner.addEvent({ backdropId: backdrop.id })
  const returnedEvent = await owner.book(item, 3, { name: 'Gala' })
  await owner.setStatus(returnedEvent, 'out')
  await owner.checkIn(returnedEvent, { returnedQty: 1, damagedQty: 1, missingQty: 1 })
  const receipt = await owner.post(`/events/${returnedEvent.id}/receipts`, {})
  return { item, bookedEvent, receipt }
}

async function recordResponses(owner, { receipt }) {
  const paths = [
    ...LIST_PATHS,
    '/workspace',
    `/receipts/${receipt.id}`,
    `/events/${receipt.eventId}/history`,
    `/availability?from=${june(10)}&to=${june(11)}`,
  ]
  return Object.fromEntries(
    await Promise.all(paths.map(async (path) => [path, await owner.get(path)])),
  )
}

/** Queues three edits without sending them, and returns everything that the device has stored. */
async function recordDevice(server, owner, { item, bookedEvent }) {
  const services = createTestServices(server)
  const { replica } = await createSignedInDevice(server, owner, services)
  const photoName = createLocalPhotoName(randomUUID())
  const photoBytes = await plainPicture(8, 8).jpeg().toBuffer()
  const edits = [
    itemEdits.patchItem(item, { description: 'Edited offline' }),
    itemEdits.createItem(randomUUID(), {
      name: 'Added offline',
      qtyOwned: 1,
      photoUrls: [photoName],
    }),
    buildPullEdit(bookedEvent, bookedEvent.reservations[0], 2),
  ]
  await replica.outboxStore.addEdits(edits)
  return {
    token: owner.token,
    valuesByKey: Object.fromEntries(
      [...services.storage.jsonByKey].map(([key, json]) => [key, JSON.parse(json)]),
    ),
    base64ByPhotoName: { [photoName]: photoBytes.toString('base64') },
  }
}

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)))
const outputDirectory = fileURLToPath(new URL(`../fixtures/releases/${version}`, import.meta.url))
const writeJson = (fileName, value) =>
  writeFileSync(join(outputDirectory, fileName), `${JSON.stringify(value, null, 2)}\n`)

// Fails if the directory exists, because a released fixture must never change.
mkdirSync(outputDirectory)
const { port, stop } = await startServer({
  settings: readSettings({
    HOST: '127.0.0.1',
    PORT: '0',
    BACKUP_KEEP: '0',
    DATA_DIR: join(outputDirectory, 'data'),
  }),
  mailer: null,
  log: pino(),
  clock: () => Date.parse(TEST_NOW),
})
const server = { url: `http://127.0.0.1:${port}` }
const owner = await newOwner(server, { email: 'owner@example.com' })
await newMember(server, owner, 'member@example.com')
const records = await createRecords(owner)
writeJson('device.json', await recordDevice(server, owner, records))
writeJson('responses.json', await recordResponses(owner, records))
await stop()
