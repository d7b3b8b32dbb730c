// The label and amount of a total, worded the same on Home, an event, a quote and a receipt.
import { getAbsoluteAmount, isAmountGreater } from '../../rules/money.js'
import { getEventTotal } from '../../rules/receipts/eventTotal.js'
import { formatMoney } from './text.js'

/** Returns `{ label, value, isRefund }`. A negative total is shown as a positive refund. */
export function formatTotal({ kind, total, deposit, currency }) {
  const value = formatMoney(getAbsoluteAmount(total), currency)
  if (isAmountGreater('0', total)) return { label: 'Refund due', value, isRefund: true }
  // A client who has not paid yet could read "Total" on a quote as the full price.
  const isQuotedBalance = kind === 'quote' && isAmountGreater(deposit, '0')
  return { label: isQuotedBalance ? 'Total after deposit' : 'Total', value, isRefund: false }
}

/** Like `formatTotal`, for the amount that an event's quote would show now. */
export const formatEventTotal = (event, workspace) =>
  formatTotal({
    kind: 'quote',
    total: getEventTotal(event, workspace),
    deposit: event.deposit,
    currency: workspace.currency,
  })
