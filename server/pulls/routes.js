// Ticks on an event's pull list.
import { pullSchema } from '../../rules/schemas/warehouse.js'
import { recordPull } from './actions.js'

export const pullRoutes = [
  {
    method: 'post',
    path: '/events/:id/pulls',
    access: 'member',
    body: pullSchema,
    handle: recordPull,
  },
]
