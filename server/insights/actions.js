// Computes the reports in time slices and outside any transaction, so they never hold up a write.
import { createBillingReport } from '../../rules/insights/billingReport.js'
import { createUsageCounter } from '../../rules/insights/itemUsage.js'
import { createStockReport } from '../../rules/insights/stockReport.js'
import { REPORT_MONTH_COUNT } from '../../rules/schemas/insights.js'
import { DAY, toIso } from '../../rules/time.js'
import { createTaskQueue } from '../taskQueue.js'
import { forEachInSlices } from '../timeSlicing.js'
import { findWorkspace } from '../workspaces/queries.js'
import {
  findReceiptFigures,
  iterateItemStock,
  iterateItemValues,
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

/** Returns one report per currency. The one for `currency` is always first. */
async function computeBillingInsights(call, currency) {
  const monthStarts = call.query.monthStarts ?? getUtcMonthStarts(call.now)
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

async function computeStockInsights(call) {
  const since = toIso(call.now - STOCK_PERIOD_MS)
  const counter = createUsageCounter()
  await forEachInSlices(iterateItemStock(call), counter.addItem)
  await forEachInSlices(listEventsSince(call, since), (event) =>
    counter.addEvent({
      lines: listLineCounts(call, event.id),
      window: { from: Date.parse(event.leavesAt), until: Date.parse(event.returnDueAt) },
      isTentative: event.status === 'draft',
    }),
  )

  const report = createStockReport(since)
  await forEachInSlices(iterateItemValues(call), (item) => {
    // An item that was created while the report was running has no usage.
    const usage = counter.getUsage(item.id)
    if (usage) report.addUsage(item, usage)
  })
  return report.getResult()
}

// A report keeps a record for every item, so concurrent reports would multiply the heap.
const enqueueReport = createTaskQueue({ concurrency: 1 })

export function getBillingInsights(call) {
  // The workspace is read first, because it can be deleted while the report waits.
  const { currency } = findWorkspace(call)
  return enqueueReport(() => computeBillingInsights(call, currency))
}

export const getStockInsights = (call) => enqueueReport(() => computeStockInsights(call))
