// The locations table with its parent-to-children index, and the item counts per location.
import { useMemo } from 'react'
import { countItemsByLocation, groupLocationsByParent } from '../../rules/locations.js'
import { memoizeByObject } from '../../rules/memoize.js'
import { useTable } from './useReplica.js'

export const getChildrenByParentId = memoizeByObject(groupLocationsByParent)

export function useLocationTree() {
  const locations = useTable('locations')
  return { locations, childrenByParentId: getChildrenByParentId(locations) }
}

/** Returns a Map from location id to the number of items in that location or below it. */
export function useLocationItemCounts() {
  const locations = useTable('locations')
  const items = useTable('items')
  return useMemo(() => countItemsByLocation(locations, items.values()), [locations, items])
}
