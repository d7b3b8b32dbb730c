// The summaries of an event's receipts, newest first.
import { useMemo } from 'react'
import { useTable } from '../../hooks/useReplica.js'

export function useEventReceipts(eventId) {
  const receipts = useTable('receipts')
  return useMemo(
    () =>
      [...receipts.values()]
        .filter((receipt) => receipt.eventId === eventId)
        .sort((first, second) => second.number - first.number),
    [receipts, eventId],
  )
}
