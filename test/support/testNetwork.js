// A backend client that a test can disconnect or intercept. It logs the writes that reach the server.
import { Refusal } from '../../rules/refusal.js'
import { createBackendClient } from '../../src/services/backendClient.js'

export const rejectAsOffline = () => Promise.reject(new Refusal('offline', 'Offline'))

export function createTestNetwork(server) {
  const backendClient = createBackendClient(server.url)
  const sentWrites = []

  function forwardRequest(request) {
    if (request.method !== 'get') sentWrites.push(request)
    return backendClient.sendRequest(request)
  }

  let handleRequest = forwardRequest

  /** `handler(request, forwardRequest)` receives every later request. */
  function interceptRequests(handler) {
    handleRequest = handler
  }

  return {
    serverUrl: server.url,
    sendRequest: (request) => handleRequest(request, forwardRequest),
    sentWrites,
    interceptRequests,
    disconnect: () => interceptRequests(rejectAsOffline),
    connect: () => interceptRequests(forwardRequest),
  }
}
