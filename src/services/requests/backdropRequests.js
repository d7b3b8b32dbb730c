// Request builders for backdrops.

const buildRequest = (method, path, body) => ({
  method,
  path: `/backdrops${path}`,
  body,
  kind: 'backdrops',
})

export const backdropRequests = {
  addBackdrop: (body) => buildRequest('post', '', body),
  patchBackdrop: (backdropId, changes) => buildRequest('patch', `/${backdropId}`, changes),
  deleteBackdrop: (backdropId) => buildRequest('delete', `/${backdropId}`),
}
