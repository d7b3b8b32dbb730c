// An event's pull list rows in walking order. The list is empty until the event's lines load.
import { useMemo } from 'react'
import { listPullRows } from '../../rules/warehouse/pullList.js'
import { useWalkingOrder } from './useWalkingOrder.js'

export function usePullRows(event) {
  const rows = useMemo(() => (event.reservations ? listPullRows(event) : []), [event])
  return useWalkingOrder(rows)
}
