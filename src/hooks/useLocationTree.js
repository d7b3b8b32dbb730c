// The locations table with its parent-to-children index, and the item counts per location.
import { useMemo } from 'react'
import { countItemsByLocation, groupLocationsByParent } from '../../rules/locations.js'
import { useTable } from './useReplica.js'

export function useLocationTree() {
  const locations = useTable('locations')
  const childrenByParentId = useMemo(() => groupLocationsByParent(locations), [locations])
  return { locations, childrenByParentId }
}

/** Returns a Map from location id to the number of items in that location or below it. */
export function useLocationItemCounts() {
  const locations = useTable('locations')
  const items = useTable('items')
  return useMemo(() => countItemsByLocation(locations, items.values()), [locations, items])
}
