// Routes for the reports.
import { billingReportQuerySchema } from '../../rules/schemas/insights.js'
import { MINUTE } from '../../rules/time.js'
import { getBillingInsights, getStockInsights } from './actions.js'

// A request counts only until it succeeds, so this caps one user's share of the report queue.
const PENDING_REPORT_LIMIT = {
  windowMs: MINUTE,
  limit: 20,
  key: ({ userId }) => userId,
  failuresOnly: true,
}

export const insightRoutes = [
  { path: '/insights/billing', query: billingReportQuerySchema, handle: getBillingInsights },
  { path: '/insights/stock', handle: getStockInsights },
].map((route) => ({
  ...route,
  method: 'get',
  access: 'member',
  isTimeSliced: true,
  limits: [PENDING_REPORT_LIMIT],
}))
