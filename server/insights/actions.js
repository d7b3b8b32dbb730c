// Computes the reports in time slices and outside any transaction, so they never hold up a write.
import { createBillingReport } from '../../rules/insights/billingReport.js'
import { addLineToUsage, createItemUsage } from '../../rules/insights/itemUsage.js'
import { createStockReport } from '../../rules/insights/stockReport.js'
import { REPORT_MONTH_COUNT } from '../../rules/schemas/insights.js'
import { DAY, toIso } from '../../rules/time.js'
import { forEachInSlices } from '../timeSlicing.js'
import { findWorkspace } from '../workspaces/queries.js'
import {
  findReceiptFigures,
  iterateItems,
  listEventsSince,
  listIssuedReceiptRowIds,
  listLineCounts,
} from './queries.js'

const STOCK_PERIOD_MS = 365 * DAY

function getUtcMonthStarts(now) {
  const date = new Date(now)
  const firstMonth = date.getUTCMonth() - REPORT_MONTH_COUNT + 1
  return Array.from({ length: REPORT_MONTH_COUNT }, (_, index) =>
    toIso(Date.UTC(date.getUTCFullYear(), firstMonth + index)),
  )
}

/** Returns one report per currency. The workspace's current currency is always first. */
export async function getBillingInsights(call) {
  const monthStarts = call.query.monthStarts ?? getUtcMonthStarts(call.now)
  const { currency } = findWorkspace(call)
  const reports = new Map([[currency, createBillingReport(currency, monthStarts)]])

  await forEachInSlices(listIssuedReceiptRowIds(call, monthStarts[0]), (rowId) => {
    const receipt = findReceiptFigures(call, rowId)
    if (!receipt) return
    if (!reports.has(receipt.currency)) {
      reports.set(receipt.currency, createBillingReport(receipt.currency, monthStarts))
    }
    reports.get(receipt.currency).addReceipt(receipt)
  })
  return { currencies: [...reports.values()].map((report) => report.getResult()) }
}

export async function getStockInsights(call) {
  const since = toIso(call.now - STOCK_PERIOD_MS)
  const usageByItemId = new Map()
  await forEachInSlices(iterateItems(call), (item) =>
    usageByItemId.set(item.id, createItemUsage(item)),
  )

  await forEachInSlices(listEventsSince(call, since), (event) => {
    const booking = {
      window: { from: Date.parse(event.leavesAt), until: Date.parse(event.returnDueAt) },
      isTentative: event.status === 'draft',
    }
    for (const line of listLineCounts(call, event.id)) {
      // An item that was created while the report was running has no entry.
      const usage = usageByItemId.get(line.itemId)
      if (usage) addLineToUsage(usage, line, booking)
    }
  })

  const report = createStockReport(since)
  await forEachInSlices(usageByItemId.values(), report.addUsage)
  return report.getResult()
}
