import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newLine } from '../../rules/events/lines.js'
import { LIMITS } from '../../rules/limits.js'
import { listPullRows, setPulledQty } from '../../rules/warehouse/pullList.js'
import { sortInWalkingOrder } from '../../rules/warehouse/walkingOrder.js'
import { formatPullDifferences } from '../../src/components/warehouse/warehouseText.js'

const createLine = (name, fields) => ({ ...newLine({ id: name, name }), ...fields })
const createEvent = (reservations, pulled = {}) => ({ status: 'booked', reservations, pulled })

/** Sorts one item per location path, and returns the paths. An empty path means no location. */
function sortPaths(paths) {
  const locations = new Map()
  const items = new Map()
  for (const path of paths) {
    let parentId = null
    for (const name of path.split('-').filter(Boolean)) {
      const id = `${parentId}/${name}`
      locations.set(id, { id, name, parentId })
      parentId = id
    }
    items.set(path, { name: 'Chair', locationId: parentId, photoUrls: [] })
  }
  const rows = paths.map((itemId) => ({ itemId }))
  return sortInWalkingOrder(rows, { items, locations }).map((row) => row.locationPath)
}

test('walking order compares numbers by value at every level', () => {
  const expected = ['A2', 'A2-S2-B2', 'A2-S2-B10', 'A2-S10', 'A10-S1']
  assert.deepEqual(sortPaths([...expected].reverse()), expected)
})

test('an item without a location comes last', () => {
  assert.deepEqual(sortPaths(['', 'Z9']), ['Z9', ''])
})

test('sub-hired units are not pulled', () => {
  const [row] = listPullRows(createEvent([createLine('Chair', { qty: 120, subHiredQty: 20 })]))
  assert.equal(row.requiredQty, 100)
})

test('a pulled item stays on the list after its line is removed', () => {
  const [{ requiredQty, pulledQty }] = listPullRows(createEvent([], { Vase: 12 }))
  assert.deepEqual({ requiredQty, pulledQty }, { requiredQty: 0, pulledQty: 12 })
})

test('a change after pulling is formatted as the difference', () => {
  const lines = [createLine('Chair', { qty: 135 }), createLine('Vase', { qty: 10 })]
  const rows = listPullRows(createEvent(lines, { Chair: 120, Vase: 12 }))
  assert.equal(formatPullDifferences(rows), '15 more chairs, put back 2 vases')
})

test('a line added after pulling began is formatted as a difference', () => {
  const event = setPulledQty(createEvent([createLine('Chair', { qty: 9 })]), {
    itemId: 'Chair',
    qty: 9,
  })
  const reservations = [...event.reservations, createLine('Vase', { qty: 4 })]
  assert.equal(formatPullDifferences(listPullRows({ ...event, reservations })), '4 more vases')
})

test('a line that has not been reached yet is not a difference', () => {
  const lines = [createLine('Chair', { qty: 9 }), createLine('Vase', { qty: 4 })]
  const event = setPulledQty(createEvent(lines), { itemId: 'Chair', qty: 9 })
  assert.equal(formatPullDifferences(listPullRows(event)), '')
})

test('a cancelled event asks for the pulled units to be put back', () => {
  const event = createEvent([createLine('Gold arch', { qty: 2 })], { 'Gold arch': 2 })
  const rows = listPullRows({ ...event, status: 'cancelled' })
  assert.equal(formatPullDifferences(rows), 'Put back 2 gold arches')
})

test('a name that does not end in its noun is not pluralized', () => {
  const rows = [{ itemName: 'Vase, tall, gold', requiredQty: 5, pulledQty: 2 }]
  assert.equal(formatPullDifferences(rows), '3 more of “Vase, tall, gold”')
})

test('a pull beyond LIMITS.pulledItems is invalid', () => {
  const entries = Array.from({ length: LIMITS.pulledItems }, (_, index) => [`item-${index}`, 1])
  const event = createEvent([], Object.fromEntries(entries))
  assert.throws(() => setPulledQty(event, { itemId: 'extra', qty: 1 }), { code: 'invalid' })
})
