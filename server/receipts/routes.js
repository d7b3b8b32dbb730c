// Receipts.
import { pageQuery } from '../http/input.js'
import { receiptSummaries } from './queries.js'

export const receiptRoutes = [
  {
    method: 'get',
    path: '/receipts',
    access: 'member',
    query: pageQuery,
    handle: receiptSummaries.page,
  },
]
