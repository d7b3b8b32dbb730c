import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createRanking } from '../../rules/insights/ranking.js'
import { draftDamageCharges } from '../../rules/receipts/charges.js'
import { getEventTotal } from '../../rules/receipts/eventTotal.js'
import { filterReceipts } from '../../rules/receipts/filterReceipts.js'
import { createAdjustmentsSchema } from '../../rules/schemas/receiptForms.js'

const RECEIPTS = [
  { number: 1, clientName: 'Renée Carter', eventName: 'Sweet sixteen' },
  { number: 12, clientName: 'Ada Obi', eventName: 'Wedding' },
]

const searchNumbers = (query) => filterReceipts(RECEIPTS, query).map((receipt) => receipt.number)

function draftCharges(counts, replacementCost) {
  const line = { itemId: 'chair', itemName: 'Chair', missingQty: 0, damagedQty: 0, ...counts }
  return draftDamageCharges({ reservations: [line] }, new Map([['chair', { replacementCost }]]))
}

test('lost and damaged units are separate charges at replacement cost', () => {
  assert.deepEqual(draftCharges({ missingQty: 5, damagedQty: 3 }, '45.00'), [
    { name: 'Chair, lost', qty: 5, unitPrice: '45.00' },
    { name: 'Chair, damaged', qty: 3, unitPrice: '45.00' },
  ])
})

test('an item without a replacement cost is drafted at 0.00', () => {
  assert.deepEqual(draftCharges({ missingQty: 1 }, null), [
    { name: 'Chair, lost', qty: 1, unitPrice: '0.00' },
  ])
})

test('an event’s total caps a stored discount at the subtotal', () => {
  const services = [{ name: 'Delivery', qty: 1, unitPrice: '40.00' }]
  const event = { reservations: [], services, discount: '90.00', taxPct: 8, deposit: '0.00' }
  assert.equal(getEventTotal(event, { taxPct: 0 }), '0.00')
})

test('the adjustments form parses amounts as people type them', () => {
  const texts = { discount: '12,50', taxPct: '8,25 %', deposit: '$1,200.00' }
  assert.deepEqual(createAdjustmentsSchema('350.00').parse(texts), {
    discount: '12.50',
    taxPct: 8.25,
    deposit: '1200.00',
  })
})

test('an unreadable discount is one field error', () => {
  const texts = { discount: 'ten', taxPct: '', deposit: '' }
  const { error } = createAdjustmentsSchema('350.00').safeParse(texts)
  assert.deepEqual(
    error.issues.map((issue) => issue.path),
    [['discount']],
  )
})

test('an empty receipt query lists the highest number first', () => {
  assert.deepEqual(searchNumbers(''), [12, 1])
})

test('a receipt query ignores case, accents and word order', () => {
  assert.deepEqual(searchNumbers('sweet RENEE'), [1])
})

test('a receipt query matches a whole number', () => {
  assert.deepEqual(searchNumbers('#1'), [1])
})

test('a ranking equals the first 50 rows of a descending sort', () => {
  const property = fc.property(fc.array(fc.nat(99), { maxLength: 200, size: 'max' }), (scores) => {
    const ranking = createRanking((score) => score)
    for (const score of scores) ranking.addRow(score)
    assert.deepEqual(ranking.rows, scores.toSorted((first, second) => second - first).slice(0, 50))
  })
  fc.assert(property, { seed: 1 })
})
