import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newLine } from '../../rules/events/lines.js'
import { listWithheldItemIds } from '../../rules/warehouse/incidents.js'

/** `counts` are the saved counts of a line of 10 chairs. */
function isChairWithheld(counts, turnaroundHours = 0) {
  const chair = { id: 'chair', name: 'Chair', turnaroundHours }
  const event = { reservations: [{ ...newLine(chair), qty: 10, ...counts }] }
  return listWithheldItemIds(event, new Map([[chair.id, chair]])).includes(chair.id)
}

test('a fully returned item is not withheld', () => {
  assert.equal(isChairWithheld({ returnedQty: 9, damagedQty: 1 }), false)
})

test('an item with a missing unit is withheld', () => {
  assert.equal(isChairWithheld({ returnedQty: 9, missingQty: 1 }), true)
})

test('an item with a unit in repair is withheld', () => {
  assert.equal(isChairWithheld({ returnedQty: 9, damagedQty: 1, repairQty: 1 }), true)
})

test('an item with an uncounted unit is withheld', () => {
  assert.equal(isChairWithheld({ returnedQty: 9 }), true)
})

test('an item with a turnaround is withheld', () => {
  assert.equal(isChairWithheld({ returnedQty: 10 }, 24), true)
})
