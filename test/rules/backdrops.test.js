import assert from 'node:assert/strict'
import { test } from 'node:test'
import { countFreeSets, mergeLines } from '../../rules/backdrops.js'

test('the scarcest line limits the number of free sets', () => {
  const lines = [
    { qty: 1, availableQty: 5 },
    { qty: 4, availableQty: 11 },
  ]
  assert.equal(countFreeSets(lines), 2)
})

test('a repeated item is summed into its first line', () => {
  const lines = [
    { itemId: 'arch', qty: 1 },
    { itemId: 'drape', qty: 4 },
    { itemId: 'arch', qty: 2 },
  ]
  assert.deepEqual(mergeLines(lines), [
    { itemId: 'arch', qty: 3 },
    { itemId: 'drape', qty: 4 },
  ])
})
