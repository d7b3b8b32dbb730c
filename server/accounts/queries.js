// SQL for user accounts.

export const findUserByEmail = (db, email) =>
  db.get('SELECT id, email, passwordHash FROM users WHERE email = ?', email)

/** Returns the `user` object of the API. */
export const findAccount = ({ db, userId }) =>
  db.get(
    `SELECT u.id, u.email, m.workspaceId, m.role, u.membershipEndReason
     FROM users u LEFT JOIN members m ON m.userId = u.id WHERE u.id = ?`,
    userId,
  )

export const insertUser = (db, user) =>
  db.run(
    `INSERT INTO users (id, email, passwordHash, createdAt)
     VALUES (@id, @email, @passwordHash, @createdAt)`,
    user,
  )

export const updatePasswordHash = (db, userId, passwordHash) =>
  db.run('UPDATE users SET passwordHash = ? WHERE id = ?', passwordHash, userId)

export const deleteUser = (db, userId) => db.run('DELETE FROM users WHERE id = ?', userId)
