// Chooses the Catalog's category filter.
import { UNASSIGNED } from '../../../hooks/useFilteredItems.js'
import { useSortedCategories } from '../../../hooks/useSortedCategories.js'
import FilterSheet, { createFilterOption } from './FilterSheet.js'

export const NO_CATEGORY_TITLE = 'No category'

export default function CategoryFilterSheet(sheetProps) {
  const categories = useSortedCategories()
  const options = [
    { id: null, title: 'All categories' },
    ...categories.map((category) => createFilterOption(category, category.itemCount)),
    { id: UNASSIGNED, title: NO_CATEGORY_TITLE },
  ]
  return <FilterSheet title="Category" options={options} {...sheetProps} />
}
