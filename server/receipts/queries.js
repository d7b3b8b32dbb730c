// SQL for saved receipts. After the insert, only `status` and `revision` ever change.
import { recordReader } from '../db/recordReader.js'

const SUMMARY_COLUMNS = `id, eventId, number, kind, status, issuedAt, currency, total, revision,
  heading ->> 'clientName' AS clientName, heading ->> 'eventName' AS eventName,
  heading ->> '$.utcOffsets.issuedAt' AS issuedUtcOffset`

/** The fields that are replicated to devices. The rest is fetched when a receipt is opened. */
export const receiptSummaries = recordReader({
  table: 'receipts',
  noun: 'receipt',
  columns: SUMMARY_COLUMNS,
})

export const receipts = recordReader({
  table: 'receipts',
  noun: 'receipt',
  columns: `${SUMMARY_COLUMNS}, subtotal, discount, taxPct, tax, deposit, logoUrl, heading, lines`,
  toRecord: (row) => ({
    ...row,
    heading: JSON.parse(row.heading),
    lines: JSON.parse(row.lines),
    pdfUrl: null,
  }),
})

export const listIssuedReceipts = ({ db, workspaceId }, eventId, kind) =>
  db.all(
    `SELECT ${SUMMARY_COLUMNS} FROM receipts INDEXED BY receiptsByEvent
     WHERE eventId = ? AND workspaceId = ? AND kind = ? AND status = 'issued'`,
    eventId,
    workspaceId,
    kind,
  )

export const insertReceipt = ({ db, workspaceId, nextRevision }, receipt) =>
  db.run(
    `INSERT INTO receipts (id, workspaceId, eventId, number, kind, status, issuedAt, currency,
       subtotal, discount, taxPct, tax, deposit, total, revision, logoUrl, heading, lines)
     VALUES (@id, @workspaceId, @eventId, @number, @kind, 'issued', @issuedAt, @currency,
       @subtotal, @discount, @taxPct, @tax, @deposit, @total, @revision, @logoUrl, @heading, @lines)`,
    {
      ...receipt,
      workspaceId,
      revision: nextRevision(),
      heading: JSON.stringify(receipt.heading),
      lines: JSON.stringify(receipt.lines),
    },
  )

export const updateReceiptStatus = ({ db, workspaceId, nextRevision }, id, status) =>
  db.run(
    'UPDATE receipts SET status = ?, revision = ? WHERE workspaceId = ? AND id = ?',
    status,
    nextRevision(),
    workspaceId,
    id,
  )
