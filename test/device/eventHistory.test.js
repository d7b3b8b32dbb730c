import assert from 'node:assert/strict'
import { test } from 'node:test'
import { changesBetween } from '../../rules/events/changes.js'
import { describeChange } from '../../src/utils/eventHistory.js'
import { createEvent, createItem } from '../support/conflicts.js'
import { june } from '../support/dates.js'

const formatAmount = (amount) => `$${amount}`

/** Returns `record` with every number and string changed. */
function changeScalars(record) {
  const entries = Object.entries(record).map(([fieldName, value]) => {
    const isScalar = ['number', 'string'].includes(typeof value)
    return [fieldName, isScalar ? value + 1 : value]
  })
  return Object.fromEntries(entries)
}

test('every field that the history records has display text', () => {
  const details = { name: 'Gala', clientName: 'Ada Obi' }
  const before = createEvent('gala', 12, createItem('chair', 200), 100, details)
  const after = {
    ...changeScalars(before),
    leavesAt: june(18),
    startAt: june(19),
    endAt: june(20),
    returnDueAt: june(21),
    status: 'out',
    taxPct: 8,
    services: [{ name: 'Delivery', qty: 1, unitPrice: '50.00' }],
    reservations: [{ ...changeScalars(before.reservations[0]), itemId: 'chair' }],
  }
  for (const change of changesBetween(before, after)) {
    assert.doesNotMatch(describeChange(change, formatAmount), /undefined|null|Invalid|object/)
  }
})

test('a null tax rate is described as the rate in Settings', () => {
  const text = describeChange({ field: 'taxPct', from: null, to: 8.25 }, formatAmount)
  assert.equal(text, 'Tax: the rate in Settings\u00a0→\u00a08.25%')
})
