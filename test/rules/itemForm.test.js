import assert from 'node:assert/strict'
import { test } from 'node:test'
import { reducesAvailability } from '../../rules/items.js'
import { newItemSchema } from '../../rules/schemas/catalog.js'
import {
  getItemFormSchema,
  NEW_ITEM_FIELDS,
  toItemFormValues,
} from '../../rules/schemas/itemForm.js'

const ITEM = { ...NEW_ITEM_FIELDS, name: 'Gold arch', qtyOwned: 2, turnaroundHours: 4 }

const parseForm = (values, item = ITEM) =>
  getItemFormSchema(item).safeParse({ ...toItemFormValues(item), ...values })

const getIssuePaths = (values) =>
  parseForm(values).error.issues.map((issue) => issue.path.join('.'))

test('an untouched form parses to the fields of its item', () => {
  assert.deepEqual(parseForm({}).data, ITEM)
})

test('typed values parse to a body that the API accepts', () => {
  const { data } = parseForm({ qtyOwned: ' 12 ', rentalPrice: '12,5', replacementCost: '$1,200' })
  const expected = { ...ITEM, qtyOwned: 12, rentalPrice: '12.50', replacementCost: '1200.00' }
  assert.deepEqual(newItemSchema.parse(data), expected)
})

for (const qtyOwned of ['', '0', '1.5', '-1', '1,000']) {
  test(`the quantity "${qtyOwned}" is rejected`, () => {
    assert.deepEqual(getIssuePaths({ qtyOwned }), ['qtyOwned'])
  })
}

test('a retired item may keep its quantity of 0', () => {
  assert.equal(parseForm({}, { ...ITEM, qtyOwned: 0 }).data.qtyOwned, 0)
})

test('the tag that is still being typed is saved', () => {
  assert.deepEqual(parseForm({ tags: ['gold', 'round '] }).data.tags, ['gold', 'round'])
})

test('tags that differ only in case are saved once', () => {
  assert.deepEqual(parseForm({ tags: ['Gold', 'gold', ''] }).data.tags, ['Gold'])
})

test('an overlong tag is reported on the tags field', () => {
  assert.deepEqual(getIssuePaths({ tags: ['a'.repeat(61)] }), ['tags'])
})

for (const [changes, expected] of [
  [{ qtyOwned: 1 }, true],
  [{ turnaroundHours: 5 }, true],
  [{ qtyOwned: 3, turnaroundHours: 0 }, false],
  [{ name: 'Moon arch' }, false],
]) {
  test(`reducesAvailability is ${expected} for ${JSON.stringify(changes)}`, () => {
    assert.equal(reducesAvailability(ITEM, changes), expected)
  })
}
