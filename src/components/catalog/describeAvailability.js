// The text and palette color that describe an item's availability in a window.
import { holdsDuring, peakHeld } from '../../../rules/availability.js'
import { getFreeQuantityInWindow } from '../../../rules/events/freeQuantity.js'
import { isRetired } from '../../../rules/items.js'
import { getStartOfDay } from '../../utils/dates.js'

/** Returns `{ availableQty, text, color }`. `availableQty` is never negative. */
export function describeAvailability(stock, item, window) {
  if (isRetired(item)) return { availableQty: 0, text: 'Retired', color: 'subtle' }
  const availableQty = getFreeQuantityInWindow(stock, item, window, getStartOfDay(stock.now, 1))
  if (availableQty > 0) {
    return { availableQty, text: `${availableQty} available`, color: 'positive' }
  }
  // Consecutive holds can sum to more than qtyOwned without any event being short, so use the peak.
  const shortQty = peakHeld(holdsDuring(stock, item.id, window)) - item.qtyOwned
  return {
    availableQty: 0,
    text: shortQty > 0 ? `${shortQty} short` : '0 available',
    color: 'danger',
  }
}
