// SQL for the reports. Large tables are read in bounded batches.
import { iterateItemBatches } from '../catalog/itemQueries.js'

export const listIssuedReceiptRowIds = ({ db, workspaceId }, since) =>
  db
    .all(
      `SELECT rowid FROM receipts INDEXED BY issuedReceiptsByTime
       WHERE workspaceId = ? AND status = 'issued' AND issuedAt >= ? ORDER BY issuedAt`,
      workspaceId,
      since,
    )
    .map((row) => row.rowid)

/** Returns undefined if the workspace was deleted while the report was running. */
export function findReceiptFigures({ db, workspaceId }, rowId) {
  const row = db.get(
    `SELECT kind, issuedAt, currency, subtotal, discount, tax, lines
     FROM receipts WHERE rowid = ? AND workspaceId = ?`,
    rowId,
    workspaceId,
  )
  return row && { ...row, lines: JSON.parse(row.lines) }
}

function* iterateAllItems(call, columns) {
  for (const batch of iterateItemBatches(call, { columns, includesDeleted: true })) yield* batch
}

export const iterateItemStock = (call) => iterateAllItems(call, 'id, qtyOwned, turnaroundHours')

export const iterateItemValues = (call) =>
  iterateAllItems(call, 'id, name, qtyOwned, replacementCost, createdAt, deletedAt')

/** Returns the events that had or will have stock after `since`, ordered by `leavesAt`. */
export const listEventsSince = ({ db, workspaceId }, since) =>
  db.all(
    `SELECT id, status, coalesce(leavesAt, startAt) AS leavesAt, returnDueAt
     FROM events INDEXED BY eventsByWorkspace
     WHERE workspaceId = ? AND status <> 'cancelled' AND (returnDueAt >= ? OR status = 'out')
     ORDER BY 3`,
    workspaceId,
    since,
  )

// Parsing one JSON value per event is faster than materializing a row per reservation.
export const listLineCounts = ({ db }, eventId) =>
  JSON.parse(
    db.get(
      `SELECT json_group_array(json_object('itemId', itemId, 'qty', qty, 'subHiredQty', subHiredQty,
         'missingQty', missingQty, 'writtenOffQty', writtenOffQty, 'scrappedQty', scrappedQty)) AS lines
       FROM reservations WHERE eventId = ?`,
      eventId,
    ).lines,
  )
