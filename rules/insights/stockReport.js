// Ranks items by unmet demand, by losses and by idle value.
import { fromCents, toCents } from '../money.js'
import { createRanking } from './ranking.js'

// Units are valued at replacement cost. An item without one is listed with a null `value`.
function createValuation() {
  const ranking = createRanking((row) => row.cents)
  const totals = { itemCount: 0, unitCount: 0 }
  let totalCents = 0n

  function addUnits(item, qty) {
    const cents = toCents(item.replacementCost ?? '0.00') * BigInt(qty)
    totals.itemCount += 1
    totals.unitCount += qty
    totalCents += cents
    ranking.addRow({ item, qty, cents })
  }

  const getResult = () => ({
    ...totals,
    value: fromCents(totalCents),
    rows: ranking.rows.map(({ item, qty, cents }) => ({
      itemId: item.id,
      name: item.name,
      qty,
      value: item.replacementCost === null ? null : fromCents(cents),
    })),
  })

  return { addUnits, getResult }
}

/** `since` is the ISO start of the report's period. An item created after it cannot be idle. */
export function createStockReport(since) {
  const demand = createRanking((row) => row.fullyBookedCount + row.subHireCount)
  const losses = createValuation()
  const idleStock = createValuation()

  function addUsage(item, { eventCount, fullyBookedCount, subHireCount, maxSubHiredQty, lostQty }) {
    const { id: itemId, name, qtyOwned } = item
    if (lostQty > 0) losses.addUnits(item, lostQty)
    if (item.deletedAt) return
    if (eventCount === 0 && qtyOwned > 0 && item.createdAt <= since) {
      idleStock.addUnits(item, qtyOwned)
    }
    if (fullyBookedCount + subHireCount > 0) {
      demand.addRow({ itemId, name, qtyOwned, fullyBookedCount, subHireCount, maxSubHiredQty })
    }
  }

  const getResult = () => ({
    buyNext: demand.rows,
    losses: losses.getResult(),
    idleStock: idleStock.getResult(),
  })

  return { addUsage, getResult }
}
