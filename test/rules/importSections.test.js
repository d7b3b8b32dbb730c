import assert from 'node:assert/strict'
import { test } from 'node:test'
import { EMPTY_CATALOG, planLines } from '../support/importPlans.js'

const UPPERCASE_HEADINGS = ['Name|Qty', 'ARCHES', 'Moon gate|2', 'LINEN', 'Napkin|80']
const PLAIN_HEADINGS = ['Name|Qty', 'Arches', 'Moon gate|2', 'Linen', 'Napkin|80']
const MERGED_CATEGORIES = ['Category|Name', 'Vases|Urn', '|Bud vase', 'Linen|Napkin']

/** Returns an object from the name of each planned item to its category. */
function planCategories(lines, shouldApplyGrouping) {
  const plan = planLines(lines, EMPTY_CATALOG, { shouldApplyGrouping })
  const items = plan.rows.flatMap((row) => row.item ?? [])
  return Object.fromEntries(items.map((item) => [item.name, plan.getCategoryName(item.categoryId)]))
}

test('uppercase headings become categories and not items', () => {
  assert.deepEqual(planCategories(UPPERCASE_HEADINGS), { 'Moon gate': 'ARCHES', Napkin: 'LINEN' })
})

test('headings that end with a colon become categories', () => {
  const lines = ['Name|Qty', 'Arches:', 'Moon gate|2', 'Linen:', 'Napkin|80']
  assert.deepEqual(planCategories(lines), { 'Moon gate': 'Arches', Napkin: 'Linen' })
})

test('the first heading may be above the column names', () => {
  const lines = ['ARCHES', 'Name|Qty', 'Moon gate|2', 'LINEN', 'Name|Qty', 'Napkin|80']
  assert.deepEqual(planCategories(lines), { 'Moon gate': 'ARCHES', Napkin: 'LINEN' })
})

test('an item with only a name stays an item among uppercase headings', () => {
  assert.equal(planCategories([...UPPERCASE_HEADINGS, 'Runner', 'Sash|5']).Runner, 'LINEN')
})

test('uppercase rows are items when the user declines the grouping', () => {
  assert.equal(planCategories(UPPERCASE_HEADINGS, false).ARCHES, '')
})

test('plain rows with only a name are items by default', () => {
  assert.equal(planCategories(PLAIN_HEADINGS).Arches, '')
})

test('plain headings become categories when the user applies the grouping', () => {
  assert.deepEqual(planCategories(PLAIN_HEADINGS, true), { 'Moon gate': 'Arches', Napkin: 'Linen' })
})

test('a blank category stays blank by default', () => {
  assert.equal(planCategories(MERGED_CATEGORIES)['Bud vase'], '')
})

test('a blank category takes the one above when the user applies the grouping', () => {
  assert.equal(planCategories(MERGED_CATEGORIES, true)['Bud vase'], 'Vases')
})
