// Catalog search. It diffs each new version of the tables, so an edit reindexes only the changed items.
import { LIMITS } from '../limits.js'
import { createInvertedIndex } from './invertedIndex.js'
import { rankDocuments } from './ranking.js'
import { createThesaurus } from './thesaurus.js'
import { getFieldTexts, normalizeText, tokenizeText } from './tokens.js'

const padNumber = (digits) => digits.padStart(10, '0')

/** The default string order of sort keys is name order, with "2" before "10", and needs no collator. */
const createSortKey = (item) =>
  [normalizeText(item.name).replace(/\d+/g, padNumber), item.id].join('\0')

function getBucketResults({ keys: results, synonym }) {
  results.sort((a, b) => a.sortIndex - b.sortIndex)
  return synonym ? results.map(({ item }) => ({ item, matchedSynonym: synonym })) : results
}

export function createCatalogSearch() {
  // The index's document keys are the result objects themselves, so a query needs no lookup per result.
  const index = createInvertedIndex()
  const entriesById = new Map()
  const resultsBySortKey = new Map()
  let tables = {}
  let thesaurus
  let sortKeys = []
  let unindexedSortKeys = []
  let allResults = []

  const getCategoryName = (item) => tables.categories.get(item.categoryId)?.name
  const getResults = (keys) => keys.map(resultsBySortKey.get, resultsBySortKey)
  const filterExistingKeys = (keys) => keys.filter(resultsBySortKey.has, resultsBySortKey)

  function removeStaleEntries() {
    entriesById.forEach(({ result, sortKey, categoryName }, id) => {
      const item = tables.items.get(id)
      if (item === result.item && getCategoryName(item) === categoryName) return
      entriesById.delete(id)
      resultsBySortKey.delete(sortKey)
      index.removeDocument(result)
    })
    sortKeys = filterExistingKeys(sortKeys)
    unindexedSortKeys = filterExistingKeys(unindexedSortKeys)
  }

  function addMissingEntries() {
    tables.items.forEach((item, id) => {
      if (entriesById.has(id)) return
      const result = { item, sortIndex: 0 }
      const sortKey = createSortKey(item)
      entriesById.set(id, { result, sortKey, categoryName: getCategoryName(item) })
      resultsBySortKey.set(sortKey, result)
      sortKeys.push(sortKey)
      unindexedSortKeys.push(sortKey)
    })
  }

  function sortEntries() {
    allResults = getResults(sortKeys.sort())
    allResults.forEach((result, sortIndex) => {
      result.sortIndex = sortIndex
    })
    // Indexing in name order leaves the postings nearly sorted, which makes sorting results cheap.
    unindexedSortKeys.sort()
  }

  /** `nextTables` is `{ items, categories, synonyms }`: immutable Maps of immutable records by id. */
  function setTables(nextTables) {
    const previousTables = tables
    tables = nextTables
    if (tables.synonyms !== previousTables.synonyms) {
      thesaurus = createThesaurus(Array.from(tables.synonyms.values(), (group) => group.terms))
    }
    if (tables.items !== previousTables.items || tables.categories !== previousTables.categories) {
      removeStaleEntries()
      addMissingEntries()
      sortEntries()
    }
  }

  /** Indexes at most `batchSize` new or changed items. Returns true while more remain. */
  function indexNextBatch(batchSize) {
    for (const result of getResults(unindexedSortKeys.splice(0, batchSize))) {
      index.addDocument(result, getFieldTexts(result.item, getCategoryName(result.item)))
    }
    return unindexedSortKeys.length > 0
  }

  /** Returns `[{ item, matchedSynonym? }]` in rank order, or every item when `query` has no words. */
  function searchItems(query) {
    const words = tokenizeText(query.slice(0, LIMITS.shortText))
    if (words.length === 0) return allResults
    indexNextBatch(Infinity)
    return [].concat(...rankDocuments(index, thesaurus, words).map(getBucketResults))
  }

  const getUnindexedCount = () => unindexedSortKeys.length

  return { setTables, getUnindexedCount, indexNextBatch, searchItems }
}
