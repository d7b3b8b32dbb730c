// Sessions, stored under a digest of their token.

export const findSession = (db, tokenHash, at) =>
  db.get(
    `SELECT s.tokenHash, s.userId, u.email, m.id AS memberId, m.role, m.workspaceId
     FROM sessions s JOIN users u ON u.id = s.userId LEFT JOIN members m ON m.userId = s.userId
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
