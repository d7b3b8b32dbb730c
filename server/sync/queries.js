// A workspace's revision counter, and the tombstones that deletions leave.

export const takeRevision = (db, workspaceId) =>
  db.get(
    'UPDATE workspaces SET lastRevision = lastRevision + 1 WHERE id = ? RETURNING lastRevision',
    workspaceId,
  ).lastRevision

export const getLastRevision = ({ db, workspaceId }) =>
  db.get('SELECT lastRevision FROM workspaces WHERE id = ?', workspaceId).lastRevision

/**
 * Calls `write(bulkCall)`, whose `nextRevision` counts in memory instead of updating the workspace
 * for each row. Returns the range used, as `{ afterRevision, lastRevision }`.
 */
export function writeInBulk(call, write) {
  const afterRevision = getLastRevision(call)
  let lastRevision = afterRevision
  write({ ...call, nextRevision: () => ++lastRevision })
  call.db.run('UPDATE workspaces SET lastRevision = ? WHERE id = ?', lastRevision, call.workspaceId)
  return { afterRevision, lastRevision }
}

/** `kind` is the record's table. Gives the reply for a deletion. */
export function leaveTombstone({ db, workspaceId, nextRevision }, kind, id) {
  const revision = nextRevision()
  db.run(
    'INSERT INTO tombstones (workspaceId, revision, kind, id) VALUES (?, ?, ?, ?)',
    workspaceId,
    revision,
    kind,
    id,
  )
  return { id, revision, deleted: true }
}

export function deleteRecord(call, table, id) {
  call.db.run(`DELETE FROM ${table} WHERE workspaceId = ? AND id = ?`, call.workspaceId, id)
  return leaveTombstone(call, table, id)
}

export const tombstonesBetween = ({ db, workspaceId }, after, upTo) =>
  db.all(
    'SELECT kind, id, revision FROM tombstones WHERE workspaceId = ? AND revision > ? AND revision <= ?',
    workspaceId,
    after,
    upTo,
  )

/** The revision of the `count`th change after `after` across `tables`, if there are that many. */
export function nthRevisionAfter({ db, workspaceId }, tables, after, count) {
  const revisions = [...tables, 'tombstones']
    .map(
      (table) =>
        `SELECT revision FROM ${table} WHERE workspaceId = @workspaceId AND revision > @after`,
    )
    .join(' UNION ALL ')
  const values = { workspaceId, after, skipped: count - 1 }
  return db.get(`${revisions} ORDER BY revision LIMIT 1 OFFSET @skipped`, values)?.revision
}
