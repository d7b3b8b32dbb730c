// Routes for the reports. They use `send` because their actions are asynchronous.
import { billingReportQuerySchema } from '../../rules/schemas/insights.js'
import { getBillingInsights, getStockInsights } from './actions.js'

export const insightRoutes = [
  {
    method: 'get',
    path: '/insights/billing',
    access: 'member',
    query: billingReportQuerySchema,
    send: async (call, response) => response.json(await getBillingInsights(call)),
  },
  {
    method: 'get',
    path: '/insights/stock',
    access: 'member',
    send: async (call, response) => response.json(await getStockInsights(call)),
  },
]
