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

export const findMembership = (db, userId) =>
  db.get('SELECT id, userId, workspaceId, role FROM members WHERE userId = ?', userId)

export const countMembers = ({ db, workspaceId }) =>
  db.get('SELECT count(*) AS memberCount FROM members WHERE workspaceId = ?', workspaceId)
    .memberCount

export const updateMemberRole = ({ db, workspaceId, nextRevision }, memberId, role) =>
  db.run(
    `UPDATE members SET role = @role, revision = @revision
     WHERE workspaceId = @workspaceId AND id = @memberId`,
    { workspaceId, memberId, role, revision: nextRevision() },
  )

export const setMembershipEndReason = (db, userId, reason) =>
  db.run('UPDATE users SET membershipEndReason = ? WHERE id = ?', reason, userId)

export const markMembersOfDeletedWorkspace = ({ db, workspaceId }) =>
  db.run(
    `UPDATE users SET membershipEndReason = 'workspace_deleted'
     WHERE id IN (SELECT userId FROM members WHERE workspaceId = ? AND role = 'member')`,
    workspaceId,
  )
