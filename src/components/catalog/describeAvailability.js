// The text and palette color that describe an item's availability in a window.
import { getShortQuantity } from '../../../rules/availability.js'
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
  const shortQty = getShortQuantity(stock, item, window)
  return {
    availableQty: 0,
    text: shortQty > 0 ? `${shortQty} short` : '0 available',
    color: 'danger',
  }
}
