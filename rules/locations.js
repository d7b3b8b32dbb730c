// The warehouse tree: aisles hold shelves, and shelves hold bins.
import { groupByKey } from './collections.js'
import { byName } from './names.js'

export const LOCATION_KINDS = ['aisle', 'shelf', 'bin']

export const kindInside = (parent) => LOCATION_KINDS[LOCATION_KINDS.indexOf(parent?.kind) + 1]

/** The nodes from the aisle down to `id`. `locations` is a Map by id. */
export function trailOf(locations, id) {
  const node = locations.get(id)
  return node ? [...trailOf(locations, node.parentId), node] : []
}

export const pathOf = (locations, id) =>
  trailOf(locations, id)
    .map((node) => node.name)
    .join('-')

/** Returns a Map from parentId (null for aisles) to its children, in natural name order. */
export function groupLocationsByParent(locations) {
  const sortedLocations = [...locations.values()].sort(byName)
  return groupByKey(sortedLocations, (location) => location.parentId)
}

/** Returns the descendants of `parentId` in depth-first order, skipping the subtrees of `collapsedIds`. */
export function listDescendants(childrenByParentId, parentId, collapsedIds = new Set()) {
  if (collapsedIds.has(parentId)) return []
  return (childrenByParentId.get(parentId) ?? []).flatMap((child) => [
    child,
    ...listDescendants(childrenByParentId, child.id, collapsedIds),
  ])
}

/** Returns a Map from location id to the number of `items` in that location or below it. */
export function countItemsByLocation(locations, items) {
  const directCounts = new Map()
  for (const { locationId } of items) {
    directCounts.set(locationId, (directCounts.get(locationId) ?? 0) + 1)
  }
  const itemCounts = new Map()
  for (const [locationId, directCount] of directCounts) {
    let location = locations.get(locationId)
    while (location) {
      itemCounts.set(location.id, (itemCounts.get(location.id) ?? 0) + directCount)
      location = locations.get(location.parentId)
    }
  }
  return itemCounts
}
