// The Catalog's category and location filters. A filter is ignored once its record is deleted.
import { useMemo, useState } from 'react'
import { UNASSIGNED } from './useFilteredItems.js'
import { useRecords } from './useReplica.js'

function useFilterId(kind) {
  const [id, setId] = useState(null)
  const isValid = useRecords((state) => id === UNASSIGNED || state[kind].has(id))
  return [isValid ? id : null, setId]
}

export function useCatalogFilters() {
  const [categoryId, setCategoryId] = useFilterId('categories')
  const [locationId, setLocationId] = useFilterId('locations')

  return useMemo(() => {
    function clearFilters() {
      setCategoryId(null)
      setLocationId(null)
    }

    const hasFilters = Boolean(categoryId || locationId)
    return { categoryId, locationId, hasFilters, setCategoryId, setLocationId, clearFilters }
  }, [categoryId, locationId, setCategoryId, setLocationId])
}
