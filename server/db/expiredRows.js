// Deletes the sessions that have expired, and the replies that no retry will ask for any more.
import { setImmediate as letRequestsThrough } from 'node:timers/promises'
import { DAY, toIso } from '../../rules/time.js'

const REPLY_LIFE = 90 * DAY

// Replies are stored oldest first, so the expired ones are found without an index or a scan.
const DELETE_OLDEST_REPLIES = `
  DELETE FROM replies
  WHERE rowid IN (SELECT rowid FROM replies ORDER BY rowid LIMIT 200) AND createdAt < ?`

export async function sweepExpiredRows({ db, clock }) {
  const now = clock()
  db.run('DELETE FROM sessions WHERE expiresAt <= ?', toIso(now))
  while (db.run(DELETE_OLDEST_REPLIES, toIso(now - REPLY_LIFE)).changes > 0) {
    await letRequestsThrough()
  }
}
