// Request builders for backdrops.
import { createRequestBuilder } from './requestBuilder.js'

const buildRequest = createRequestBuilder('backdrops')

export const backdropRequests = {
  addBackdrop: (body) => buildRequest('post', '', body),
  patchBackdrop: (backdropId, changes) => buildRequest('patch', `/${backdropId}`, changes),
  deleteBackdrop: (backdropId) => buildRequest('delete', `/${backdropId}`),
}
