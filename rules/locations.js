// The warehouse tree: aisles hold shelves, and shelves hold bins.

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
