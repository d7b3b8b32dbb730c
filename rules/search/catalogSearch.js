// Catalog search. It diffs each new version of the tables, so an edit reindexes only the changed items.
import { LIMITS } from '../limits.js'
import { createIndexReader } from './indexReader.js'
import { createInvertedIndex } from './invertedIndex.js'
import { concatLists } from './keyLists.js'
import { rankDocuments } from './ranking.js'
import { createThesaurus } from './thesaurus.js'
import { getFieldTexts, normalizeText, tokenizeText } from './tokens.js'

const padNumber = (digits) => digits.padStart(10, '0')

/** The default string order of sort keys is name order, with "2" before "10", and needs no collator. */
const createSortKey = (item) =>
  [normalizeText(item.name).replace(/\d+/g, padNumber), item.id].join('\0')

const compareSortKeys = (a, b) => (a.sortKey < b.sortKey ? -1 : 1)
const compareSortIndexes = (a, b) => a.sortIndex - b.sortIndex

const getBucketResults = ({ keys: results, synonym }) =>
  synonym ? results.map(({ item }) => ({ item, matchedSynonym: synonym })) : results

export function createCatalogSearch() {
  // The index's document keys are the result objects themselves, so a query needs no lookup per result.
  const index = createInvertedIndex()
  const itemIds = new Set()
  let tables = {}
  let thesaurus
  let reader = null
  let entries = []
  let unindexedEntries = []
  let allResults = []

  const getCategoryName = (item) => tables.categories.get(item.categoryId)?.name

  function removeStaleEntries() {
    const staleResults = []
    entries = entries.filter(({ result, categoryName }) => {
      const { item } = result
      const isCurrent = tables.items.get(item.id) === item && getCategoryName(item) === categoryName
      if (!isCurrent) staleResults.push(result)
      return isCurrent
    })
    staleResults.forEach(({ item }) => itemIds.delete(item.id))
    index.removeDocuments(staleResults)
  }

  function addMissingEntries() {
    tables.items.forEach((item, id) => {
      if (itemIds.has(id)) return
      itemIds.add(id)
      entries.push({
        result: { item, sortIndex: 0 },
        sortKey: createSortKey(item),
        categoryName: getCategoryName(item),
        isIndexed: false,
      })
    })
  }

  function sortEntries() {
    allResults = entries.sort(compareSortKeys).map(({ result }, sortIndex) => {
      result.sortIndex = sortIndex
      return result
    })
    // Indexing in name order leaves the postings nearly sorted, which makes sorting results cheap.
    unindexedEntries = entries.filter((entry) => !entry.isIndexed)
  }

  function indexEntry(entry) {
    index.addDocument(entry.result, getFieldTexts(entry.result.item, entry.categoryName))
    entry.isIndexed = true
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
      reader = null
    }
  }

  /** Indexes at most `batchSize` new or changed items. Returns true while more remain. */
  function indexNextBatch(batchSize) {
    unindexedEntries.splice(0, batchSize).forEach(indexEntry)
    return unindexedEntries.length > 0
  }

  /** Returns `[{ item, matchedSynonym? }]` in rank order, or every item when `query` has no words. */
  function searchItems(query) {
    const words = tokenizeText(query.slice(0, LIMITS.shortText))
    if (words.length === 0) return allResults
    indexNextBatch(Infinity)
    reader ??= createIndexReader(index, compareSortIndexes)
    return concatLists(rankDocuments(reader, thesaurus, words).map(getBucketResults))
  }

  const getUnindexedCount = () => unindexedEntries.length

  return { setTables, getUnindexedCount, indexNextBatch, searchItems }
}
