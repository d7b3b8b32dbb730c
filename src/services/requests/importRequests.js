// Request builders for spreadsheet imports and the calendar feed.

// A 20,000-row preview is several megabytes, which can outlast the default timeout on mobile data.
const IMPORT_TIMEOUT_MS = 120_000

const buildRequest = (method, path, body) => ({
  method,
  path: `/imports/${path}`,
  body,
  timeoutMs: IMPORT_TIMEOUT_MS,
})

export const importRequests = {
  uploadFile: (file, onProgress) => ({ method: 'post', path: '/imports', file, onProgress }),
  correctPreview: (importId, corrections) => buildRequest('patch', importId, corrections),
  commitImport: (importId, body) => buildRequest('post', `${importId}/commit`, body),
  undoImport: (importId) => buildRequest('post', `${importId}/undo`),
}

export const calendarFeedRequests = {
  renewFeed: () => ({ method: 'post', path: '/calendar-feed' }),
  disableFeed: () => ({ method: 'delete', path: '/calendar-feed' }),
}
