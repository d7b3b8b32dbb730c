// The paged queries behind each exported sheet. See readPages for their shape.
import { joinPageIds } from '../db/pagedRows.js'

const selectIds = (table, orderBy, condition = 'TRUE') =>
  `SELECT id FROM ${table} WHERE workspaceId = @workspaceId AND ${condition} ORDER BY ${orderBy}`

const BACKDROP_IDS_SQL = selectIds('backdrops', 'name COLLATE NOCASE')
const EVENT_IDS_SQL = selectIds('events', 'startAt')
const RECEIPT_IDS_SQL = selectIds('receipts', 'number')

// For a location `l`, these give the names of its aisle, shelf and bin.
const LEVEL_JOINS = `LEFT JOIN locations parent ON parent.id = l.parentId
  LEFT JOIN locations grandparent ON grandparent.id = parent.parentId`
const LEVEL_COLUMNS = `coalesce(grandparent.name, parent.name, l.name) AS aisle,
  CASE l.kind WHEN 'shelf' THEN l.name WHEN 'bin' THEN parent.name END AS shelf,
  CASE l.kind WHEN 'bin' THEN l.name END AS bin`

const RECORD_PAGE_SIZE = 250
// A parent record has up to LIMITS.lines rows.
const PARENT_PAGE_SIZE = 10

export const ITEMS_QUERY = {
  idsSql: selectIds('items', 'name COLLATE NOCASE, rowid', 'deletedAt IS NULL'),
  rowsSql: `SELECT i.id, i.name, i.description, c.name AS category, ${LEVEL_COLUMNS}, i.qtyOwned,
      i.rentalPrice, i.replacementCost, i.turnaroundHours, i.tags, i.sourceId, i.photoUrls
    FROM ${joinPageIds('items', 'i')}
    LEFT JOIN categories c ON c.id = i.categoryId
    LEFT JOIN locations l ON l.id = i.locationId ${LEVEL_JOINS}`,
  pageSize: RECORD_PAGE_SIZE,
}

export const LOCATIONS_QUERY = {
  idsSql: `SELECT l.id, ${LEVEL_COLUMNS} FROM locations l ${LEVEL_JOINS}
    WHERE l.workspaceId = @workspaceId ORDER BY aisle, shelf, bin`,
  rowsSql: `SELECT l.id, l.kind, ${LEVEL_COLUMNS}
    FROM ${joinPageIds('locations', 'l')} ${LEVEL_JOINS}`,
  pageSize: RECORD_PAGE_SIZE,
}

export const BACKDROPS_QUERY = {
  idsSql: BACKDROP_IDS_SQL,
  rowsSql: `SELECT b.id, b.name, b.type, b.notes, b.coverUrl FROM ${joinPageIds('backdrops', 'b')}`,
  pageSize: RECORD_PAGE_SIZE,
}

export const BACKDROP_LINES_QUERY = {
  idsSql: BACKDROP_IDS_SQL,
  rowsSql: `SELECT b.name AS backdropName, i.name AS itemName, l.qty, l.backdropId, l.itemId
    FROM ${joinPageIds('backdrops', 'b')}
    CROSS JOIN backdropLines l ON l.backdropId = b.id CROSS JOIN items i ON i.id = l.itemId
    ORDER BY page.key, l.position`,
  pageSize: PARENT_PAGE_SIZE,
}

export const EVENTS_QUERY = {
  idsSql: EVENT_IDS_SQL,
  rowsSql: `SELECT e.id, e.name, e.status, e.clientName, e.clientContact, e.venue, e.leavesAt,
      e.startAt, e.endAt, e.returnDueAt, e.discount, e.taxPct, e.deposit, e.notes
    FROM ${joinPageIds('events', 'e')}`,
  pageSize: RECORD_PAGE_SIZE,
}

export const EVENT_LINES_QUERY = {
  idsSql: EVENT_IDS_SQL,
  rowsSql: `SELECT e.name AS eventName, i.name AS itemName, r.qty, r.unitPrice, r.subHiredQty,
      r.supplier, r.returnedQty, r.damagedQty, r.missingQty, r.repairQty,
      r.writtenOffQty + r.scrappedQty AS writtenOffQty, r.eventId, r.itemId
    FROM ${joinPageIds('events', 'e')}
    CROSS JOIN reservations r ON r.eventId = e.id CROSS JOIN items i ON i.id = r.itemId
    ORDER BY page.key, r.position`,
  pageSize: PARENT_PAGE_SIZE,
}

export const SERVICE_LINES_QUERY = {
  idsSql: selectIds('events', 'startAt', "services <> '[]'"),
  rowsSql: `SELECT e.id AS eventId, e.name AS eventName, line.value ->> 'name' AS name,
      line.value ->> 'qty' AS qty, line.value ->> 'unitPrice' AS unitPrice
    FROM ${joinPageIds('events', 'e')} CROSS JOIN json_each(e.services) line`,
  pageSize: PARENT_PAGE_SIZE,
}

export const RECEIPTS_QUERY = {
  idsSql: RECEIPT_IDS_SQL,
  rowsSql: `SELECT r.number, r.kind, r.status, r.issuedAt, r.heading ->> 'clientName' AS clientName,
      r.heading ->> 'eventName' AS eventName, r.currency, r.subtotal, r.discount, r.taxPct, r.tax,
      r.deposit, r.total, r.eventId
    FROM ${joinPageIds('receipts', 'r')}`,
  pageSize: RECORD_PAGE_SIZE,
}

export const RECEIPT_LINES_QUERY = {
  idsSql: RECEIPT_IDS_SQL,
  rowsSql: `SELECT r.number, line.value ->> 'name' AS name, line.value ->> 'qty' AS qty,
      line.value ->> 'unitPrice' AS unitPrice, line.value ->> 'lineTotal' AS lineTotal
    FROM ${joinPageIds('receipts', 'r')} CROSS JOIN json_each(r.lines) line`,
  pageSize: PARENT_PAGE_SIZE,
}
