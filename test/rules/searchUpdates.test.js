import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createCatalogSearch } from '../../rules/search/catalogSearch.js'
import {
  createIndexedSearch,
  createItem,
  createTables,
  getNames,
  searchCatalog,
} from '../support/catalogSearch.js'

const PROPERTY_OPTIONS = { seed: 20270610, numRuns: 150 }

// These words have no plurals or built-in synonyms, and are too short for typo matching.
const SYNONYM_GROUP = ['zo', 'ki']
const wordArbitrary = fc.constantFrom('zo', 'zob', 'zod', 'ki', 'kix', 'qa', 'qab')
const textArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '))
const itemArbitrary = fc.record({
  name: textArbitrary,
  description: textArbitrary,
  tags: fc.array(wordArbitrary, { maxLength: 2 }),
})

/** Returns new tables in which item `index` has `fields`, or is deleted when `fields` is null. */
function replaceItem(tables, index, fields) {
  const items = new Map(tables.items)
  if (fields) items.set(`item-${index}`, createItem(fields, index))
  else items.delete(`item-${index}`)
  return { ...tables, items }
}

function searchAfterUpdate(tables, updatedTables, query) {
  const catalogSearch = createIndexedSearch(tables)
  catalogSearch.searchItems(query)
  catalogSearch.setTables(updatedTables)
  return getNames(catalogSearch.searchItems(query))
}

function matchesByScan(item, query) {
  const itemWords = [item.name, item.description, ...item.tags].join(' ').split(' ')
  return query.split(' ').every((queryWord, index, queryWords) =>
    itemWords.some((word) => {
      const isPrefix = index === queryWords.length - 1 && word.startsWith(queryWord)
      const isSynonym = SYNONYM_GROUP.includes(word) && SYNONYM_GROUP.includes(queryWord)
      return word === queryWord || isPrefix || isSynonym
    }),
  )
}

test('a renamed item is not found by its old name', () => {
  const tables = createTables(['Easel'])
  assert.deepEqual(searchAfterUpdate(tables, replaceItem(tables, 0, 'Urn'), 'easel'), [])
})

test('a new item is found through a synonym phrase that was already searched', () => {
  const tables = createTables(['Moon gate'])
  const updatedTables = replaceItem(tables, 1, 'Tall moon gate')
  assert.deepEqual(searchAfterUpdate(tables, updatedTables, 'arch'), [
    'Moon gate',
    'Tall moon gate',
  ])
})

test('an item is found by its category’s new name', () => {
  const tables = createTables([{ name: 'Urn', categoryId: 'c' }], {
    categories: [{ id: 'c', name: 'Props' }],
  })
  const categories = new Map([['c', { id: 'c', name: 'Tabletop' }]])
  assert.deepEqual(searchAfterUpdate(tables, { ...tables, categories }, 'tabletop'), ['Urn'])
})

test('a deleted synonym group no longer matches', () => {
  const tables = createTables(['Riser'], { synonymGroups: [['block', 'riser']] })
  assert.deepEqual(searchAfterUpdate(tables, { ...tables, synonyms: new Map() }, 'block'), [])
})

test('an edit leaves only the edited item to index', () => {
  const tables = createTables(['Easel', 'Urn', 'Rug'])
  const catalogSearch = createIndexedSearch(tables)
  catalogSearch.setTables(replaceItem(tables, 0, 'Tall easel'))
  assert.equal(catalogSearch.indexNextBatch(1), false)
})

test('the result of an empty query is cached while the tables are unchanged', () => {
  const tables = createTables(['Easel'])
  const catalogSearch = createIndexedSearch(tables)
  const expected = catalogSearch.searchItems('')
  catalogSearch.setTables({ ...tables })
  assert.equal(catalogSearch.searchItems(''), expected)
})

test('the index finds the same items as a linear scan', () => {
  const itemsArbitrary = fc.array(itemArbitrary, { maxLength: 100, size: 'max' })
  const property = fc.property(itemsArbitrary, textArbitrary, (items, query) => {
    const results = searchCatalog(items, query, { synonymGroups: [SYNONYM_GROUP] })
    const expected = items.map(createItem).filter((item) => matchesByScan(item, query))
    assert.deepEqual(results.map(({ item }) => item.id).sort(), expected.map(({ id }) => id).sort())
  })
  fc.assert(property, PROPERTY_OPTIONS)
})

test('any sequence of edits and partial indexing gives the results of a new index', () => {
  const editArbitrary = fc.record({
    index: fc.nat(5),
    fields: fc.option(itemArbitrary),
    batchSize: fc.nat(2),
  })
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 20, size: 'max' })
  const property = fc.property(editsArbitrary, textArbitrary, (edits, query) => {
    const catalogSearch = createCatalogSearch()
    let tables = createTables([], { synonymGroups: [['zo', 'ki qa']] })
    for (const { index, fields, batchSize } of edits) {
      tables = replaceItem(tables, index, fields)
      catalogSearch.setTables(tables)
      catalogSearch.indexNextBatch(batchSize)
    }
    assert.deepEqual(
      catalogSearch.searchItems(query),
      createIndexedSearch(tables).searchItems(query),
    )
  })
  fc.assert(property, PROPERTY_OPTIONS)
})

test('searches between edits give the results of a new index', () => {
  const stepArbitrary = fc.record({
    index: fc.nat(5),
    fields: fc.option(itemArbitrary),
    query: textArbitrary,
  })
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), (steps) => {
    const catalogSearch = createCatalogSearch()
    let tables = createTables([], { synonymGroups: [['zo', 'ki qa']] })
    for (const { index, fields, query } of steps) {
      tables = replaceItem(tables, index, fields)
      catalogSearch.setTables(tables)
      const expected = createIndexedSearch(tables).searchItems(query)
      assert.deepEqual(catalogSearch.searchItems(query), expected)
    }
  })
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 })
})

test('earlier searches do not change the results of a query', () => {
  const itemsArbitrary = fc.array(itemArbitrary, { minLength: 60, maxLength: 60 })
  const queriesArbitrary = fc.array(textArbitrary, { minLength: 10, maxLength: 10 })
  const property = fc.property(
    itemsArbitrary,
    queriesArbitrary,
    (items, [query, ...earlierQueries]) => {
      const tables = createTables(items, { synonymGroups: [SYNONYM_GROUP] })
      const catalogSearch = createIndexedSearch(tables)
      earlierQueries.forEach(catalogSearch.searchItems)
      assert.deepEqual(
        catalogSearch.searchItems(query),
        createIndexedSearch(tables).searchItems(query),
      )
    },
  )
  fc.assert(property, PROPERTY_OPTIONS)
})

test('a prefix can match more terms than a function call can take as arguments', () => {
  const items = Array.from({ length: 400 }, (_, itemIndex) => ({
    name: 'Crate',
    description: Array.from(
      { length: 500 },
      (_, index) => 1_000_000 + itemIndex * 500 + index,
    ).join(' '),
  }))
  assert.equal(searchCatalog(items, '1').length, items.length)
})

test('any item is found by its own name', () => {
  const nameArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 })
  const property = fc.property(nameArbitrary, (name) => searchCatalog([name], name).length === 1)
  fc.assert(property, PROPERTY_OPTIONS)
})
