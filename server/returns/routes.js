// Check-ins, repairs and write-offs.
import {
  checkInSchema,
  checkInStatusQuerySchema,
  lineUnitsSchema,
  writeOffSchema,
} from '../../rules/schemas/returns.js'
import {
  checkIn,
  getCheckInStatus,
  holdForRepair,
  markFound,
  markRepaired,
  writeOff,
} from './actions.js'

const writeRoutes = [
  { path: '/events/:id/check-ins', access: 'member', body: checkInSchema, handle: checkIn },
  { path: '/events/:id/found', access: 'member', body: lineUnitsSchema, handle: markFound },
  { path: '/events/:id/repairs', access: 'member', body: lineUnitsSchema, handle: holdForRepair },
  { path: '/events/:id/repaired', access: 'member', body: lineUnitsSchema, handle: markRepaired },
  { path: '/events/:id/write-offs', access: 'owner', body: writeOffSchema, handle: writeOff },
].map((route) => ({ ...route, method: 'post' }))

export const returnRoutes = [
  ...writeRoutes,
  {
    method: 'get',
    path: '/events/:id/check-in-status',
    access: 'member',
    query: checkInStatusQuerySchema,
    handle: getCheckInStatus,
  },
]
