// A server with one Owner, stopped when the test ends.
import { newOwner } from './apiUser.js'
import { bookArchesAndVases } from './billing.js'
import { startTestServer } from './testServer.js'

export async function openBusiness(test, options) {
  const server = await startTestServer(options)
  test.after(() => server.stop())
  return { server, owner: await newOwner(server) }
}

/** Also books the order of bookArchesAndVases. Returns `{ server, owner, event }`. */
export async function setUpBookedEvent(testContext, eventFields) {
  const { server, owner } = await openBusiness(testContext)
  return { server, owner, event: await bookArchesAndVases(owner, eventFields) }
}
