// SQL for erasing a workspace.

// In foreign key order. An event's lines and history cascade, so its batch is the smallest.
export const PURGE_BATCH_SIZES = { receipts: 200, events: 25, items: 250 }

/** Ends all access. The workspace has no owner or member afterwards, and cannot be joined. */
export function markWorkspaceDeleted({ db, workspaceId }) {
  db.run('DELETE FROM members WHERE workspaceId = ?', workspaceId)
  db.run('UPDATE workspaces SET ownerId = NULL WHERE id = ?', workspaceId)
}

export const listDeletedWorkspaceIds = (db) =>
  db.all('SELECT id FROM workspaces WHERE ownerId IS NULL').map((row) => row.id)

export function deleteRecordBatch(db, workspaceId) {
  for (const [table, batchSize] of Object.entries(PURGE_BATCH_SIZES)) {
    const { changes } = db.run(
      `DELETE FROM ${table}
       WHERE rowid IN (SELECT rowid FROM ${table} WHERE workspaceId = ? LIMIT ${batchSize})`,
      workspaceId,
    )
    if (changes === batchSize) return { hasMore: true }
  }
  return { hasMore: false }
}

export const listPhotoIds = (db, workspaceId) =>
  db.all('SELECT id FROM photos WHERE workspaceId = ?', workspaceId).map((row) => row.id)

/** Foreign keys cascade the deletion to every remaining record of the workspace. */
export const deleteWorkspaceRows = (db, workspaceId) =>
  db.run('DELETE FROM workspaces WHERE id = ?', workspaceId)
