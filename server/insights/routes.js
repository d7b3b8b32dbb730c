// Routes for the reports.
import { billingReportQuerySchema } from '../../rules/schemas/insights.js'
import { getBillingInsights, getStockInsights } from './actions.js'

export const insightRoutes = [
  {
    method: 'get',
    path: '/insights/billing',
    access: 'member',
    query: billingReportQuerySchema,
    isTimeSliced: true,
    handle: getBillingInsights,
  },
  {
    method: 'get',
    path: '/insights/stock',
    access: 'member',
    isTimeSliced: true,
    handle: getStockInsights,
  },
]
