// Which workspace each photo belongs to.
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
