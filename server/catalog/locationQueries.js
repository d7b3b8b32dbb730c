// Aisles, shelves and bins.
import { nameKey } from '../../rules/names.js'
import { recordReader } from '../db/recordReader.js'

export const locations = recordReader({
  table: 'locations',
  noun: 'location',
  columns: 'id, workspaceId, parentId, kind, name, revision',
})

export const locationIdNamed = ({ db, workspaceId }, parentId, name) =>
  db.get(
    'SELECT id FROM locations WHERE workspaceId = ? AND nameKey = ? AND parentId IS ?',
    workspaceId,
    nameKey(name),
    parentId,
  )?.id

export const isLocationInUse = ({ db }, id) =>
  db.get(
    `SELECT EXISTS (SELECT 1 FROM items WHERE locationId = @id)
       OR EXISTS (SELECT 1 FROM locations WHERE parentId = @id) AS used`,
    { id },
  ).used === 1

export function saveLocation({ db, workspaceId, nextRevision }, { id, parentId, kind, name }) {
  const location = { id, workspaceId, parentId, kind, name, revision: nextRevision() }
  db.run(
    `INSERT INTO locations (id, workspaceId, parentId, kind, name, nameKey, revision)
     VALUES (@id, @workspaceId, @parentId, @kind, @name, @nameKey, @revision)
     ON CONFLICT (id) DO UPDATE SET name = @name, nameKey = @nameKey, revision = @revision
     WHERE workspaceId = @workspaceId`,
    { ...location, nameKey: nameKey(name) },
  )
  return location
}
