// Search results restricted to a category and to a location with everything below it.
import { useMemo } from 'react'
import { listDescendants } from '../../rules/locations.js'
import { useItemSearch } from './useItemSearch.js'
import { useLocationTree } from './useLocationTree.js'

/** A filter value that matches the items with no category, or with no location. */
export const UNASSIGNED = 'unassigned'

/** Filters the result of useItemSearch. A falsy `categoryId` or `locationId` matches every item. */
export function useFilteredItems({ query = '', categoryId, locationId }) {
  const searchResults = useItemSearch(query)
  const { childrenByParentId } = useLocationTree()
  return useMemo(() => {
    if (!searchResults) return null
    let results = searchResults
    if (categoryId) {
      results = results.filter(({ item }) => (item.categoryId ?? UNASSIGNED) === categoryId)
    }
    if (locationId) {
      const descendants = listDescendants(childrenByParentId, locationId)
      const locationIds = new Set([locationId, ...descendants.map((location) => location.id)])
      results = results.filter(({ item }) => locationIds.has(item.locationId ?? UNASSIGNED))
    }
    return results
  }, [searchResults, childrenByParentId, categoryId, locationId])
}
