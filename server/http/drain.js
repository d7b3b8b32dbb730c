// Stops an HTTP server: it takes no new connection, and finishes the requests that are open.
import { once } from 'node:events'

const PATIENCE = 20_000
const IDLE_CHECK = 50

export async function drain(server) {
  server.prependListener('request', (request, response) =>
    response.setHeader('Connection', 'close'),
  )
  // Node keeps a connection that was busy at `close` open for its next request.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK)
  const deadline = setTimeout(() => server.closeAllConnections(), PATIENCE)
  server.close()
  await once(server, 'close')
  clearInterval(idleCheck)
  clearTimeout(deadline)
}
