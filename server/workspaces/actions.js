// Creating, joining and changing a workspace.
import { randomInt, randomUUID } from 'node:crypto'
import { Refusal } from '../../rules/refusal.js'
import { requirePhotos } from '../photos/queries.js'
import { insertMember } from './memberQueries.js'
import { findWorkspace, insertWorkspace, updateWorkspace, workspaceIdForInvite } from './queries.js'

// Without 0, O, 1, I and L, which are misread when a code is passed on by hand.
const INVITE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

const newInviteCode = () =>
  Array.from({ length: 8 }, () => INVITE_LETTERS[randomInt(INVITE_LETTERS.length)]).join('')

function requireNoWorkspace({ workspaceId }) {
  if (workspaceId) throw new Refusal('in_workspace', 'Leave your current workspace first.')
}

export function createWorkspace(call) {
  const { db, body, userId, at } = call
  requireNoWorkspace(call)
  const id = randomUUID()
  insertWorkspace(db, { ...body, id, ownerId: userId, inviteCode: newInviteCode(), createdAt: at })
  insertMember(call, id, 'owner')
  return findWorkspace({ db, workspaceId: id })
}

export function joinWorkspace(call) {
  requireNoWorkspace(call)
  const workspaceId = workspaceIdForInvite(call.db, call.body.inviteCode)
  if (!workspaceId) {
    const message = 'No workspace has that code. Ask the Owner for the current one.'
    throw new Refusal('not_found', message, { fields: { inviteCode: message } })
  }
  insertMember(call, workspaceId, 'member')
  return findWorkspace({ db: call.db, workspaceId })
}

export function changeWorkspace(call) {
  requirePhotos(call, [call.body.logoUrl])
  return updateWorkspace(call, call.body)
}
