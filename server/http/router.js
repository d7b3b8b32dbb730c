// Mounts the route table. docs/architecture.md describes a route's fields.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import express from 'express'
import { LIMITS } from '../../rules/limits.js'
import { invalid, notFound } from '../../rules/refusal.js'
import { toIso } from '../../rules/time.js'
import { bearerTokenHash, identify } from './caller.js'
import { compressResponse, sendJson } from './compression.js'
import { parseInput } from './input.js'
import { limiterFor, limiterPerUser } from './rateLimit.js'
import { attemptOf, earlierReply } from './replies.js'
import { setApiSecurityHeaders } from './securityHeaders.js'
import { readUpload } from './upload.js'
import { runWrite } from './write.js'

const readJson = express.json({ limit: LIMITS.requestBytes, type: () => true })

// The caller is no longer a member, so a retry would fail the route's access check.
const replayMembershipEnd = (services) => (request, response, next) => {
  const { db, clock } = services
  const caller = identify(db, 'user', bearerTokenHash(request), toIso(clock()))
  const attempt = attemptOf(request, caller)
  const json = attempt && earlierReply(db, attempt)
  if (json) sendJson(request, response, 200, json)
  else next()
}

// The caller is known before the body is read, so a stranger can't make the server hold an upload.
const beginCall = (route, services) => (request, response, next) => {
  response.setHeader('Cache-Control', 'no-store')
  const now = services.clock()
  const at = toIso(now)
  const meantFor = request.headers['x-workspace-id']
  const caller = identify(services.db, route.access, bearerTokenHash(request), at, meantFor)
  response.locals.call = { now, at, params: request.params, ...services, ...caller }
  next()
}

const checkInput = (route) => (request, response, next) => {
  if (route.upload && !request.file) throw invalid('file', 'Attach a file in a part named "file".')
  const { call } = response.locals
  call.file = request.file
  call.query = route.query && parseInput(route.query, request.query)
  call.body = parseInput(route.body, request.body)
  next()
}

/** Returns the response as JSON text. */
async function runRead(route, call) {
  const result = route.isTimeSliced
    ? await route.handle(call)
    : call.db.read(() => route.handle(call))
  // The reads of one event loop turn then write their responses back to back, which takes much less
  // CPU time than alternating between handling a request and writing to a socket.
  await yieldToEventLoop()
  return JSON.stringify(result)
}

const createResponder = (route) => async (request, response) => {
  const { call } = response.locals
  if (route.send) return route.send(call, response)
  const json =
    route.method === 'get'
      ? await runRead(route, call)
      : await runWrite(route, call, attemptOf(request, call))
  sendJson(request, response, route.status ?? 200, json)
}

export function createRouter(routes, services) {
  const router = express.Router()
  // Routes that name the same limit share its count.
  const limits = new Set(routes.flatMap((route) => route.limits ?? []))
  const limiters = new Map([...limits].map((limit) => [limit, limiterFor(limit)]))
  const perUser = limiterPerUser(services.settings.requestsPerMinute)

  router.use(setApiSecurityHeaders)
  for (const route of routes) {
    const readBody = route.upload ? readUpload : route.body && readJson
    router[route.method](
      route.path,
      route.endsMembership ? replayMembershipEnd(services) : [],
      beginCall(route, services),
      route.access === 'public' ? [] : perUser,
      readBody ?? [],
      checkInput(route),
      (route.limits ?? []).map((limit) => limiters.get(limit)),
      route.send ? compressResponse : [],
      createResponder(route),
    )
  }
  router.use(() => {
    throw notFound('route')
  })
  return router
}
