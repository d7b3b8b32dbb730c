// The Catalog's filter chips: the date, the category, and an aisle, then a shelf, then a bin.
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import pluralize from 'pluralize'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { kindInside, trailOf } from '../../../../rules/locations.js'
import { UNASSIGNED } from '../../../hooks/useFilteredItems.js'
import { useLocationItemCounts, useLocationTree } from '../../../hooks/useLocationTree.js'
import { useSortedCategories } from '../../../hooks/useSortedCategories.js'
import { openSheet } from '../../../store/sheetStore.js'
import { filterOptions } from '../../../utils/options.js'
import { formatCount } from '../../../utils/text.js'
import Chip from '../../common/Chip.js'
import { LOCATION_KIND_TITLES } from '../../locations/locationKinds.js'
import DateRangeChip from '../DateRangeChip.js'
import OptionSheet from '../pickers/OptionSheet.js'

const MAX_OPTIONS_WITHOUT_SEARCH = 12

const toOption = ({ id, name }, itemCount = 0) => ({
  id,
  title: name,
  subtitle: formatCount(itemCount, 'item'),
})

/** The first of `options` clears the filter. */
function FilterChip({ title, options, selectedId, onSelect }) {
  const selectedOption = options.slice(1).find((option) => option.id === selectedId)

  async function openOptions() {
    const option = await openSheet(OptionSheet, {
      title,
      selectedId,
      searchLabel: options.length > MAX_OPTIONS_WITHOUT_SEARCH && 'Search by name',
      searchOptions: (query) => ({ options: filterOptions(options, query) }),
    })
    if (option) onSelect(option.id)
  }

  return (
    <Chip
      role="button"
      title={selectedOption?.title ?? title}
      label={selectedOption ? `${title}: ${selectedOption.title}` : title}
      trailingIcon={ChevronDown}
      isSelected={Boolean(selectedOption)}
      onPress={openOptions}
    />
  )
}

function CategoryChip({ categoryId, onSelect }) {
  const categories = useSortedCategories()
  const options = [
    { id: null, title: 'All categories' },
    ...categories.map((category) => toOption(category, category.itemCount)),
    { id: UNASSIGNED, title: 'No category' },
  ]
  return (
    <FilterChip title="Category" options={options} selectedId={categoryId} onSelect={onSelect} />
  )
}

function LocationChips({ locationId, onSelect }) {
  const { locations, childrenByParentId } = useLocationTree()
  const itemCounts = useLocationItemCounts()
  const selectedNodes = trailOf(locations, locationId)
  const getChildOptions = (parentId) =>
    (childrenByParentId.get(parentId) ?? []).map((child) =>
      toOption(child, itemCounts.get(child.id)),
    )

  function renderChildChip(parent, depth) {
    if (!childrenByParentId.has(parent.id)) return null
    const childKind = kindInside(parent)
    const allOption = { id: parent.id, title: `All ${pluralize(childKind)} in ${parent.name}` }
    return (
      <FilterChip
        key={childKind}
        title={LOCATION_KIND_TITLES[childKind]}
        options={[allOption, ...getChildOptions(parent.id)]}
        selectedId={selectedNodes[depth + 1]?.id ?? parent.id}
        onSelect={onSelect}
      />
    )
  }

  return (
    <>
      <FilterChip
        title={LOCATION_KIND_TITLES.aisle}
        options={[
          { id: null, title: 'All aisles' },
          ...getChildOptions(null),
          { id: UNASSIGNED, title: 'No location' },
        ]}
        selectedId={selectedNodes[0]?.id ?? locationId}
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
