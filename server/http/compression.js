// Compresses the responses that are large enough to benefit.
import compression from 'compression'

// A smaller response fits in TCP's initial window, so compressing it would only add latency.
const THRESHOLD_BYTES = 4096

export const compressResponse = compression({ threshold: THRESHOLD_BYTES })

/** Skips the middleware for a small `json`, because it wraps the response before checking its size. */
export function sendJson(request, response, status, json) {
  const byteCount = Buffer.byteLength(json)
  const headers = { 'Content-Type': 'application/json; charset=utf-8', 'Content-Length': byteCount }
  const writeResponse = () => response.writeHead(status, headers).end(json)
  if (byteCount < THRESHOLD_BYTES) writeResponse()
  else compressResponse(request, response, writeResponse)
}
