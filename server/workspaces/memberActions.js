// Inviting and removing members, leaving a workspace and transferring its ownership.
import { Refusal } from '../../rules/refusal.js'
import { loggable } from '../loggable.js'
import { buildInvitationMessage } from '../mail/messages.js'
import { requireMailer } from '../mail/requireMailer.js'
import { deleteRecord } from '../sync/queries.js'
import { renewInviteCode } from './actions.js'
import { members, setMembershipEndReason, updateMemberRole } from './memberQueries.js'
import { findWorkspace, updateWorkspace } from './queries.js'

function requireNonOwner({ role }) {
  if (role !== 'owner') return
  throw new Refusal(
    'owner_cannot_leave',
    'A workspace needs its Owner. Make someone else the Owner first, or delete the workspace.',
  )
}

/** A `prepare` step, so that the response reports an SMTP failure. */
export async function sendInvitation(call) {
  const mailer = requireMailer(call)
  const message = buildInvitationMessage({
    email: call.body.email,
    senderEmail: call.email,
    workspace: findWorkspace(call),
    appUrl: call.settings.publicUrl,
  })
  try {
    await mailer.sendMail(message)
  } catch (error) {
    call.log.warn({ ...loggable(error), responseCode: error.responseCode }, 'sendMail failed')
    throw new Refusal(
      'mail_failed',
      'The e-mail could not be sent. Check the address, or share the code another way.',
    )
  }
}

export function removeMember(call) {
  const member = members.find(call, call.params.id)
  requireNonOwner(member)
  setMembershipEndReason(call.db, member.userId, 'removed')
  renewInviteCode(call)
  return deleteRecord(call, 'members', member.id)
}

export function leaveWorkspace(call) {
  requireNonOwner(call)
  return deleteRecord(call, 'members', call.memberId)
}

export function transferOwnership(call) {
  const newOwner = members.find(call, call.params.id)
  // The demotion comes first, because a unique index allows one owner per workspace.
  updateMemberRole(call, call.memberId, 'member')
  updateMemberRole(call, newOwner.id, 'owner')
  return updateWorkspace(call, { ownerId: newOwner.userId })
}
