// A server with one Owner, stopped when the test ends.
import { newOwner } from './apiUser.js'
import { startTestServer } from './testServer.js'

export async function openBusiness(test, options) {
  const server = await startTestServer(options)
  test.after(() => server.stop())
  return { server, owner: await newOwner(server) }
}
