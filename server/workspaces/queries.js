// A workspace's own row.

export function findWorkspace({ db, workspaceId }) {
  const row = db.get(
    `SELECT id, name, ownerId, inviteCode, currency, taxPct, logoUrl, address, contact, terms,
       reuseStock, receiptSeq, createdAt, revision
     FROM workspaces WHERE id = ?`,
    workspaceId,
  )
  return { ...row, reuseStock: row.reuseStock === 1 }
}

export const workspaceIdForInvite = (db, inviteCode) =>
  db.get('SELECT id FROM workspaces WHERE inviteCode = ?', inviteCode)?.id

export const insertWorkspace = (db, workspace) =>
  db.run(
    `INSERT INTO workspaces (id, name, ownerId, inviteCode, currency, createdAt)
     VALUES (@id, @name, @ownerId, @inviteCode, @currency, @createdAt)`,
    workspace,
  )

export function updateWorkspace(call, changes) {
  const workspace = { ...findWorkspace(call), ...changes, revision: call.nextRevision() }
  call.db.run(
    `UPDATE workspaces SET name = @name, ownerId = @ownerId, inviteCode = @inviteCode,
       currency = @currency, taxPct = @taxPct, logoUrl = @logoUrl, address = @address,
       contact = @contact, terms = @terms, reuseStock = @reuseStock, receiptSeq = @receiptSeq,
       revision = @revision
     WHERE id = @id`,
    { ...workspace, reuseStock: Number(workspace.reuseStock) },
  )
  return workspace
}

export const listPhotoIds = ({ db, workspaceId }) =>
  db.all('SELECT id FROM photos WHERE workspaceId = ?', workspaceId).map((row) => row.id)

/** Foreign keys cascade the deletion to every record of the workspace. */
export const deleteWorkspaceRows = ({ db, workspaceId }) =>
  db.run('DELETE FROM workspaces WHERE id = ?', workspaceId)

/** `secure_delete` zeroes deleted rows, but the WAL keeps their old pages until it is truncated. */
export function truncateWriteAheadLog({ sqlite }) {
  const busyTimeoutMs = sqlite.pragma('busy_timeout', { simple: true })
  // Waiting for a backup's read transaction would block the event loop, so that case is skipped.
  sqlite.pragma('busy_timeout = 0')
  try {
    sqlite.pragma('wal_checkpoint(TRUNCATE)')
  } finally {
    sqlite.pragma(`busy_timeout = ${busyTimeoutMs}`)
  }
}
