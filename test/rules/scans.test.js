import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { indexById } from '../../rules/collections.js'
import { encodeLabelCode } from '../../rules/warehouse/labelCodes.js'
import { findScannedRow } from '../../rules/warehouse/scans.js'
import {
  createRepeatFilter,
  REPEAT_TIMEOUT_MS,
} from '../../src/components/scanning/repeatFilter.js'

const aisle = { id: randomUUID(), name: 'A1', parentId: null }
const chair = { id: randomUUID(), name: 'Chair', locationId: aisle.id }
const vase = { id: randomUUID(), name: 'Vase', locationId: aisle.id }

function scanCode(code, eventItems) {
  const rows = eventItems.map((item) => ({ itemId: item.id }))
  return findScannedRow(code, rows, {
    items: indexById([chair, vase]),
    locations: indexById([aisle]),
  })
}

test('an item label selects its row', () => {
  assert.equal(scanCode(encodeLabelCode('items', vase.id), [chair, vase]).row.itemId, vase.id)
})

test('an item that is not on the event is named in the error', () => {
  const { errorMessage } = scanCode(encodeLabelCode('items', vase.id), [chair])
  assert.equal(errorMessage, 'Vase isn’t on this event.')
})

test('a retail barcode is reported as not a label', () => {
  assert.equal(scanCode('5012345678900', [chair]).errorMessage, 'That isn’t a Festoon label.')
})

test('a label with an unknown id is reported as from another business', () => {
  const { errorMessage } = scanCode(encodeLabelCode('items', randomUUID()), [chair])
  assert.match(errorMessage, /another business/)
})

test('a location label selects the only row stored there', () => {
  assert.equal(scanCode(encodeLabelCode('locations', aisle.id), [vase]).row.itemId, vase.id)
})

test('a location label with several rows selects none', () => {
  const { errorMessage } = scanCode(encodeLabelCode('locations', aisle.id), [chair, vase])
  assert.match(errorMessage, /^A1 holds 2 of this event’s items/)
})

test('a code that stays in view is reported once', () => {
  const { acceptCode } = createRepeatFilter()
  const frameTimes = Array.from({ length: 100 }, (_, index) => index * 200)
  assert.deepEqual(
    frameTimes.filter((time) => acceptCode('A', time)),
    [0],
  )
})

test('two codes that alternate in view are each reported once', () => {
  const { acceptCode } = createRepeatFilter()
  assert.deepEqual(
    ['A', 'B', 'A', 'B'].filter((code, index) => acceptCode(code, index * 200)),
    ['A', 'B'],
  )
})

test('a code is reported again after it was out of view', () => {
  const { acceptCode } = createRepeatFilter()
  acceptCode('A', 0)
  assert.equal(acceptCode('A', REPEAT_TIMEOUT_MS), true)
})
