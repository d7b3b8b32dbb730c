// One server with two workspaces, on which each test's writes are rolled back afterwards.
import { once } from 'node:events'
import { createServer } from 'node:http'
import { unzipSync } from 'fflate'
import pino from 'pino'
import { createApp } from '../../../server/app.js'
import { startTestServer } from '../testServer.js'
import { formWith, plainPicture } from '../uploads.js'
import { PRECONDITIONS } from './preconditions.js'
import { buildRequests, buildUrlPath, formatRoute } from './requests.js'
import { createTenant, CSV_UPLOAD } from './tenant.js'

const UPLOADS_BY_PATH = {
  '/photos': formWith(await plainPicture(8, 8).jpeg().toBuffer()),
  '/imports': CSV_UPLOAD,
}

/** An XLSX file is unzipped, so that its text can be searched. */
async function readResponse(response) {
  const contentType = response.headers.get('content-type') ?? ''
  const bytes = Buffer.from(await response.arrayBuffer())
  const parts = contentType.includes('spreadsheetml') ? Object.values(unzipSync(bytes)) : [bytes]
  const text = Buffer.concat(parts).toString()
  const error = contentType.includes('json') ? JSON.parse(text).error : undefined
  return { status: response.status, text, error }
}

const fetchAndRead = async (url, init) => readResponse(await fetch(url, init))

/** `fetchResult(url, init)` performs each request, and the senders resolve to its result. */
export async function startRouteRunner(services, tenant, fetchResult = fetchAndRead) {
  const { sqlite } = services.db
  // Rate limits count per app, so replacing `app` resets them.
  let app = createApp(services)
  const listener = createServer({ keepAliveTimeout: 0 }, (request, response) =>
    app(request, response),
  )
  await once(listener.listen(0, '127.0.0.1'), 'listening')
  const baseUrl = `http://127.0.0.1:${listener.address().port}/api/v1`

  async function runWithRollback(task) {
    sqlite.exec('SAVEPOINT test')
    try {
      return await task()
    } finally {
      sqlite.exec('ROLLBACK TO test; RELEASE test')
    }
  }

  /** `request` may also have `headers`, and a `rawBody` that replaces `body`. */
  async function sendToRoute(route, request, user) {
    if (route.limits) app = createApp(services)
    const defaultBody = route.upload ? UPLOADS_BY_PATH[route.path] : JSON.stringify(request.body)
    return fetchResult(baseUrl + buildUrlPath(route, request), {
      method: route.method.toUpperCase(),
      headers: { ...(user && { Authorization: `Bearer ${user.token}` }), ...request.headers },
      body: request.rawBody ?? defaultBody,
    })
  }

  /**
   * Calls `task` with `{ request, fieldRequests, user, sendRequest, sendAndRollBack }`. Both senders take
   * `(request, user?)`, where a null user sends no session.
   */
  const runWithRoute = (route, task) =>
    runWithRollback(async () => {
      const overrides = await PRECONDITIONS[formatRoute(route)]?.(tenant, services)
      const user = overrides?.user ?? tenant.owner
      const sendRequest = (request, sender = user) => sendToRoute(route, request, sender)
      return task({
        ...buildRequests(route, tenant, { bodyOverrides: overrides?.body }),
        user,
        sendRequest,
        sendAndRollBack: (request, sender) => runWithRollback(() => sendRequest(request, sender)),
      })
    })

  function stopRunner() {
    listener.close()
    listener.closeAllConnections()
  }

  return { runWithRoute, stopRunner }
}

export async function startRouteHarness() {
  const logLines = []
  const server = await startTestServer({
    mailer: { sendMail: async () => {} },
  })
  const log = pino({ level: 'trace' }, { write: (line) => logLines.push(line) })
  const services = { ...server.services, log }
  const [tenant, otherTenant] = await Promise.all([
    createTenant(server, 'marigold'),
    createTenant(server, 'wisteria'),
  ])
  const { runWithRoute, stopRunner } = await startRouteRunner(services, tenant)

  async function stopHarness() {
    stopRunner()
    await server.stop()
  }

  return { services, tenant, otherTenant, logLines, runWithRoute, stopHarness }
}
