import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openBusiness } from '../support/business.js'

async function addBin(owner, names) {
  let parentId = null
  for (const [depth, kind] of ['aisle', 'shelf', 'bin'].entries()) {
    parentId = (await owner.post('/locations', { kind, name: names[depth], parentId })).id
  }
  return owner.get(`/locations/${parentId}`)
}

test('an edit changes only the fields that it sends, so it can’t undo a write-off', async (t) => {
  const { owner } = await openBusiness(t)
  const arch = await owner.addItem({ qtyOwned: 1, tags: ['gold'], turnaroundHours: 4 })
  const event = await owner.setStatus(await owner.book(arch, 1), 'out')
  await owner.checkIn(event, { missingQty: 1 })
  await owner.post(`/events/${event.id}/write-offs`, { reservationId: event.reservations[0].id })

  const { qtyOwned, tags, turnaroundHours, rentalPrice } = await owner.patch(`/items/${arch.id}`, {
    description: 'Round',
  })
  assert.deepEqual([qtyOwned, tags, turnaroundHours, rentalPrice], [0, ['gold'], 4, '150.00'])
  await assert.rejects(owner.book(arch, 1), /"short"/)
})

test('an item can’t be deleted while booked or missing; past events keep its name', async (t) => {
  const { owner } = await openBusiness(t)
  const arch = await owner.addItem()
  const lines = [{ itemId: arch.id, qty: 1 }]
  const backdrop = await owner.post('/backdrops', { name: 'Gate', type: 'arch', lines })
  const event = await owner.book(arch, 1)
  const remove = () => owner.delete(`/items/${arch.id}`)

  await assert.rejects(remove, /"in_use"/)
  await owner.checkIn(await owner.setStatus(event, 'out'), { missingQty: 1 })
  await assert.rejects(remove, /"in_use"/)
  await owner.post(`/events/${event.id}/found`, { reservationId: event.reservations[0].id, qty: 1 })
  await remove()

  await assert.rejects(owner.book(arch, 1), /gave 404/)
  assert.deepEqual((await owner.get('/items')).rows, [])
  assert.deepEqual((await owner.get(`/backdrops/${backdrop.id}`)).lines, [])
  assert.equal((await owner.get(`/events/${event.id}`)).reservations[0].itemName, 'Gold arch')
})

test('category names are unique whatever their case, and their items follow them', async (t) => {
  const { owner } = await openBusiness(t)
  const category = await owner.post('/categories', { name: 'Décor' })
  const item = await owner.addItem({ categoryId: category.id })
  const { error } = (await owner.send('post', '/categories', { name: ' DE\u0301COR ' })).body
  assert.deepEqual([error.code, error.existingId], ['name_taken', category.id])

  await owner.patch(`/categories/${category.id}`, { name: 'Ceremony' })
  assert.ok((await owner.get(`/items/${item.id}`)).searchTokens.includes('ceremony'))
  await owner.delete(`/categories/${category.id}`)
  const { categoryId, searchTokens } = await owner.get(`/items/${item.id}`)
  assert.deepEqual([categoryId, searchTokens.includes('ceremony')], [null, false])
})

test('locations nest as aisle, shelf and bin, with names unique among siblings', async (t) => {
  const { owner } = await openBusiness(t)
  const bin = await addBin(owner, ['A1', 'S2', 'B3'])
  await addBin(owner, ['A2', 'S2', 'B3'])
  const add = (kind, name, parentId) => owner.post('/locations', { kind, name, parentId })

  await assert.rejects(add('bin', ' b3', bin.parentId), /"name_taken"/)
  await assert.rejects(add('aisle', 'a1'), /"name_taken"/)
  await assert.rejects(add('bin', 'Loose'), /"parentId"/)
  await assert.rejects(add('bin', 'Inner', bin.id), /"parentId"/)
})

test('a location is deleted only once it holds no items and no other location', async (t) => {
  const { owner } = await openBusiness(t)
  const bin = await addBin(owner, ['A1', 'S2', 'B3'])
  const item = await owner.addItem({ locationId: bin.id })
  for (const id of [bin.id, bin.parentId]) {
    await assert.rejects(owner.delete(`/locations/${id}`), /"in_use"/)
  }
  await owner.post('/items/move', { itemIds: [item.id], locationId: null })
  for (const id of [bin.id, bin.parentId]) await owner.delete(`/locations/${id}`)
  assert.equal((await owner.get('/locations')).rows.length, 1)
})

test('a backdrop keeps its lines in order, and deleting it leaves deployed lines', async (t) => {
  const { owner } = await openBusiness(t)
  const items = [await owner.addItem(), await owner.addItem(), await owner.addItem()]
  const lines = items.map((item) => ({ itemId: item.id, qty: 1 }))
  const { id } = await owner.post('/backdrops', { name: 'Gate', type: 'arch', lines })

  await owner.patch(`/backdrops/${id}`, { lines: lines.toReversed() })
  assert.deepEqual(
    (await owner.patch(`/backdrops/${id}`, { name: 'Moon gate' })).lines,
    lines.toReversed().map((line, order) => ({ ...line, order })),
  )
  await assert.rejects(owner.patch(`/backdrops/${id}`, { lines: [lines[0], lines[0]] }), /once/)

  const event = await owner.addEvent()
  await owner.post(`/events/${event.id}/deploy`, { backdropId: id })
  await owner.delete(`/backdrops/${id}`)
  const { reservations } = await owner.get(`/events/${event.id}`)
  assert.deepEqual(
    reservations.map((line) => line.shares[0].name),
    Array(3).fill('Moon gate'),
  )
})

/** Returns the two items of a category as the change feed has them after `changeCategory`. */
async function syncItemsAfter(testContext, changeCategory) {
  const { owner } = await openBusiness(testContext)
  const { id: categoryId } = await owner.post('/categories', { name: 'Ceremony' })
  for (const name of ['Arch', 'Urn']) await owner.addItem({ name, categoryId, tags: ['gold'] })
  const { cursor } = await owner.get('/changes')
  await changeCategory(owner, `/categories/${categoryId}`)
  const { rows } = await owner.get(`/changes?after=${cursor}`)
  return rows.filter((row) => row.kind === 'items').map((row) => row.record)
}

test('renaming a category syncs its items with the new search tokens', async (t) => {
  const items = await syncItemsAfter(t, (owner, path) => owner.patch(path, { name: 'Aisles' }))
  assert.deepEqual(
    items.map((item) => item.searchTokens.join(' ')),
    ['arch gold aisle', 'urn gold aisle'],
  )
})

test('deleting a category syncs its items without a category', async (t) => {
  const items = await syncItemsAfter(t, (owner, path) => owner.delete(path))
  assert.deepEqual(
    items.map((item) => item.categoryId),
    [null, null],
  )
})
