import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createItem } from '../../server/catalog/itemActions.js'
import { takeRevision } from '../../server/sync/queries.js'
import { openBusiness } from '../support/business.js'
import { june, TEST_NOW } from '../support/dates.js'

function stockUp({ services: { db } }, { user, workspace }, count) {
  const nextRevision = () => takeRevision(db, workspace.id)
  const call = { db, workspaceId: workspace.id, userId: user.id, at: TEST_NOW, nextRevision }
  return Array.from({ length: count }, () => createItem(call, { name: 'Urn', qtyOwned: 1 }).id)
}

test('paging misses nothing, even what changes between two pages', async (t) => {
  const { server, owner } = await openBusiness(t)
  const ids = stockUp(server, owner, 1200)
  const first = await owner.get('/changes')
  await owner.patch(`/items/${ids[0]}`, { name: 'Tall urn' })
  await owner.delete(`/items/${ids[1]}`)
  const second = await owner.get(`/changes?after=${first.next}`)

  const names = new Map()
  for (const { kind, id, record, deleted } of [...first.rows, ...second.rows]) {
    if (deleted) names.delete(id)
    else if (kind === 'items') names.set(id, record.name)
  }
  assert.deepEqual([...names.keys()], ids.toSpliced(1, 1))
  assert.deepEqual([names.get(ids[0]), second.next], ['Tall urn', null])
  assert.deepEqual((await owner.get(`/changes?after=${second.cursor}`)).rows, [])
})

test('a list gives each record once across its pages', async (t) => {
  const { server, owner } = await openBusiness(t)
  const ids = stockUp(server, owner, 400)
  const first = await owner.get('/items')
  await owner.patch(`/items/${ids[0]}`, { name: 'Tall urn' })
  const second = await owner.get(`/items?after=${first.next}`)
  assert.deepEqual(
    [...first.rows, ...second.rows].map((item) => item.id),
    ids,
  )
  assert.equal(second.next, null)
})

test('each deletion leaves a tombstone, after the records that it changed', async (t) => {
  const { owner } = await openBusiness(t)
  const category = await owner.post('/categories', { name: 'Arches' })
  const item = await owner.addItem({ categoryId: category.id })
  const lines = [{ itemId: item.id, qty: 1 }]
  const doomed = {
    categories: category,
    items: item,
    backdrops: await owner.post('/backdrops', { name: 'Gate', type: 'arch', lines }),
    locations: await owner.post('/locations', { kind: 'aisle', name: 'A1' }),
    synonyms: await owner.post('/synonyms', { terms: ['urn', 'pot'] }),
  }
  const feeds = []
  for (const [kind, { id }] of Object.entries(doomed)) {
    const { cursor } = await owner.get('/changes')
    await owner.delete(`/${kind}/${id}`)
    const { rows } = await owner.get(`/changes?after=${cursor}`)
    feeds.push(rows.map((row) => (row.deleted ? `-${row.kind}` : row.kind)).join(' '))
  }
  assert.deepEqual(feeds, [
    'items -categories',
    'backdrops -items',
    '-backdrops',
    '-locations',
    '-synonyms',
  ])
})

test('a long-finished event travels without its lines, unless it still holds stock', async (t) => {
  const { server, owner } = await openBusiness(t)
  const arch = await owner.addItem()
  for (const count of [{ returnedQty: 1 }, { missingQty: 1 }]) {
    await owner.checkIn(await owner.setStatus(await owner.book(arch, 1), 'out'), count)
  }
  server.setTime(june(60))
  const events = (await owner.get('/changes')).rows.filter((row) => row.kind === 'events')
  assert.deepEqual(
    events.map(({ record }) => record.reservations?.length),
    [undefined, 1],
  )
})
