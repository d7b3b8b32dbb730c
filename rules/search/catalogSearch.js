// Catalog search. It diffs each new version of the tables, so an edit reindexes only the changed items.
import { LIMITS } from '../limits.js'
import { createInvertedIndex } from './invertedIndex.js'
import { rankDocuments } from './ranking.js'
import { createThesaurus } from './thesaurus.js'
import { getFieldTexts, normalizeText, tokenizeText } from './tokens.js'

const padNumber = (digits) => digits.padStart(10, '0')

/** The default string order of document keys is name order, with "2" before "10", and no collator. */
const createDocumentKey = (item) =>
  [normalizeText(item.name).replace(/\d+/g, padNumber), item.id].join('\0')

export function createCatalogSearch() {
  const index = createInvertedIndex()
  const documentsById = new Map()
  const resultsByKey = new Map()
  let tables = {}
  let thesaurus
  let sortedKeys = []
  let unindexedKeys = []
  let allResults = []

  const getCategoryName = (item) => tables.categories.get(item.categoryId)?.name
  const getResults = (keys) => keys.map(resultsByKey.get, resultsByKey)
  const filterExistingKeys = (keys) => keys.filter(resultsByKey.has, resultsByKey)

  function removeStaleDocuments() {
    documentsById.forEach(({ key, item, categoryName }, id) => {
      if (tables.items.get(id) === item && getCategoryName(item) === categoryName) return
      documentsById.delete(id)
      resultsByKey.delete(key)
      index.removeDocument(key)
    })
    sortedKeys = filterExistingKeys(sortedKeys)
    unindexedKeys = filterExistingKeys(unindexedKeys)
  }

  function addMissingDocuments() {
    tables.items.forEach((item, id) => {
      if (documentsById.has(id)) return
      const key = createDocumentKey(item)
      documentsById.set(id, { key, item, categoryName: getCategoryName(item) })
      resultsByKey.set(key, { item })
      sortedKeys.push(key)
      unindexedKeys.push(key)
    })
    sortedKeys.sort()
    // Indexing in key order leaves the postings nearly sorted, which makes sorting results cheap.
    unindexedKeys.sort()
  }

  /** `nextTables` is `{ items, categories, synonyms }`: immutable Maps of immutable records by id. */
  function setTables(nextTables) {
    const previousTables = tables
    tables = nextTables
    if (tables.synonyms !== previousTables.synonyms) {
      thesaurus = createThesaurus(Array.from(tables.synonyms.values(), (group) => group.terms))
    }
    if (tables.items !== previousTables.items || tables.categories !== previousTables.categories) {
      removeStaleDocuments()
      addMissingDocuments()
      allResults = getResults(sortedKeys)
    }
  }

  /** Indexes at most `batchSize` new or changed items. Returns true while more remain. */
  function indexNextBatch(batchSize) {
    for (const key of unindexedKeys.splice(0, batchSize)) {
      const { item } = resultsByKey.get(key)
      index.addDocument(key, getFieldTexts(item, getCategoryName(item)))
    }
    return unindexedKeys.length > 0
  }

  function getBucketResults({ keys, synonym }) {
    const results = getResults(keys.sort())
    return synonym ? results.map(({ item }) => ({ item, matchedSynonym: synonym })) : results
  }

  /** Returns `[{ item, matchedSynonym? }]` in rank order, or every item when `query` has no words. */
  function searchItems(query) {
    const words = tokenizeText(query.slice(0, LIMITS.shortText))
    if (words.length === 0) return allResults
    indexNextBatch(Infinity)
    return [].concat(...rankDocuments(index, thesaurus, words).map(getBucketResults))
  }

  return { setTables, indexNextBatch, searchItems }
}
