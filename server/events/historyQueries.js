// Who changed what on an event, and when. Callers have already found the event in their workspace.
import { PAGE_LIMIT, toPage } from '../db/recordReader.js'

export function recordHistory({ db, userId, at }, eventId, changes) {
  if (changes.length === 0) return
  db.run(
    'INSERT INTO eventHistory (eventId, userId, at, changes) VALUES (?, ?, ?, ?)',
    eventId,
    userId,
    at,
    JSON.stringify(changes),
  )
}

/** Newest first. `email` is null once the account is deleted. */
export function pageOfHistory({ db, query }, eventId) {
  const rows = db.all(
    `SELECT h.id AS cursor, h.at, h.userId, u.email, h.changes
     FROM eventHistory h LEFT JOIN users u ON u.id = h.userId
     WHERE h.eventId = ? AND h.id < ? ORDER BY h.id DESC LIMIT ${PAGE_LIMIT}`,
    eventId,
    query.after || Number.MAX_SAFE_INTEGER,
  )
  return toPage(rows, (row) => ({ ...row, changes: JSON.parse(row.changes) }))
}
