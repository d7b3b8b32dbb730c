import assert from 'node:assert/strict'
import { test } from 'node:test'
import { parseAmountCell, parseCountCell } from '../../rules/imports/cellNumbers.js'
import { truncateText } from '../../rules/imports/cellText.js'

// Each case is [cell, expected value, expected problem].
const COUNT_CASES = [
  ['14.0', 14],
  ['14,0', 14],
  ['1 pc', 1],
  ['x12', 12],
  ['1 200', 1200],
  ['２４', 24],
  ['2.4E+01', 24],
  ['approx. 40', 40, /is read as 40/],
  ['3 boxes', 3, /is read as 3/],
  ['10 (2 broken)', 10, /is read as 10/],
  ['3 sets of 6', undefined, /whole number/],
  ['1,200', 1200, /is read as 1200/],
  ['#DIV/0!', undefined, /whole number/],
  ['1,000', undefined, /two ways/],
  ['10-12', undefined, /whole number/],
  ['.5', undefined, /whole number/],
  ['-3', undefined, /whole number/],
  [2.5, undefined, /whole number/],
  ['lots', undefined, /whole number/],
  ['5001', undefined, /more than 5000/],
]

const AMOUNT_CASES = [
  ['$5/day', '5.00'],
  ['12,50 each', '12.50'],
  ['75p', '0.75'],
  ['5¢ each', '0.05'],
  [' $ -   ', '0.00'],
  ['Free', '0.00'],
  ['£10/set', '10.00', /10.00 each/],
  ['35,-', '35.00'],
  [0.1 + 0.2, '0.30'],
  [1.005, '1.01', /rounded/],
  ['3.33333', '3.33', /rounded/],
  ['1,200', undefined, /two ways/],
  ['#REF!', undefined, /can’t be read/],
  [-5, undefined, /negative/],
  [1e21, undefined, /too large/],
]

function assertResult(result, expectedValue, expectedProblem = /^$/) {
  assert.equal(result.value, expectedValue)
  assert.match(result.problem ?? '', expectedProblem)
}

for (const [cell, value, problem] of COUNT_CASES) {
  test(`the quantity ${JSON.stringify(cell)} gives ${value ?? 'a problem'}`, () => {
    assertResult(parseCountCell(cell, { label: 'Quantity', max: 5000 }), value, problem)
  })
}

for (const [cell, value, problem] of AMOUNT_CASES) {
  test(`the price ${JSON.stringify(cell)} gives ${value ?? 'a problem'}`, () => {
    assertResult(parseAmountCell(cell, { label: 'Price' }), value, problem)
  })
}

test('a price in cents may have a thousands separator', () => {
  assertResult(parseAmountCell('22,500', { label: 'Price', isInCents: true }), '225.00')
})

test('truncation never splits a surrogate pair', () => {
  assert.equal(truncateText('ab🎈🎈', 4), 'ab…')
})
