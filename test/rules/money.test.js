import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { totalsOf } from '../../rules/money.js'

const TERMS = { discount: '0.00', taxPct: 0, deposit: '0.00' }

function figures(lines, terms) {
  const priced = lines.map(([qty, unitPrice]) => ({ qty, unitPrice }))
  const { subtotal, tax, total } = totalsOf(priced, { ...TERMS, ...terms })
  return [subtotal, tax, total]
}

test('half a cent of tax rounds up, and the total is built from the rounded parts', () => {
  assert.deepEqual(figures([[3, '3.35']], { taxPct: 10 }), ['10.05', '1.01', '11.06'])
})

test('tax is charged after the discount and before the deposit', () => {
  const terms = { discount: '50.00', taxPct: 8.875, deposit: '100.00' }
  assert.deepEqual(figures([[2, '175.00']], terms), ['350.00', '26.63', '226.63'])
})

test('a deposit above the charges gives a negative total', () => {
  assert.deepEqual(figures([[1, '40.00']], { deposit: '50.00' }), ['40.00', '0.00', '-10.00'])
})

test('a discount may equal the subtotal but not exceed it', () => {
  assert.deepEqual(figures([[1, '40.00']], { discount: '40.00' }), ['40.00', '0.00', '0.00'])
  assert.throws(() => figures([[1, '40.00']], { discount: '40.01' }), { code: 'invalid' })
})

test('totals equal whole-cent arithmetic, up to the largest amounts', () => {
  const written = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`
  const line = fc.tuple(fc.integer({ min: 1, max: 1e6 }), fc.bigInt(0n, 10n ** 14n - 1n))
  const millionths = fc.integer({ min: 0, max: 1e6 })
  const property = fc.property(fc.array(line), millionths, (lines, rate) => {
    const subtotal = lines.reduce((sum, [qty, cents]) => sum + BigInt(qty) * cents, 0n)
    const tax = (subtotal * BigInt(rate) + 500_000n) / 1_000_000n
    const priced = lines.map(([qty, cents]) => [qty, written(cents)])
    assert.deepEqual(
      figures(priced, { taxPct: rate / 1e4 }),
      [subtotal, tax, subtotal + tax].map(written),
    )
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})
