// Saved receipts.
import { recordReader } from '../db/recordReader.js'

/** What devices keep of each receipt. Its lines stay on the server until it is opened. */
export const receiptSummaries = recordReader({
  table: 'receipts',
  noun: 'receipt',
  columns: 'id, eventId, number, kind, status, issuedAt, currency, total, revision',
})
