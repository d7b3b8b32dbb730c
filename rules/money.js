// Decimal arithmetic for prices and receipts. Amounts are strings with two places.
import Big from 'big.js'
import { invalid } from './refusal.js'

export const toAmount = (value) => new Big(value).toFixed(2, Big.roundHalfUp)

export const lineTotal = ({ qty, unitPrice }) => toAmount(new Big(unitPrice).times(qty))

export const sumAmounts = (amounts) =>
  toAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)))

export const subtotalOf = (lines) => sumAmounts(lines.map(lineTotal))

// Tax is rounded once and the total is built from the rounded parts, so the paper adds up.
export function totalsOf(lines, { discount, taxPct, deposit }) {
  const subtotal = subtotalOf(lines)
  const taxable = new Big(subtotal).minus(discount)
  if (taxable.lt(0)) throw invalid('discount', 'The discount can’t be more than the subtotal.')
  const tax = toAmount(taxable.times(taxPct).div(100))
  const total = toAmount(taxable.plus(tax).minus(deposit))
  return { subtotal, discount, taxPct, tax, deposit, total }
}
