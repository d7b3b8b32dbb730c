// The feed that keeps each device's copy current.
import { pageQuery } from '../http/input.js'
import { listChanges } from './actions.js'

export const syncRoutes = [
  { method: 'get', path: '/changes', access: 'member', query: pageQuery, handle: listChanges },
]
