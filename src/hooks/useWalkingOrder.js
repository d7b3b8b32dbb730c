// Sorts item rows in walking order and adds each item's photo and location.
import { useMemo } from 'react'
import { sortInWalkingOrder } from '../../rules/warehouse/walkingOrder.js'
import { useTable } from './useReplica.js'

/** `rows` must be referentially stable. */
export function useWalkingOrder(rows) {
  const items = useTable('items')
  const locations = useTable('locations')
  return useMemo(() => sortInWalkingOrder(rows, { items, locations }), [rows, items, locations])
}
