// SQL for password reset codes. Each address has at most one, stored as a hash.

export const replaceResetCode = (db, resetCode) =>
  db.run(
    `INSERT OR REPLACE INTO resetCodes (emailHash, userId, codeHash, expiresAt)
     VALUES (@emailHash, @userId, @codeHash, @expiresAt)`,
    resetCode,
  )

/** Returns the updated row, or undefined when `emailHash` has no unexpired code. */
export const incrementAttemptCount = (db, emailHash, at) =>
  db.get(
    `UPDATE resetCodes SET attemptCount = attemptCount + 1
     WHERE emailHash = ? AND expiresAt > ? RETURNING codeHash, attemptCount`,
    emailHash,
    at,
  )

/** Deletes the code and returns its `userId`, if it has one. */
export const consumeResetCode = (db, emailHash, codeHash) =>
  db.get(
    'DELETE FROM resetCodes WHERE emailHash = ? AND codeHash = ? RETURNING userId',
    emailHash,
    codeHash,
  )?.userId

export const deleteUserResetCode = (db, userId) =>
  db.run('DELETE FROM resetCodes WHERE userId = ?', userId)

export const deleteExpiredResetCodes = (db, at) =>
  db.run('DELETE FROM resetCodes WHERE expiresAt <= ?', at)
