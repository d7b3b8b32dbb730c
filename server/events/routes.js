// Events, their lines, and availability.
import {
  availabilityQuerySchema,
  deploySchema,
  duplicateEventSchema,
  eventChangesSchema,
  fixesSchema,
  lineChangesSchema,
  newEventSchema,
  reserveSchema,
  statusSchema,
} from '../../rules/schemas/events.js'
import { pageQuery } from '../http/input.js'
import * as actions from './actions.js'
import { listAvailability } from './availabilityActions.js'

const EVENT = '/events/:id'
const LINE = `${EVENT}/reservations/:reservationId`

export const eventRoutes = [
  {
    method: 'get',
    path: '/availability',
    query: availabilityQuerySchema,
    isTimeSliced: true,
    handle: listAvailability,
  },
  {
    method: 'get',
    path: '/events',
    query: pageQuery,
    isTimeSliced: true,
    handle: actions.listEvents,
  },
  {
    method: 'post',
    path: '/events',
    status: 201,
    body: newEventSchema,
    handle: actions.createEvent,
  },
  { method: 'get', path: EVENT, handle: actions.showEvent },
  { method: 'patch', path: EVENT, body: eventChangesSchema, handle: actions.editEvent },
  { method: 'post', path: `${EVENT}/reservations`, body: reserveSchema, handle: actions.reserve },
  { method: 'patch', path: LINE, body: lineChangesSchema, handle: actions.editLine },
  { method: 'delete', path: LINE, handle: actions.removeLine },
  { method: 'post', path: `${EVENT}/deploy`, body: deploySchema, handle: actions.deployBackdrop },
  { method: 'delete', path: `${EVENT}/backdrops/:backdropId`, handle: actions.removeBackdrop },
  { method: 'post', path: `${EVENT}/status`, body: statusSchema, handle: actions.setStatus },
  { method: 'post', path: `${EVENT}/fixes`, body: fixesSchema, handle: actions.fixEvent },
  {
    method: 'post',
    path: `${EVENT}/duplicate`,
    status: 201,
    body: duplicateEventSchema,
    handle: actions.duplicateEvent,
  },
  { method: 'get', path: `${EVENT}/history`, query: pageQuery, handle: actions.listHistory },
].map((route) => ({ ...route, access: 'member' }))
