import assert from 'node:assert/strict'
import { test } from 'node:test'
import { memoizeByObject } from '../../rules/memoize.js'

const getKeys = memoizeByObject(Object.keys)

test('the same object gets the same value', () => {
  const item = { name: 'Vase' }
  assert.equal(getKeys(item), getKeys(item))
})

test('each object gets its own value', () => {
  assert.deepEqual([getKeys({ name: 'Vase' }), getKeys({ qty: 2 })], [['name'], ['qty']])
})
