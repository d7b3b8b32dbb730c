// Request builders for the workspace's own synonym groups.

const buildRequest = (method, path, body) => ({
  method,
  path: `/synonyms${path}`,
  body,
  kind: 'synonyms',
})

export const synonymRequests = {
  addGroup: (body) => buildRequest('post', '', body),
  patchGroup: (groupId, body) => buildRequest('patch', `/${groupId}`, body),
  deleteGroup: (groupId) => buildRequest('delete', `/${groupId}`),
}
