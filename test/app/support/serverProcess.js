// Runs the test server until the parent Jest process disconnects.
import { startTestServer } from '../../support/testServer.js'

const server = await startTestServer()
process.send(server.url)
process.once('disconnect', server.stop)
