// SQL for reminder settings, device tokens and digest claims.

export const saveReminderSettings = (db, member) =>
  db.run(
    `UPDATE members SET reminderLeadHours = @reminderLeadHours, timeZone = @timeZone,
       dailyEmail = @dailyEmail, revision = @revision
     WHERE workspaceId = @workspaceId AND id = @id`,
    { ...member, dailyEmail: Number(member.dailyEmail) },
  )

/** Replaces any row that has the same `token` or the same `sessionTokenHash`. */
export const saveDeviceToken = (db, deviceToken) =>
  db.run(
    `INSERT OR REPLACE INTO deviceTokens (token, userId, platform, sessionTokenHash)
     VALUES (@token, @userId, @platform, @sessionTokenHash)`,
    deviceToken,
  )

export const listDigestTimeZones = (db) =>
  db.all('SELECT DISTINCT timeZone FROM members WHERE dailyEmail = 1').map((row) => row.timeZone)

/** Returns one member in `timeZone` whose digest for `localDate` is unclaimed or due for a retry. */
export const findDigestRecipient = (db, { timeZone, localDate, at }) =>
  db.get(
    `SELECT m.id AS memberId, m.workspaceId, m.reminderLeadHours, u.email, w.name AS workspaceName
     FROM members m
     JOIN users u ON u.id = m.userId
     JOIN workspaces w ON w.id = m.workspaceId
     LEFT JOIN digestClaims c ON c.memberId = m.id
     WHERE m.dailyEmail = 1 AND m.timeZone = @timeZone
       AND (c.memberId IS NULL OR c.localDate < @localDate
         OR (c.localDate = @localDate AND c.retryAt <= @at))
     ORDER BY c.retryAt NULLS FIRST LIMIT 1`,
    { timeZone, localDate, at },
  )

export const saveDigestClaim = (db, memberId, localDate) =>
  db.run(
    'INSERT OR REPLACE INTO digestClaims (memberId, localDate) VALUES (?, ?)',
    memberId,
    localDate,
  )

export const setDigestRetryTime = (db, memberId, retryAt) =>
  db.run('UPDATE digestClaims SET retryAt = ? WHERE memberId = ?', retryAt, memberId)

/** Returns the events that are out, or that start at or after `minStartAt`, without their lines. */
export const listDigestEvents = (db, workspaceId, minStartAt) =>
  db.all(
    `SELECT id, name, clientName, venue, status, startAt, returnDueAt FROM events
     WHERE workspaceId = ? AND (status = 'out' OR startAt >= ?)`,
    workspaceId,
    minStartAt,
  )
