// Orders rows by aisle, shelf and bin, so that a list follows one route through the warehouse.
import { pathOf, trailOf } from '../locations.js'
import { compareNames } from '../names.js'

function compareLocations(a, b) {
  // An item without a location sorts last.
  if (a.length === 0 || b.length === 0) return b.length - a.length
  for (let depth = 0; depth < Math.min(a.length, b.length); depth += 1) {
    if (a[depth].id === b[depth].id) continue
    // Distinct names such as "A1" and "A01" collate as equal; the id keeps their rows apart.
    return compareNames(a[depth].name, b[depth].name) || (a[depth].id < b[depth].id ? -1 : 1)
  }
  return a.length - b.length
}

/** `rows` have `itemId` and `itemName`. Returns copies with `photoUrl`, `aisleName` and `locationPath`. */
export function sortInWalkingOrder(rows, { items, locations }) {
  return rows
    .map((row) => {
      const item = items.get(row.itemId)
      const ancestors = trailOf(locations, item?.locationId)
      const locatedRow = {
        ...row,
        itemName: item?.name ?? row.itemName,
        photoUrl: item?.photoUrls[0],
        aisleName: ancestors[0]?.name,
        locationPath: pathOf(locations, item?.locationId),
      }
      return { ancestors, row: locatedRow }
    })
    .sort(
      (a, b) =>
        compareLocations(a.ancestors, b.ancestors) || compareNames(a.row.itemName, b.row.itemName),
    )
    .map(({ row }) => row)
}

/** Returns every location as `{ id, kind, path }`, each parent before its children. */
export const listLocationsInWalkingOrder = (locations) =>
  [...locations.keys()]
    .map((id) => trailOf(locations, id))
    .sort(compareLocations)
    .map((ancestors) => ancestors.at(-1))
    .map(({ id, kind }) => ({ id, kind, path: pathOf(locations, id) }))
