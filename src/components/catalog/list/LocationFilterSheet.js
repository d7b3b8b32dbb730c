// Chooses the Catalog's location filter: a child of `parent`, or an aisle without `parent`.
import pluralize from 'pluralize'
import { kindInside } from '../../../../rules/locations.js'
import { UNASSIGNED } from '../../../hooks/useFilteredItems.js'
import { useLocationItemCounts, useLocationTree } from '../../../hooks/useLocationTree.js'
import { LOCATION_KIND_TITLES } from '../../locations/locationKinds.js'
import FilterSheet, { createFilterOption } from './FilterSheet.js'

export const NO_LOCATION_TITLE = 'No location'

export default function LocationFilterSheet({ parent, ...sheetProps }) {
  const { childrenByParentId } = useLocationTree()
  const itemCounts = useLocationItemCounts()
  const childKind = kindInside(parent)
  const children = childrenByParentId.get(parent?.id ?? null) ?? []
  const childOptions = children.map((child) => createFilterOption(child, itemCounts.get(child.id)))
  const options = parent
    ? [{ id: parent.id, title: `All ${pluralize(childKind)} in ${parent.name}` }, ...childOptions]
    : [
        { id: null, title: 'All aisles' },
        ...childOptions,
        { id: UNASSIGNED, title: NO_LOCATION_TITLE },
      ]
  return <FilterSheet title={LOCATION_KIND_TITLES[childKind]} options={options} {...sheetProps} />
}
