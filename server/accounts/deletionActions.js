// Deletes an account, together with a workspace in which it is the only member.
import { Refusal } from '../../rules/refusal.js'
import { truncateWriteAheadLog } from '../db/writeAheadLog.js'
import { deleteRecord } from '../sync/queries.js'
import { deleteWorkspace } from '../workspaces/actions.js'
import { countMembers, findMembership } from '../workspaces/memberQueries.js'
import { findWorkspace } from '../workspaces/queries.js'
import { requireVerifiedUser } from './actions.js'
import { deleteUser } from './queries.js'

function deleteOwnedWorkspace(call) {
  const { name } = findWorkspace(call)
  if (countMembers(call) > 1) {
    throw new Refusal(
      'owner_has_members',
      `Your team still uses ${name}. Make someone else its Owner, or delete it, in Settings first.`,
    )
  }
  if (!call.body.shouldDeleteWorkspace) {
    throw new Refusal(
      'owns_workspace',
      `You are the only person in ${name}, so its items, events, receipts and photos would be deleted too.`,
    )
  }
  deleteWorkspace(call)
}

function endMembership(call, { id, userId, workspaceId, role }) {
  // The route is public, so `call` does not identify a user or a workspace.
  const nextRevision = () => call.nextRevision(workspaceId)
  const memberCall = { ...call, userId, workspaceId, nextRevision }
  if (role === 'owner') deleteOwnedWorkspace(memberCall)
  else deleteRecord(memberCall, 'members', id)
}

export function deleteAccount(call) {
  const { db, afterCommit } = call
  const { id } = requireVerifiedUser(call)
  const membership = findMembership(db, id)
  if (membership) endMembership(call, membership)
  deleteUser(db, id)
  afterCommit(() => truncateWriteAheadLog(db))
  return { id, deleted: true }
}
