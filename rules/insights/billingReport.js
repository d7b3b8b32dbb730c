// Sums issued receipts of one currency by month and by item, in integer cents.
import { fromCents, toCents } from '../money.js'
import { createRanking } from './ranking.js'

const sumCents = (rows, fieldName) => rows.reduce((sum, row) => sum + row[fieldName], 0n)

/** `monthStarts` are ascending ISO times. `billed` is after discounts and before tax and deposits. */
export function createBillingReport(currency, monthStarts) {
  const months = monthStarts.map((startAt) => ({ startAt, billed: 0n, tax: 0n, receiptCount: 0 }))
  const earningsByItemId = new Map()
  let damageBilled = 0n

  function addEarnings({ itemId, name, qty, lineTotal }) {
    if (!earningsByItemId.has(itemId)) earningsByItemId.set(itemId, { itemId, qty: 0, earned: 0n })
    const earnings = earningsByItemId.get(itemId)
    earnings.name = name
    earnings.qty += qty
    earnings.earned += toCents(lineTotal)
  }

  function addReceipt(receipt) {
    const month = months.findLast(({ startAt }) => startAt <= receipt.issuedAt)
    const billed = toCents(receipt.subtotal) - toCents(receipt.discount)
    month.billed += billed
    month.tax += toCents(receipt.tax)
    month.receiptCount += 1
    if (receipt.kind === 'damage') damageBilled += billed
    for (const line of receipt.lines) {
      if (line.itemId) addEarnings(line)
    }
  }

  function listTopEarners() {
    const ranking = createRanking((row) => row.earned)
    for (const earnings of earningsByItemId.values()) {
      if (earnings.earned > 0n) ranking.addRow(earnings)
    }
    return ranking.rows.map((row) => ({ ...row, earned: fromCents(row.earned) }))
  }

  const getResult = () => ({
    currency,
    billed: fromCents(sumCents(months, 'billed')),
    tax: fromCents(sumCents(months, 'tax')),
    damageBilled: fromCents(damageBilled),
    receiptCount: months.reduce((sum, month) => sum + month.receiptCount, 0),
    months: months.map((month) => ({
      ...month,
      billed: fromCents(month.billed),
      tax: fromCents(month.tax),
    })),
    topEarners: listTopEarners(),
  })

  return { addReceipt, getResult }
}
