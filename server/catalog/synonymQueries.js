// A workspace's own groups of related words. The built-in groups ship with the app.
import { randomUUID } from 'node:crypto'
import { recordReader } from '../db/recordReader.js'

export const synonyms = recordReader({
  table: 'synonyms',
  noun: 'group of words',
  columns: 'id, workspaceId, terms, revision',
  toRecord: (row) => ({ ...row, terms: JSON.parse(row.terms) }),
})

export function saveSynonym({ db, workspaceId, nextRevision }, { id = randomUUID(), terms }) {
  const synonym = { id, workspaceId, terms, revision: nextRevision() }
  db.run(
    `INSERT INTO synonyms (id, workspaceId, terms, revision)
     VALUES (@id, @workspaceId, @terms, @revision)
     ON CONFLICT (id) DO UPDATE SET terms = @terms, revision = @revision
     WHERE workspaceId = @workspaceId`,
    { ...synonym, terms: JSON.stringify(terms) },
  )
  return synonym
}
