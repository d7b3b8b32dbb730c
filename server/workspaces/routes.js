// A workspace and its members.
import {
  joinSchema,
  newWorkspaceSchema,
  workspaceChangesSchema,
} from '../../rules/schemas/workspace.js'
import { pageQuery } from '../http/input.js'
import { changeWorkspace, createWorkspace, joinWorkspace } from './actions.js'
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
  { method: 'get', path: '/members', access: 'member', query: pageQuery, handle: members.page },
]
