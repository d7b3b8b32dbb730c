// Which workspace each photo belongs to, and whether any record shows it.
import { photoIdOf } from '../../rules/photos.js'
import { notFound } from '../../rules/refusal.js'

export const insertPhoto = ({ db, workspaceId, at }, id) =>
  db.run('INSERT INTO photos (id, workspaceId, createdAt) VALUES (?, ?, ?)', id, workspaceId, at)

/** Refuses any address that this workspace didn't upload. Empty entries are skipped. */
export function requirePhotos({ db, workspaceId }, urls = []) {
  for (const url of urls.filter(Boolean)) {
    const sql = 'SELECT 1 FROM photos WHERE id = ? AND workspaceId = ?'
    if (!db.get(sql, photoIdOf(url), workspaceId)) throw notFound('photo')
  }
}

export const isKnownPhoto = (db, id) => Boolean(db.get('SELECT 1 FROM photos WHERE id = ?', id))

/** Returns epoch milliseconds, or Infinity when the database has no account. */
export function getOldestAccountTime(db) {
  const { createdAt } = db.get('SELECT min(createdAt) AS createdAt FROM users')
  return createdAt ? Date.parse(createdAt) : Infinity
}

export const workspacesWithPhotos = (db) =>
  db.all('SELECT DISTINCT workspaceId FROM photos').map((row) => row.workspaceId)

// Every place where a record can show a photo.
const SHOWN_URLS = `
  SELECT logoUrl AS url FROM workspaces WHERE id = @workspaceId
  UNION ALL SELECT coverUrl FROM backdrops WHERE workspaceId = @workspaceId
  UNION ALL SELECT value FROM items, json_each(photoUrls) WHERE workspaceId = @workspaceId
  UNION ALL SELECT DISTINCT logoUrl FROM receipts INDEXED BY receiptsByLogo
    WHERE workspaceId = @workspaceId AND logoUrl IS NOT NULL
  UNION ALL SELECT value ->> 'photoUrl'
    FROM events e CROSS JOIN reservations r INDEXED BY reservationsWithReports ON r.eventId = e.id,
      json_each(damageReports)
    WHERE e.workspaceId = @workspaceId AND damageReports <> '[]'`

/** Stamps the photos that have fallen out of use, and clears the stamp of those in use again. */
export const noteUnusedPhotos = (db, workspaceId, at) =>
  db.run(
    `UPDATE photos SET unusedSince = iif(unusedSince IS NULL, @at, NULL)
     WHERE workspaceId = @workspaceId AND (unusedSince IS NOT NULL) =
       ('/photos/' || id || '.jpg' IN (SELECT url FROM (${SHOWN_URLS}) WHERE url IS NOT NULL))`,
    { workspaceId, at },
  )

/** Gives the ids of the deleted rows. */
export const deletePhotosUnusedSince = (db, workspaceId, at) =>
  db
    .all(
      'DELETE FROM photos WHERE workspaceId = ? AND unusedSince <= ? RETURNING id',
      workspaceId,
      at,
    )
    .map((row) => row.id)
