// Creating, joining, changing and deleting a workspace.
import { randomUUID } from 'node:crypto'
import { Refusal } from '../../rules/refusal.js'
import { generateCode } from '../accounts/codes.js'
import { requirePhotos } from '../photos/queries.js'
import {
  insertMember,
  markMembersOfDeletedWorkspace,
  setMembershipEndReason,
} from './memberQueries.js'
import { startWorkspacePurge } from './purgeActions.js'
import { markWorkspaceDeleted } from './purgeQueries.js'
import {
  findInvitedWorkspaceId,
  findWorkspace,
  insertWorkspace,
  updateWorkspace,
} from './queries.js'

function requireNoWorkspace({ workspaceId }) {
  if (workspaceId) throw new Refusal('in_workspace', 'Leave your current workspace first.')
}

function startMembership(call, workspaceId, role) {
  insertMember(call, workspaceId, role)
  setMembershipEndReason(call.db, call.userId, null)
  return findWorkspace({ db: call.db, workspaceId })
}

export function createWorkspace(call) {
  const { db, body, userId, at } = call
  requireNoWorkspace(call)
  const id = randomUUID()
  insertWorkspace(db, { ...body, id, ownerId: userId, inviteCode: generateCode(), createdAt: at })
  return startMembership(call, id, 'owner')
}

export function joinWorkspace(call) {
  requireNoWorkspace(call)
  const workspaceId = findInvitedWorkspaceId(call.db, call.body.inviteCode)
  if (!workspaceId) {
    const message = 'No workspace has that code. Ask the Owner for the current one.'
    throw new Refusal('not_found', message, { fields: { inviteCode: message } })
  }
  return startMembership(call, workspaceId, 'member')
}

export function changeWorkspace(call) {
  requirePhotos(call, [call.body.logoUrl])
  return updateWorkspace(call, call.body)
}

export const renewInviteCode = (call) => updateWorkspace(call, { inviteCode: generateCode() })

export function deleteWorkspace(call) {
  const workspace = findWorkspace(call)
  markMembersOfDeletedWorkspace(call)
  markWorkspaceDeleted(call)
  startWorkspacePurge(call)
  return { ...workspace, deleted: true }
}
