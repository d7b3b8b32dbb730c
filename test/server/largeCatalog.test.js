import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openBusiness } from '../support/business.js'
import { june } from '../support/dates.js'
import { importFile, listRecords, previewFile } from '../support/imports.js'

// More than two batches of iterateItemBatches.
const ITEM_COUNT = 1050
const ITEM_ROWS = Array.from({ length: ITEM_COUNT }, (_, index) => `Vase ${index},5`)
const CATALOG_CSV = ['Name,Quantity', ...ITEM_ROWS].join('\n')

/** Imports the catalog, and books every unit of its last item. */
async function setUpLargeCatalog(testContext) {
  const { owner } = await openBusiness(testContext)
  await importFile(owner, CATALOG_CSV)
  const lastItem = (await listRecords(owner, '/items')).at(-1)
  await owner.book(lastItem, 2)
  await owner.book(lastItem, 3)
  return { owner, lastItem }
}

test('availability counts every item of a large catalog once', async (t) => {
  const { owner } = await setUpLargeCatalog(t)
  const { rows } = await owner.get(`/availability?from=${june(10)}&to=${june(11)}`)
  assert.deepEqual(
    rows.map((row) => row.available),
    [...Array(ITEM_COUNT - 1).fill(5), 0],
  )
})

test('an import matches every item of a large catalog', async (t) => {
  const { owner } = await setUpLargeCatalog(t)
  assert.equal((await previewFile(owner, CATALOG_CSV)).counts.unchanged, ITEM_COUNT)
})

test('the stock report reaches the last item of a large catalog', async (t) => {
  const { owner, lastItem } = await setUpLargeCatalog(t)
  const { buyNext } = await owner.get('/insights/stock')
  assert.deepEqual(
    buyNext.map((row) => row.itemId),
    [lastItem.id],
  )
})
