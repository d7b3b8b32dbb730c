import assert from 'node:assert/strict'
import { test } from 'node:test'
import { searchCurrencies } from '../../rules/currencySearch.js'

test('an empty query lists the selected currency first', () => {
  assert.deepEqual(searchCurrencies('', 'NGN').slice(0, 2), ['NGN', 'USD'])
})

test('a query matches the code in any case', () => {
  assert.deepEqual(searchCurrencies(' gbp ', 'USD'), ['GBP'])
})

test('a query matches prefixes of the name in any order', () => {
  assert.deepEqual(searchCurrencies('dollar canad', 'USD'), ['CAD'])
})

test('a query ignores accents', () => {
  assert.deepEqual(searchCurrencies('cordoba', 'USD'), ['NIO'])
})
