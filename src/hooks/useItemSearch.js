// Searches the local catalog, for the Catalog tab and every item picker. All screens share one index.
import { useEffect, useMemo, useState } from 'react'
import { memoizeByObject } from '../../rules/memoize.js'
import { createCatalogSearch } from '../../rules/search/catalogSearch.js'
import { useReplica, useTable } from './useReplica.js'

const IDLE_BATCH_SIZE = 150
// Used while a query is waiting. A search indexes up to this many items synchronously.
const URGENT_BATCH_SIZE = 1000

// One search for each replica.
const getCatalogSearch = memoizeByObject(() => createCatalogSearch())

/** Indexes one batch per timer tick, so rendering is not blocked. Returns a function that stops it. */
function startBackgroundIndexing(catalogSearch, batchSize, onComplete) {
  let timerId = setTimeout(indexBatch)
  function indexBatch() {
    if (catalogSearch.indexNextBatch(batchSize)) timerId = setTimeout(indexBatch)
    else onComplete?.()
  }
  return () => clearTimeout(timerId)
}

/** Builds the index before the first search needs it. Returns a function that stops building. */
export function preloadItemSearch(replica) {
  const catalogSearch = getCatalogSearch(replica)
  catalogSearch.setTables(replica.recordsStore.getState())
  return startBackgroundIndexing(catalogSearch, IDLE_BATCH_SIZE)
}

function useSearchTables() {
  const items = useTable('items')
  const categories = useTable('categories')
  const synonyms = useTable('synonyms')
  return useMemo(() => ({ items, categories, synonyms }), [items, categories, synonyms])
}

/**
 * Returns `[{ item, matchedSynonym }]` in rank order, or null while `query` waits for the index.
 * `matchedSynonym` is set when the item matched through a synonym. An empty `query` never waits: it
 * returns every item, sorted by name. Do not mutate the result.
 */
export function useItemSearch(query) {
  const catalogSearch = getCatalogSearch(useReplica())
  const tables = useSearchTables()
  const [indexedTables, setIndexedTables] = useState(null)

  const results = useMemo(() => {
    catalogSearch.setTables(tables)
    const canSearch =
      indexedTables === tables || catalogSearch.getUnindexedCount() <= URGENT_BATCH_SIZE
    return query === '' || canSearch ? catalogSearch.searchItems(query) : null
  }, [catalogSearch, tables, indexedTables, query])

  const isWaiting = results === null
  useEffect(() => {
    if (!isWaiting) return startBackgroundIndexing(catalogSearch, IDLE_BATCH_SIZE)
    return startBackgroundIndexing(catalogSearch, URGENT_BATCH_SIZE, () => setIndexedTables(tables))
  }, [catalogSearch, tables, isWaiting])

  return results
}
