// Finds who is calling, and holds them to a route's `access`: public, user, member or owner.
import { Refusal } from '../../rules/refusal.js'
import { findSession } from '../accounts/sessionQueries.js'
import { digest } from '../secrets.js'

export const bearerTokenHash = (request) =>
  digest(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '')

/**
 * Returns the row of `findSession`, or an empty object on a public route.
 * `meantFor` is the workspace that the request was made in, which the caller may since have left.
 */
export function identify(db, access, tokenHash, at, meantFor) {
  if (access === 'public') return {}
  const caller = findSession(db, tokenHash, at)
  if (!caller) throw new Refusal('no_session', 'Sign in to continue.')
  if (access === 'user') return caller
  if (!caller.workspaceId) throw new Refusal('no_workspace', 'Create or join a workspace first.')
  if (meantFor && meantFor !== caller.workspaceId) {
    throw new Refusal('no_workspace', 'You are no longer in that workspace.')
  }
  if (access === 'owner' && caller.role !== 'owner') {
    throw new Refusal('owner_only', 'Only the Owner can do that.')
  }
  return caller
}
