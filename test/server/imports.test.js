import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newMember, newOwner } from '../support/apiUser.js'
import { openBusiness } from '../support/business.js'
import {
  importFile,
  listItems,
  listItemValues,
  listRecords,
  previewFile,
  readSample,
} from '../support/imports.js'

const CLEAN_SAMPLE = readSample('clean')
const FIVE_ARCHES = 'Name,Quantity\nGold arch,5'

const listQuantities = async (user) => (await listItemValues(user, ['qtyOwned'])).flat()

async function countCatalogRecords(user) {
  const paths = ['/items', '/categories', '/locations']
  return (await Promise.all(paths.map((path) => listRecords(user, path)))).flat().length
}

/** Imports the clean sample. Returns its first `item` and a function that undoes the import. */
async function setUpImport(t) {
  const { owner } = await openBusiness(t)
  const { id } = await importFile(owner, CLEAN_SAMPLE)
  const [item] = await listItems(owner)
  return { owner, id, item, undoImport: () => owner.post(`/imports/${id}/undo`) }
}

test('a preview does not change the catalog', async (t) => {
  const { owner } = await openBusiness(t)
  await previewFile(owner, CLEAN_SAMPLE)
  assert.equal(await countCatalogRecords(owner), 0)
})

test('a member can import', async (t) => {
  const { server, owner } = await openBusiness(t)
  const { counts } = await importFile(await newMember(server, owner), CLEAN_SAMPLE)
  assert.deepEqual(counts, { new: 4, updated: 0, unchanged: 0, flagged: 0, leftOut: 0 })
})

test('an imported item has the same search tokens as a saved one', async (t) => {
  const { owner, item } = await setUpImport(t)
  const savedItem = await owner.patch(`/items/${item.id}`, { qtyOwned: 3 })
  assert.deepEqual(item.searchTokens, savedItem.searchTokens)
})

test('every imported record reaches devices with its own revision', async (t) => {
  const { owner } = await openBusiness(t)
  const { cursor } = await owner.get('/changes')
  await importFile(owner, CLEAN_SAMPLE)
  const { rows } = await owner.get(`/changes?after=${cursor}`)
  assert.equal(new Set(rows.map((row) => row.revision)).size, await countCatalogRecords(owner))
})

test('a failure on the last row leaves nothing imported', async (t) => {
  const { server, owner } = await openBusiness(t)
  server.services.log.level = 'silent'
  server.services.db.sqlite.exec(`CREATE TRIGGER failInsert BEFORE INSERT ON items
    WHEN new.name = 'Flower wall' BEGIN SELECT RAISE(ABORT, 'injected failure'); END`)
  await assert.rejects(importFile(owner, CLEAN_SAMPLE), /500/)
  assert.equal(await countCatalogRecords(owner), 0)
})

test('an empty commit uses the corrected columns', async (t) => {
  const { owner } = await openBusiness(t)
  const { id } = await previewFile(owner, 'Name,Quantity,Counted\nUrn,2,7')
  await owner.patch(`/imports/${id}`, { fields: ['name', null, 'qtyOwned'] })
  await owner.post(`/imports/${id}/commit`, {})
  assert.deepEqual(await listQuantities(owner), [7])
})

test('a file without a name column cannot be committed', async (t) => {
  const { owner } = await openBusiness(t)
  await assert.rejects(importFile(owner, 'Urn,2\nVase,3'), /400.*column that has the item names/)
})

test('a file without a header imports its first row once columns are chosen', async (t) => {
  const { owner } = await openBusiness(t)
  await importFile(owner, 'Urn,2\nVase,3', { fields: ['name', 'qtyOwned'] })
  assert.deepEqual(await listQuantities(owner), [2, 3])
})

test('a retried commit returns its first response', async (t) => {
  const { owner } = await openBusiness(t)
  const { id } = await previewFile(owner, CLEAN_SAMPLE)
  const sendCommit = () => owner.post(`/imports/${id}/commit`, {}, { 'Idempotency-Key': 'commit' })
  assert.deepEqual(await sendCommit(), await sendCommit())
})

test('two simultaneous imports of one file add its items once', async (t) => {
  const { owner } = await openBusiness(t)
  const csv = ['Name', ...Array.from({ length: 1000 }, (_, index) => `Urn ${index}`)].join('\n')
  const previews = await Promise.all([previewFile(owner, csv), previewFile(owner, csv)])
  await Promise.all(previews.map(({ id }) => owner.post(`/imports/${id}/commit`, {})))
  assert.equal((await listItems(owner)).length, 1000)
})

test('an edit made after the preview survives the commit', async (t) => {
  const { owner } = await openBusiness(t)
  const item = await owner.addItem({ qtyOwned: 4 })
  const { id } = await previewFile(owner, 'Name,Price\nGold arch,175')
  await owner.patch(`/items/${item.id}`, { qtyOwned: 3 })
  await owner.post(`/imports/${id}/commit`, {})
  assert.deepEqual(await listItemValues(owner, ['qtyOwned', 'rentalPrice']), [[3, '175.00']])
})

test('an existing quantity is kept without a confirmation', async (t) => {
  const { owner } = await openBusiness(t)
  await owner.addItem({ qtyOwned: 2 })
  await importFile(owner, FIVE_ARCHES)
  assert.deepEqual(await listQuantities(owner), [2])
})

test('a confirmed quantity is changed', async (t) => {
  const { owner } = await openBusiness(t)
  await owner.addItem({ qtyOwned: 2 })
  await importFile(owner, FIVE_ARCHES, { confirmedRowNumbers: [2] })
  assert.deepEqual(await listQuantities(owner), [5])
})

