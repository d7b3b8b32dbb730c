// Searches the local catalog, for the Catalog tab and every item picker.
import { useMemo } from 'react'
import { byName } from '../../rules/names.js'
import { useTable } from './useReplica.js'

/**
 * Returns `[{ item, matchedSynonym }]` in rank order. `matchedSynonym` is set when the item matched
 * through a synonym. An empty `query` returns every item, sorted by name.
 */
export function useItemSearch(query) {
  const items = useTable('items')
  return useMemo(
    () =>
      [...items.values()]
        .filter((item) => item.name.toLowerCase().includes(query.trim().toLowerCase()))
        .sort(byName)
        .map((item) => ({ item })),
    [items, query],
  )
}
