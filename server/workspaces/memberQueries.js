// The people in a workspace.
import { randomUUID } from 'node:crypto'
import { recordReader } from '../db/recordReader.js'

export const members = recordReader({
  table: 'members',
  noun: 'member',
  columns: `id, workspaceId, userId, (SELECT email FROM users WHERE users.id = userId) AS email,
    role, joinedAt, reminderLeadHours, timeZone, dailyEmail, revision`,
  toRecord: (row) => ({ ...row, dailyEmail: row.dailyEmail === 1 }),
})

export const insertMember = ({ db, userId, at, nextRevision }, workspaceId, role) =>
  db.run(
    `INSERT INTO members (id, workspaceId, userId, role, joinedAt, revision)
     VALUES (@id, @workspaceId, @userId, @role, @at, @revision)`,
    { id: randomUUID(), workspaceId, userId, role, at, revision: nextRevision(workspaceId) },
  )
