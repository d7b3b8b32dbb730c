// The amount that an event's rental receipt would show now.
import { isAmountGreater, subtotalOf, totalsOf } from '../money.js'
import { getDefaultAdjustments, getRentalLines } from './buildReceipt.js'

/** Removing lines can leave the stored discount above the subtotal, so it is capped here. */
export function getEventTotal(event, workspace) {
  const lines = getRentalLines(event)
  const subtotal = subtotalOf(lines)
  const adjustments = getDefaultAdjustments('rental', event, workspace)
  const discount = isAmountGreater(adjustments.discount, subtotal) ? subtotal : adjustments.discount
  return totalsOf(lines, { ...adjustments, discount }).total
}
