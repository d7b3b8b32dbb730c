// Finds the events that may hold some items during a window.

// The plan is pinned: going from an item's reservations instead would read years of history.
export const HOLDS_SQL = `
  SELECT e.id, e.name, e.status, e.leavesAt, e.startAt, e.returnDueAt, e.outAt,
    (SELECT json_group_array(json_object(
       'itemId', itemId, 'qty', qty, 'subHiredQty', subHiredQty, 'returnedQty', returnedQty,
       'damagedQty', damagedQty, 'missingQty', missingQty, 'writtenOffQty', writtenOffQty,
       'repairQty', repairQty, 'scrappedQty', scrappedQty, 'intakes', json(intakes)))
     FROM reservations
     WHERE eventId = e.id AND +itemId IN (SELECT value FROM json_each(@itemIds))) AS reservations
  FROM events e INDEXED BY eventsHolding
  WHERE e.workspaceId = @workspaceId AND e.holdUntil > @from AND e.holdFrom < @until
    AND (e.holdUntil > @checkedInAfter OR e.status NOT IN ('returned', 'closed'))`

/**
 * Each event has only the fields that counting needs, and only its lines for `itemIds`. A finished
 * event that was not checked in after `checkedInAfter` is omitted, unless it has units missing or in
 * repair.
 */
export const listHoldingEvents = ({ db, workspaceId }, itemIds, { from, until, checkedInAfter }) =>
  db
    .all(HOLDS_SQL, { workspaceId, from, until, checkedInAfter, itemIds: JSON.stringify(itemIds) })
    .filter((row) => row.reservations !== '[]')
    .map((row) => ({ ...row, reservations: JSON.parse(row.reservations) }))

export const reusesStock = ({ db, workspaceId }) =>
  db.get('SELECT reuseStock FROM workspaces WHERE id = ?', workspaceId).reuseStock === 1
