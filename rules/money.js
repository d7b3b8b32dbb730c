// Decimal arithmetic for prices and receipts. Amounts are strings with two places.
import Big from 'big.js'
import { invalid } from './refusal.js'

export const DISCOUNT_TOO_LARGE = 'The discount can’t be more than the subtotal.'

export const toAmount = (value) => new Big(value).toFixed(2, Big.roundHalfUp)

export const isAmountGreater = (amount, otherAmount) => new Big(amount).gt(otherAmount)

export const getAbsoluteAmount = (amount) => toAmount(new Big(amount).abs())

/** Returns a bigint. Reports sum in cents, which is exact and much faster than big.js. */
export const toCents = (amount) => BigInt(amount.replace('.', ''))

export const fromCents = (cents) => toAmount(new Big(String(cents)).div(100))

export const lineTotal = ({ qty, unitPrice }) => toAmount(new Big(unitPrice).times(qty))

const sumAmounts = (amounts) =>
  toAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)))

export const subtotalOf = (lines) => sumAmounts(lines.map(lineTotal))

// `tax` is rounded once, and `total` is the sum of the rounded amounts that the receipt displays.
export function totalsOf(lines, { discount, taxPct, deposit }) {
  const subtotal = subtotalOf(lines)
  const taxable = new Big(subtotal).minus(discount)
  if (taxable.lt(0)) throw invalid('discount', DISCOUNT_TOO_LARGE)
  const tax = toAmount(taxable.times(taxPct).div(100))
  const total = toAmount(taxable.plus(tax).minus(deposit))
  return { subtotal, discount, taxPct, tax, deposit, total }
}
