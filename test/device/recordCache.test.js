import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { ITEM_DEFAULTS } from '../../rules/schemas/catalog.js'
import { createRecordCache } from '../../src/services/recordCache.js'
import { createRecordsStore } from '../../src/store/recordsStore.js'
import { createOfflineDevice, getItem } from '../support/offlineDevice.js'
import { createTestServices } from '../support/testDevice.js'

const PAGE_SIZE = 1000
const SYNCED_AT = 1

const ITEM_FIELDS = {
  ...ITEM_DEFAULTS,
  workspaceId: randomUUID(),
  categoryId: randomUUID(),
  locationId: randomUUID(),
  name: 'Écran doré à trois panneaux',
  description: '金色の屏風。'.repeat(25),
  photoUrls: Array(3).fill(`/photos/${'0'.repeat(32)}.jpg`),
  searchTokens: Array(20).fill('token'),
}

const createServices = () => createTestServices({ url: '' })
const createItemIds = (count) => Array.from({ length: count }, () => randomUUID())

async function openRecords(services) {
  const recordsStore = createRecordsStore(createRecordCache(services, 'user/workspace'))
  await recordsStore.loadRecords()
  return recordsStore
}

/** Applies a new revision of each item, in pages like those of `GET /changes`. */
async function pullItems(recordsStore, itemIds, fields = ITEM_FIELDS) {
  for (let offset = 0; offset < itemIds.length; offset += PAGE_SIZE) {
    const rows = itemIds.slice(offset, offset + PAGE_SIZE).map((id, index) => {
      const revision = recordsStore.getSyncState().cursor + index + 1
      return { kind: 'items', id, revision, record: { ...fields, id, revision } }
    })
    const cursor = rows.at(-1).revision
    const next = offset + PAGE_SIZE < itemIds.length ? cursor : null
    await recordsStore.applyPage({ rows, cursor, next, epoch: 'epoch' }, SYNCED_AT)
  }
}

async function createCachedCatalog(itemCount) {
  const services = createServices()
  const recordsStore = await openRecords(services)
  const itemIds = createItemIds(itemCount)
  await pullItems(recordsStore, itemIds)
  return { services, recordsStore, itemIds }
}

test('50,000 items are restored within Android’s storage limits', async () => {
  const { services } = await createCachedCatalog(50_000)
  const restored = await openRecords(services)
  assert.equal(restored.getState().items.size, 50_000)
})

test('an item is cached without its searchTokens', async () => {
  const { services, itemIds } = await createCachedCatalog(1)
  const restored = await openRecords(services)
  assert.equal('searchTokens' in restored.getState().items.get(itemIds[0]), false)
})

test('repeated changes of one item do not grow the cache without bound', async () => {
  const { services, recordsStore, itemIds } = await createCachedCatalog(1)
  for (let count = 0; count < 500; count += 1) await pullItems(recordsStore, itemIds)
  assert.ok(services.storage.jsonByKey.size < 70)
})

test('compaction succeeds when storage has room for only one copy', async () => {
  const { services, recordsStore, itemIds } = await createCachedCatalog(1000)
  services.storage.setFreeBytes(services.storage.getUsedBytes() / 2)
  for (const itemId of itemIds.slice(0, 200)) await pullItems(recordsStore, [itemId])
  const restored = await openRecords(services)
  assert.deepEqual(restored.getState().items, recordsStore.getState().items)
})

test('a write that fills storage leaves no partial chunks', async () => {
  const { services, recordsStore } = await createCachedCatalog(10)
  const expectedBytes = services.storage.getUsedBytes()
  services.storage.setFreeBytes(500_000)
  await pullItems(recordsStore, createItemIds(1000))
  assert.equal(services.storage.getUsedBytes(), expectedBytes)
})

test('records that cannot be stored are shown with isPersisted false', async () => {
  const { services, recordsStore } = await createCachedCatalog(10)
  services.storage.setFreeBytes(0)
  await pullItems(recordsStore, createItemIds(5))
  const { items, isPersisted } = recordsStore.getState()
  assert.deepEqual({ itemCount: items.size, isPersisted }, { itemCount: 15, isPersisted: false })
})

test('a record that Android could not read back is not stored', async () => {
  const { services, recordsStore } = await createCachedCatalog(10)
  await pullItems(recordsStore, createItemIds(1), { description: '金'.repeat(1_000_000) })
  const restored = await openRecords(services)
  assert.equal(restored.getState().items.size, 10)
})

test('a cache with a missing chunk is not shown as a smaller catalog', async () => {
  const { services } = await createCachedCatalog(1000)
  const [chunkKey] = await services.storage.listKeys('cache/user/workspace/chunk/')
  await services.storage.removeKeys([chunkKey])
  const restored = await openRecords(services)
  assert.equal(restored.getState().isReady, false)
})

test('a new server epoch removes the records that a restored backup lacks', async (t) => {
  const { network, replica, item } = await createOfflineDevice(t)
  network.interceptRequests(async (request, forwardRequest) => {
    const page = await forwardRequest(request)
    return { ...page, epoch: 'restored', rows: page.rows.filter(({ id }) => id !== item.id) }
  })
  await replica.syncChanges()
  assert.equal(getItem(replica, item.id), undefined)
})
