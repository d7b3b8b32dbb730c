// Routes for receipts and for an event's service lines.
import {
  newReceiptSchema,
  receiptStatusSchema,
  serviceEditSchema,
} from '../../rules/schemas/receipts.js'
import { pageQuery } from '../http/input.js'
import { createReceipt, editService, getReceipt, setReceiptStatus } from './actions.js'
import { receipts } from './queries.js'

export const receiptRoutes = [
  { method: 'get', path: '/receipts', access: 'member', query: pageQuery, handle: receipts.page },
  { method: 'get', path: '/receipts/:id', access: 'member', handle: getReceipt },
  {
    method: 'post',
    path: '/events/:id/receipts',
    access: 'member',
    status: 201,
    body: newReceiptSchema,
    handle: createReceipt,
  },
  {
    method: 'post',
    path: '/receipts/:id/status',
    access: 'owner',
    body: receiptStatusSchema,
    handle: setReceiptStatus,
  },
  {
    method: 'post',
    path: '/events/:id/services',
    access: 'member',
    body: serviceEditSchema,
    handle: editService,
  },
]
