// A backdrop's lines with their availability in the window selected by DateRangeChip.
import { useMemo } from 'react'
import { available } from '../../rules/availability.js'
import { joinLineItems } from '../../rules/backdrops.js'
import { withTurnaround } from '../../rules/holds.js'
import { getStartOfDay } from '../utils/dates.js'
import { useAvailabilityWindow } from './useAvailabilityWindow.js'
import { useStock } from './useStock.js'

/** Returns `[{ item, qty, availableQty, shortQty }]`, or an empty array without `backdrop`. */
export function useBackdropLines(backdrop) {
  const stock = useStock()
  const { window } = useAvailabilityWindow()
  const isAfterToday = window.until > getStartOfDay(stock.now, 1)
  return useMemo(
    () =>
      joinLineItems(backdrop?.lines ?? [], stock.items).map(({ item, qty }) => {
        // A booking on the selected days would also hold the item during its turnaround.
        const itemWindow = isAfterToday ? withTurnaround(window, item) : window
        const availableQty = Math.max(0, available(stock, item.id, itemWindow))
        return { item, qty, availableQty, shortQty: Math.max(0, qty - availableQty) }
      }),
    [backdrop, stock, window, isAfterToday],
  )
}
