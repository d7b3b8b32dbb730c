import assert from 'node:assert/strict'
import { test } from 'node:test'
import { indexById } from '../../rules/collections.js'
import { getHeadNoun, rankSimilarItems } from '../../rules/events/similarItems.js'

const createItem = (name, categoryId, fields) => ({
  id: name,
  name,
  categoryId,
  qtyOwned: 100,
  rentalPrice: '8.00',
  ...fields,
})

const GOLD_CHAIR = createItem('Gold chiavari chair', 'furniture')

const rankForGoldChair = (nounMatches, otherItems) =>
  rankSimilarItems({
    itemId: GOLD_CHAIR.id,
    minQty: 20,
    nounMatchIds: nounMatches.map((item) => item.id),
    items: indexById([GOLD_CHAIR, ...nounMatches, ...otherItems]),
  })

const rankNames = (nounMatches) =>
  rankForGoldChair(nounMatches, []).similarItems.map((item) => item.name)

const rankCategoryNames = (otherItems) =>
  rankForGoldChair([], otherItems).categoryItems.map((item) => item.name)

for (const [itemName, expected] of [
  ['Gold chairs', 'chair'],
  ['Vase, tall, gold', 'vase'],
  ['Cake stand 30cm', 'stand'],
  ['Hurricane vase trio', 'vase'],
  ['Paper lantern set of 6', 'lantern'],
  ['Arch with flowers', 'arch'],
]) {
  test(`the head noun of "${itemName}" is "${expected}"`, () => {
    assert.equal(getHeadNoun(itemName), expected)
  })
}

test('an item that shares more name words ranks first', () => {
  const nounMatches = [
    GOLD_CHAIR,
    createItem('Ghost chair', 'furniture'),
    createItem('Silver chiavari chair', 'furniture'),
  ]
  assert.deepEqual(rankNames(nounMatches), ['Silver chiavari chair', 'Ghost chair'])
})

test('an accessory in another category is not similar', () => {
  assert.deepEqual(rankNames([createItem('Chair sash', 'linen')]), [])
})

test('an item with fewer than minQty owned is excluded', () => {
  assert.deepEqual(rankNames([createItem('Peacock chair', 'furniture', { qtyOwned: 2 })]), [])
})

test('a much cheaper accessory in the same category is not similar', () => {
  assert.deepEqual(rankNames([createItem('Chair sash', 'furniture', { rentalPrice: '1.00' })]), [])
})

test('the category fallback lists only the item’s own category', () => {
  const otherItems = [createItem('Bench', 'furniture'), createItem('Vase', 'tabletop')]
  assert.deepEqual(rankCategoryNames(otherItems), ['Bench'])
})

test('the category fallback excludes an item at a very different price', () => {
  const table = createItem('Farm table', 'furniture', { rentalPrice: '95.00' })
  assert.deepEqual(rankCategoryNames([table]), [])
})
