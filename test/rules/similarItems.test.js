import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getHeadNoun, rankSimilarItems } from '../../rules/events/similarItems.js'

const createItem = (name, categoryId, qtyOwned = 100) => ({ id: name, name, categoryId, qtyOwned })

const GOLD_CHAIR = createItem('Gold chiavari chair', 'furniture')

function rankNames(nounMatches, otherItems = []) {
  const items = new Map([...nounMatches, ...otherItems].map((item) => [item.id, item]))
  return rankSimilarItems({ item: GOLD_CHAIR, minQty: 20, nounMatches, items }).map(
    (item) => item.name,
  )
}

for (const [itemName, expected] of [
  ['Gold chairs', 'chair'],
  ['Vase, tall, gold', 'vase'],
  ['Cake stand 30cm', 'stand'],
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
  assert.deepEqual(rankNames([createItem('Peacock chair', 'furniture', 2)]), [])
})

test('the category is used when no search result qualifies', () => {
  assert.deepEqual(
    rankNames([], [createItem('Bench', 'furniture'), createItem('Vase', 'tabletop')]),
    ['Bench'],
  )
})
