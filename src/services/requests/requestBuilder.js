// Builds the requests of a resource whose path is the name of its table in the replica.

/** Returns `buildRequest(method, path, body)`. `kind` names the table that receives the response. */
export function createRequestBuilder(kind) {
  return (method, path, body) => ({ method, path: `/${kind}${path}`, body, kind })
}

/** Marks a request that changes what is reserved, so that it fails offline with the booking message. */
export const markAsBooking = (request, isBooking = true) => ({ ...request, isBooking })
