// Search results restricted to a category and to a location with everything below it.
import { useMemo } from 'react'
import { groupLocationsByParent, listDescendants } from '../../rules/locations.js'
import { useItemSearch } from './useItemSearch.js'
import { useTable } from './useReplica.js'

/** A filter value that matches the items with no category, or with no location. */
export const UNASSIGNED = 'unassigned'

function getSubtreeIds(locations, locationId) {
  const descendants = listDescendants(groupLocationsByParent(locations), locationId)
  return new Set([locationId, ...descendants.map((location) => location.id)])
}

/** Filters the result of useItemSearch. A falsy `categoryId` or `locationId` matches every item. */
export function useFilteredItems({ query = '', categoryId, locationId }) {
  const searchResults = useItemSearch(query)
  const locations = useTable('locations')
  const locationIds = useMemo(
    () => locationId && getSubtreeIds(locations, locationId),
    [locations, locationId],
  )
  return useMemo(() => {
    if (!searchResults) return null
    let results = searchResults
    if (categoryId) {
      results = results.filter(({ item }) => (item.categoryId ?? UNASSIGNED) === categoryId)
    }
    if (locationIds) {
      results = results.filter(({ item }) => locationIds.has(item.locationId ?? UNASSIGNED))
    }
    return results
  }, [searchResults, categoryId, locationIds])
}
