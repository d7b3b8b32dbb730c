// Request builders for events.
import { createRequestBuilder, markAsBooking } from './requestBuilder.js'

const buildRequest = createRequestBuilder('events')
const buildBooking = (method, path, body) => markAsBooking(buildRequest(method, path, body))

export const eventRequests = {
  addEvent: (body) => buildBooking('post', '', body),
  patchEvent: (eventId, changes) =>
    markAsBooking(buildRequest('patch', `/${eventId}`, changes), 'startAt' in changes),
  duplicateEvent: (eventId, body) => buildBooking('post', `/${eventId}/duplicate`, body),
  setStatus: (eventId, status) =>
    markAsBooking(
      buildRequest('post', `/${eventId}/status`, { status }),
      status === 'booked' || status === 'draft',
    ),
  reserveItems: (eventId, lines) => buildBooking('post', `/${eventId}/reservations`, { lines }),
  patchLine: (eventId, lineId, changes) =>
    buildBooking('patch', `/${eventId}/reservations/${lineId}`, changes),
  removeLine: (eventId, lineId) => buildRequest('delete', `/${eventId}/reservations/${lineId}`),
  deployBackdrop: (eventId, backdropId) =>
    buildBooking('post', `/${eventId}/deploy`, { backdropId }),
  removeBackdrop: (eventId, backdropId) =>
    buildRequest('delete', `/${eventId}/backdrops/${backdropId}`),
  applyFixes: (eventId, fixes) => buildBooking('post', `/${eventId}/fixes`, { fixes }),
}
