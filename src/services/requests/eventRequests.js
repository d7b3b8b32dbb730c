// Request builders for events.
import { createRequestBuilder } from './requestBuilder.js'

const buildRequest = createRequestBuilder('events')

export const eventRequests = {
  addEvent: (body) => buildRequest('post', '', body),
  patchEvent: (eventId, changes) => buildRequest('patch', `/${eventId}`, changes),
  duplicateEvent: (eventId, body) => buildRequest('post', `/${eventId}/duplicate`, body),
  setStatus: (eventId, status) => buildRequest('post', `/${eventId}/status`, { status }),
  reserveItems: (eventId, lines) => buildRequest('post', `/${eventId}/reservations`, { lines }),
  patchLine: (eventId, lineId, changes) =>
    buildRequest('patch', `/${eventId}/reservations/${lineId}`, changes),
  removeLine: (eventId, lineId) => buildRequest('delete', `/${eventId}/reservations/${lineId}`),
  deployBackdrop: (eventId, backdropId) =>
    buildRequest('post', `/${eventId}/deploy`, { backdropId }),
  removeBackdrop: (eventId, backdropId) =>
    buildRequest('delete', `/${eventId}/backdrops/${backdropId}`),
  applyFixes: (eventId, fixes) => buildRequest('post', `/${eventId}/fixes`, { fixes }),
}
