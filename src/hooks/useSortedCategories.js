// The categories in name order, each with its `itemCount`.
import { useMemo } from 'react'
import { byName } from '../../rules/names.js'
import { useTable } from './useReplica.js'

export function useSortedCategories() {
  const categories = useTable('categories')
  const items = useTable('items')
  return useMemo(() => {
    const itemCounts = new Map()
    for (const { categoryId } of items.values()) {
      itemCounts.set(categoryId, (itemCounts.get(categoryId) ?? 0) + 1)
    }
    return [...categories.values()]
      .sort(byName)
      .map((category) => ({ ...category, itemCount: itemCounts.get(category.id) ?? 0 }))
  }, [categories, items])
}
