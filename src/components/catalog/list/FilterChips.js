// The Catalog's filter chips: the date, the category, and an aisle, then a shelf, then a bin.
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { kindInside, trailOf } from '../../../../rules/locations.js'
import { UNASSIGNED } from '../../../hooks/useFilteredItems.js'
import { useRecord, useTable } from '../../../hooks/useReplica.js'
import { openSheet } from '../../../store/sheetStore.js'
import Chip from '../../common/Chip.js'
import { LOCATION_KIND_TITLES } from '../../locations/locationKinds.js'
import DateRangeChip from '../DateRangeChip.js'
import CategoryFilterSheet, { NO_CATEGORY_TITLE } from './CategoryFilterSheet.js'
import LocationFilterSheet, { NO_LOCATION_TITLE } from './LocationFilterSheet.js'

/** `openOptions` resolves with the chosen option, or with undefined when its sheet is dismissed. */
function FilterChip({ title, selectedTitle, openOptions, onSelect }) {
  async function handlePress() {
    const option = await openOptions()
    if (option) onSelect(option.id)
  }

  return (
    <Chip
      role="button"
      title={selectedTitle ?? title}
      label={selectedTitle ? `${title}: ${selectedTitle}` : title}
      trailingIcon={ChevronDown}
      isSelected={Boolean(selectedTitle)}
      onPress={handlePress}
    />
  )
}

function CategoryChip({ categoryId, onSelect }) {
  const category = useRecord('categories', categoryId)
  return (
    <FilterChip
      title="Category"
      selectedTitle={categoryId === UNASSIGNED ? NO_CATEGORY_TITLE : category?.name}
      openOptions={() => openSheet(CategoryFilterSheet, { selectedId: categoryId })}
      onSelect={onSelect}
    />
  )
}

function LocationChips({ locationId, onSelect }) {
  const locations = useTable('locations')
  const selectedNodes = trailOf(locations, locationId)
  const [aisle] = selectedNodes

  function renderChildChip(parent, depth) {
    const hasChildren = [...locations.values()].some(({ parentId }) => parentId === parent.id)
    if (!hasChildren) return null
    const child = selectedNodes[depth + 1]
    const selectedId = child?.id ?? parent.id
    return (
      <FilterChip
        key={depth}
        title={LOCATION_KIND_TITLES[kindInside(parent)]}
        selectedTitle={child?.name}
        openOptions={() => openSheet(LocationFilterSheet, { parent, selectedId })}
        onSelect={onSelect}
      />
    )
  }

  return (
    <>
      <FilterChip
        title={LOCATION_KIND_TITLES.aisle}
        selectedTitle={locationId === UNASSIGNED ? NO_LOCATION_TITLE : aisle?.name}
        openOptions={() => openSheet(LocationFilterSheet, { selectedId: aisle?.id ?? locationId })}
        onSelect={onSelect}
      />
      {selectedNodes.map(renderChildChip)}
    </>
  )
}

/** `filters` comes from useCatalogFilters. */
function FilterChips({ filters }) {
  return (
    <View style={styles.chips}>
      <DateRangeChip />
      <CategoryChip categoryId={filters.categoryId} onSelect={filters.setCategoryId} />
      <LocationChips locationId={filters.locationId} onSelect={filters.setLocationId} />
    </View>
  )
}

export default memo(FilterChips)

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
})
