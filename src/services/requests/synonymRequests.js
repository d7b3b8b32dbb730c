// Request builders for the workspace's own synonym groups.
import { createRequestBuilder } from './requestBuilder.js'

const buildRequest = createRequestBuilder('synonyms')

export const synonymRequests = {
  addGroup: (body) => buildRequest('post', '', body),
  patchGroup: (groupId, body) => buildRequest('patch', `/${groupId}`, body),
  deleteGroup: (groupId) => buildRequest('delete', `/${groupId}`),
}
