// Routes for a workspace and its members.
import { emailFormSchema } from '../../rules/schemas/accounts.js'
import {
  joinSchema,
  newWorkspaceSchema,
  workspaceChangesSchema,
} from '../../rules/schemas/workspace.js'
import { INVITATION_MAIL_LIMITS, INVITE_CODE_GUESS_LIMITS } from '../accounts/rateLimits.js'
import { pageQuery } from '../http/input.js'
import {
  changeWorkspace,
  createWorkspace,
  deleteWorkspace,
  joinWorkspace,
  renewInviteCode,
} from './actions.js'
import { leaveWorkspace, removeMember, sendInvitation, transferOwnership } from './memberActions.js'
import { members } from './memberQueries.js'
import { findWorkspace } from './queries.js'

export const workspaceRoutes = [
  {
    method: 'post',
    path: '/workspaces',
    access: 'user',
    status: 201,
    body: newWorkspaceSchema,
    handle: createWorkspace,
  },
  {
    method: 'post',
    path: '/workspaces/join',
    access: 'user',
    body: joinSchema,
    limits: INVITE_CODE_GUESS_LIMITS,
    handle: joinWorkspace,
  },
  { method: 'get', path: '/workspace', access: 'member', handle: findWorkspace },
  {
    method: 'patch',
    path: '/workspace',
    access: 'owner',
    body: workspaceChangesSchema,
    handle: changeWorkspace,
  },
  {
    method: 'delete',
    path: '/workspace',
    access: 'owner',
    endsMembership: true,
    handle: deleteWorkspace,
  },
  { method: 'post', path: '/workspace/invite-code', access: 'owner', handle: renewInviteCode },
  {
    method: 'post',
    path: '/workspace/invitations',
    access: 'owner',
    body: emailFormSchema,
    limits: INVITATION_MAIL_LIMITS,
    prepare: sendInvitation,
    handle: ({ body }) => ({ email: body.email }),
  },
  {
    method: 'post',
    path: '/workspace/leave',
    access: 'member',
    endsMembership: true,
    handle: leaveWorkspace,
  },
  { method: 'get', path: '/members', access: 'member', query: pageQuery, handle: members.page },
  { method: 'delete', path: '/members/:id', access: 'owner', handle: removeMember },
  { method: 'post', path: '/members/:id/ownership', access: 'owner', handle: transferOwnership },
]
