// A backdrop's lines with their availability in the window selected by DateRangeChip.
import { useMemo } from 'react'
import { joinLineItems } from '../../rules/backdrops.js'
import { getFreeQuantityInWindow } from '../../rules/events/freeQuantity.js'
import { getStartOfDay } from '../utils/dates.js'
import { useAvailabilityWindow } from './useAvailabilityWindow.js'
import { useStock } from './useStock.js'

/** Returns `[{ item, qty, availableQty, shortQty }]`, or an empty array without `backdrop`. */
export function useBackdropLines(backdrop) {
  const stock = useStock()
  const { window } = useAvailabilityWindow()
  const todayEnd = getStartOfDay(stock.now, 1)
  return useMemo(
    () =>
      joinLineItems(backdrop?.lines ?? [], stock.items).map(({ item, qty }) => {
        const availableQty = getFreeQuantityInWindow(stock, item, window, todayEnd)
        return { item, qty, availableQty, shortQty: Math.max(0, qty - availableQty) }
      }),
    [backdrop, stock, window, todayEnd],
  )
}
