// Accounts.

export const findUserByEmail = (db, email) =>
  db.get('SELECT id, email, passwordHash FROM users WHERE email = ?', email)

export const insertUser = (db, user) =>
  db.run(
    `INSERT INTO users (id, email, passwordHash, createdAt)
     VALUES (@id, @email, @passwordHash, @createdAt)`,
    user,
  )
