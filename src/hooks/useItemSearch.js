// Searches the local catalog, for the Catalog tab and every item picker. All screens share one index.
import { useEffect, useMemo } from 'react'
import { createCatalogSearch } from '../../rules/search/catalogSearch.js'
import { useReplica, useTable } from './useReplica.js'

const INDEX_BATCH_SIZE = 150

const searchesByReplica = new WeakMap()

function getCatalogSearch(replica) {
  if (!searchesByReplica.has(replica)) searchesByReplica.set(replica, createCatalogSearch())
  return searchesByReplica.get(replica)
}

/** Indexes one batch per timer tick, so rendering is not blocked. Returns a function that stops it. */
function startBackgroundIndexing(catalogSearch) {
  let timerId = setTimeout(indexBatch)
  function indexBatch() {
    if (catalogSearch.indexNextBatch(INDEX_BATCH_SIZE)) timerId = setTimeout(indexBatch)
  }
  return () => clearTimeout(timerId)
}

/**
 * Returns `[{ item, matchedSynonym }]` in rank order. `matchedSynonym` is set when the item matched
 * through a synonym. An empty `query` returns every item, sorted by name. Do not mutate the result.
 */
export function useItemSearch(query) {
  const catalogSearch = getCatalogSearch(useReplica())
  const items = useTable('items')
  const categories = useTable('categories')
  const synonyms = useTable('synonyms')

  useEffect(() => startBackgroundIndexing(catalogSearch), [catalogSearch, items, categories])

  return useMemo(() => {
    catalogSearch.setTables({ items, categories, synonyms })
    return catalogSearch.searchItems(query)
  }, [catalogSearch, items, categories, synonyms, query])
}
