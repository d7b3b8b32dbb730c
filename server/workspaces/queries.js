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

export const getReuseStock = ({ db, workspaceId }) =>
  db.get('SELECT reuseStock FROM workspaces WHERE id = ?', workspaceId).reuseStock === 1

/** A workspace without an owner has been deleted. */
export const findInvitedWorkspaceId = (db, inviteCode) =>
  db.get('SELECT id FROM workspaces WHERE inviteCode = ? AND ownerId IS NOT NULL', inviteCode)?.id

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
