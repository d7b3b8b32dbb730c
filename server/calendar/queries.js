// Calendar feed tokens, which are deleted with their membership, and the events that a feed lists.
import { joinPageIds } from '../db/pagedRows.js'

export const getFeedToken = ({ db, memberId }) =>
  db.get('SELECT token FROM calendarFeeds WHERE memberId = ?', memberId)?.token

export const saveFeedToken = ({ db, memberId }, token) =>
  db.run('INSERT OR REPLACE INTO calendarFeeds (memberId, token) VALUES (?, ?)', memberId, token)

export const deleteFeedToken = ({ db, memberId }) =>
  db.run('DELETE FROM calendarFeeds WHERE memberId = ?', memberId)

export const findFeedWorkspace = (db, token) =>
  db.get(
    `SELECT w.id, w.name FROM calendarFeeds f
     JOIN members m ON m.id = f.memberId JOIN workspaces w ON w.id = m.workspaceId
     WHERE f.token = ?`,
    token,
  )

/** A query for readPages, with the parameter `@since`. */
export const FEED_EVENTS_QUERY = {
  idsSql: `SELECT id FROM events
    WHERE workspaceId = @workspaceId AND status <> 'cancelled' AND returnDueAt >= @since
    ORDER BY startAt`,
  rowsSql: `SELECT e.id, e.name, e.status, e.clientName, e.clientContact, e.venue, e.startAt,
      e.endAt, e.returnDueAt, e.revision
    FROM ${joinPageIds('events', 'e')}`,
  pageSize: 25,
}
