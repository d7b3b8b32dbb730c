// Categories.
import { nameKey } from '../../rules/names.js'
import { recordReader } from '../db/recordReader.js'

export const categories = recordReader({
  table: 'categories',
  noun: 'category',
  columns: 'id, workspaceId, name, revision',
})

export const categoryIdNamed = ({ db, workspaceId }, name) =>
  db.get(
    'SELECT id FROM categories WHERE workspaceId = ? AND nameKey = ?',
    workspaceId,
    nameKey(name),
  )?.id

export function saveCategory({ db, workspaceId, nextRevision }, { id, name }) {
  const category = { id, workspaceId, name, revision: nextRevision() }
  db.run(
    `INSERT INTO categories (id, workspaceId, name, nameKey, revision)
     VALUES (@id, @workspaceId, @name, @nameKey, @revision)
     ON CONFLICT (id) DO UPDATE SET name = @name, nameKey = @nameKey, revision = @revision
     WHERE workspaceId = @workspaceId`,
    { ...category, nameKey: nameKey(name) },
  )
  return category
}
