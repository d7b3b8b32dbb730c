// Sessions, stored under a digest of their token.

/** Includes the workspace's sync state, so that an idle poll needs no other query. */
export const findSession = (db, tokenHash, at) =>
  db.get(
    `SELECT s.tokenHash, s.userId, u.email, m.id AS memberId, m.role, m.workspaceId,
       w.lastRevision AS initialRevision, w.syncEpoch
     FROM sessions s JOIN users u ON u.id = s.userId LEFT JOIN members m ON m.userId = s.userId
       LEFT JOIN workspaces w ON w.id = m.workspaceId
     WHERE s.tokenHash = ? AND s.expiresAt > ?`,
    tokenHash,
    at,
  )

export const insertSession = (db, session) =>
  db.run(
    'INSERT INTO sessions (tokenHash, userId, expiresAt) VALUES (@tokenHash, @userId, @expiresAt)',
    session,
  )

export const deleteSession = (db, tokenHash) =>
  db.run('DELETE FROM sessions WHERE tokenHash = ?', tokenHash)

/** With a null `currentTokenHash`, deletes all of the user's sessions. */
export const deleteOtherSessions = (db, userId, currentTokenHash) =>
  db.run('DELETE FROM sessions WHERE userId = ? AND tokenHash IS NOT ?', userId, currentTokenHash)
