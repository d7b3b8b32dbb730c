// Finds the events that may hold some items during a window.

// For more items than this, scanning an event's lines is faster than a key lookup for each item.
const MAX_LOOKUP_ITEM_COUNT = 10

// The plan is pinned: going from an item's reservations instead would read years of history.
// GROUP BY lists the columns of eventsHolding, which gives one row per event without a sort.
const buildHoldsSql = (itemIdTerm) => `
  SELECT e.id, e.name, e.status, e.leavesAt, e.startAt, e.returnDueAt, e.outAt,
    json_group_array(json_array(itemId, qty, subHiredQty, returnedQty, damagedQty, missingQty,
      writtenOffQty, repairQty, scrappedQty, json(intakes))) AS reservations
  FROM events e INDEXED BY eventsHolding CROSS JOIN reservations ON eventId = e.id
  WHERE e.workspaceId = @workspaceId AND e.holdUntil > @from AND e.holdFrom < @until
    AND (e.holdUntil > @checkedInAfter OR e.status NOT IN ('returned', 'closed'))
    AND ${itemIdTerm} IN (SELECT value FROM json_each(@itemIds))
  GROUP BY e.holdUntil, e.holdFrom, e.status, e.rowid`

const LOOKUP_SQL = buildHoldsSql('itemId')
// The unary plus keeps SQLite from using the primary key for this term.
const SCAN_SQL = buildHoldsSql('+itemId')

export const getHoldsSql = (itemCount) =>
  itemCount > MAX_LOOKUP_ITEM_COUNT ? SCAN_SQL : LOOKUP_SQL

// SQLite builds a JSON array much faster than a JSON object. `values` is in the order of the query.
const toHoldingLine = (values) => ({
  itemId: values[0],
  qty: values[1],
  subHiredQty: values[2],
  returnedQty: values[3],
  damagedQty: values[4],
  missingQty: values[5],
  writtenOffQty: values[6],
  repairQty: values[7],
  scrappedQty: values[8],
  intakes: values[9],
})

/**
 * Each event has only the fields that counting needs, and only its lines for `itemIds`. A finished
 * event that was not checked in after `checkedInAfter` is omitted, unless it has units missing or in
 * repair.
 */
export function listHoldingEvents({ db, workspaceId }, itemIds, { from, until, checkedInAfter }) {
  const parameters = { workspaceId, from, until, checkedInAfter, itemIds: JSON.stringify(itemIds) }
  return db
    .all(getHoldsSql(itemIds.length), parameters)
    .map((row) => ({ ...row, reservations: JSON.parse(row.reservations).map(toHoldingLine) }))
}