test('the commit names the items whose quantity it lowered', async (t) => {
  const { owner } = await openBusiness(t)
  const item = await owner.addItem({ qtyOwned: 9 })
  const { loweredItemIds } = await importFile(owner, FIVE_ARCHES, { confirmedRowNumbers: [2] })
  assert.deepEqual(loweredItemIds, [item.id])
})

test('the undo names the items whose longer turnaround it restored', async (t) => {
  const { owner } = await openBusiness(t)
  const item = await owner.addItem({ name: 'Gold arch', turnaroundHours: 48 })
  const { id } = await importFile(owner, 'Name,Turnaround hours\nGold arch,2')
  const { loweredItemIds } = await owner.post(`/imports/${id}/undo`)
  assert.deepEqual(loweredItemIds, [item.id])
})

test('a confirmation does not overwrite a quantity that changed after the preview', async (t) => {
  const { owner } = await openBusiness(t)
  const item = await owner.addItem({ qtyOwned: 4 })
  const { id } = await previewFile(owner, FIVE_ARCHES)
  await owner.patch(`/items/${item.id}`, { qtyOwned: 3 })
  const commit = owner.post(`/imports/${id}/commit`, { confirmedRowNumbers: [2] })
  await assert.rejects(commit, /409.*preview_stale/)
})

test('another workspace’s import is not found', async (t) => {
  const { server, owner } = await openBusiness(t)
  const otherOwner = await newOwner(server)
  const { id } = await previewFile(owner, CLEAN_SAMPLE)
  await assert.rejects(otherOwner.patch(`/imports/${id}`, {}), /404/)
  await assert.rejects(otherOwner.post(`/imports/${id}/commit`, {}), /404/)
  await assert.rejects(otherOwner.post(`/imports/${id}/undo`), /404/)
})

test('a Festoon ID from another workspace does not reach that item', async (t) => {
  const { server, owner } = await openBusiness(t)
  const item = await owner.addItem()
  await importFile(await newOwner(server), `Festoon ID,Name\n${item.id},Renamed`)
  assert.deepEqual(await owner.get(`/items/${item.id}`), item)
})

test('a day-old preview is deleted by the next upload', async (t) => {
  const { server, owner } = await openBusiness(t, { now: '2027-05-01T00:00:00.000Z' })
  const { id } = await previewFile(owner, CLEAN_SAMPLE)
  server.setTime('2027-05-02T00:00:01.000Z')
  await previewFile(owner, CLEAN_SAMPLE)
  await assert.rejects(owner.post(`/imports/${id}/commit`, {}), /404/)
})

test('undo removes the items, categories and locations that the import added', async (t) => {
  const { owner, undoImport } = await setUpImport(t)
  await undoImport()
  assert.equal(await countCatalogRecords(owner), 0)
})

test('undo sends devices a tombstone for each removed record', async (t) => {
  const { owner, undoImport } = await setUpImport(t)
  const recordCount = await countCatalogRecords(owner)
  await undoImport()
  const { rows } = await owner.get('/changes')
  assert.equal(rows.filter((row) => row.deleted).length, recordCount)
})

test('undo restores the items that the import updated', async (t) => {
  const { owner } = await openBusiness(t)
  await owner.addItem({ qtyOwned: 7, rentalPrice: '90.00', description: 'Bent', tags: ['old'] })
  const expected = await listItemValues(owner)
  const { id } = await importFile(owner, CLEAN_SAMPLE, { confirmedRowNumbers: [2] })
  await owner.post(`/imports/${id}/undo`)
  assert.deepEqual(await listItemValues(owner), expected)
})

test('undo leaves an item uncategorised when its old category was deleted', async (t) => {
  const { owner } = await openBusiness(t)
  const category = await owner.post('/categories', { name: 'Frames' })
  await owner.addItem({ categoryId: category.id })
  const { id } = await importFile(owner, CLEAN_SAMPLE)
  await owner.delete(`/categories/${category.id}`)
  await owner.post(`/imports/${id}/undo`)
  assert.deepEqual(await listItemValues(owner, ['categoryId']), [[null]])
})

test('undo keeps an imported category and location that another item uses', async (t) => {
  const { owner, item, undoImport } = await setUpImport(t)
  await owner.addItem({
    name: 'Moon arch',
    categoryId: item.categoryId,
    locationId: item.locationId,
  })
  await undoImport()
  assert.deepEqual(await listItemValues(owner, ['category', 'location']), [['Arches', 'A1-S2-B3']])
})

test('undo is refused once an imported item is edited', async (t) => {
  const { owner, item, undoImport } = await setUpImport(t)
  await owner.patch(`/items/${item.id}`, { description: 'Repainted' })
  await assert.rejects(undoImport(), /409.*Gold arch has been changed/)
})

test('undo is refused once an imported item is booked', async (t) => {
  const { owner, item, undoImport } = await setUpImport(t)
  await owner.book(item, 1)
  await assert.rejects(undoImport(), /409.*Gold arch is now in an event/)
})

test('an import cannot be undone twice', async (t) => {
  const { undoImport } = await setUpImport(t)
  await undoImport()
  await assert.rejects(undoImport(), /409.*not_committed/)
})

test('the history lists finished imports and no previews', async (t) => {
  const { owner, id } = await setUpImport(t)
  await previewFile(owner, FIVE_ARCHES)
  const { rows } = await owner.get('/imports')
  assert.deepEqual(
    rows.map((row) => [row.id, row.fileName, row.status]),
    [[id, 'stock.csv', 'committed']],
  )
})
