// Backdrops and their lines.
import { recordReader } from '../db/recordReader.js'

export const backdrops = recordReader({
  table: 'backdrops',
  noun: 'backdrop',
  columns: `id, workspaceId, name, type, coverUrl, notes, revision,
    (SELECT json_group_array(json_object('itemId', itemId, 'qty', qty) ORDER BY position)
     FROM backdropLines WHERE backdropId = backdrops.id) AS lines`,
  toRecord: (row) => ({
    ...row,
    lines: JSON.parse(row.lines).map((line, order) => ({ ...line, order })),
  }),
})

export function saveBackdrop({ db, workspaceId, nextRevision }, { lines, ...backdrop }) {
  db.run(
    `INSERT INTO backdrops (id, workspaceId, name, type, coverUrl, notes, revision)
     VALUES (@id, @workspaceId, @name, @type, @coverUrl, @notes, @revision)
     ON CONFLICT (id) DO UPDATE SET name = @name, type = @type, coverUrl = @coverUrl,
       notes = @notes, revision = @revision
     WHERE workspaceId = @workspaceId`,
    { ...backdrop, workspaceId, revision: nextRevision() },
  )
  db.run('DELETE FROM backdropLines WHERE backdropId = ?', backdrop.id)
  db.run(
    `INSERT INTO backdropLines (backdropId, itemId, qty, position)
     SELECT ?, value ->> 'itemId', value ->> 'qty', key FROM json_each(?)`,
    backdrop.id,
    JSON.stringify(lines),
  )
}

export function removeItemFromBackdrops({ db, nextRevision }, itemId) {
  const removed = db.all('DELETE FROM backdropLines WHERE itemId = ? RETURNING backdropId', itemId)
  for (const { backdropId } of removed) {
    db.run('UPDATE backdrops SET revision = ? WHERE id = ?', nextRevision(), backdropId)
  }
}
