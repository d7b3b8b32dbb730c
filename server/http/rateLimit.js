// Rate limits: those that a route lists in its `limits`, and the one on each user's every request.
import { ipKeyGenerator, rateLimit } from 'express-rate-limit'
import { Refusal } from '../../rules/refusal.js'
import { MINUTE } from '../../rules/time.js'

const limiter = (message, options) =>
  rateLimit({
    ...options,
    legacyHeaders: false,
    handler(request, response, next) {
      const seconds = Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000)
      response.setHeader('Retry-After', Math.max(1, seconds))
      next(new Refusal('too_fast', message))
    },
  })

/** `key` is given `{ address, userId, workspaceId, body }`, with the body already checked. */
export const limiterFor = ({ windowMs, limit, key, failuresOnly = false }) =>
  limiter('Too many tries. Wait a few minutes, then try again.', {
    windowMs,
    limit,
    skipSuccessfulRequests: failuresOnly,
    standardHeaders: true,
    keyGenerator: (request, response) =>
      key({ ...response.locals.call, address: ipKeyGenerator(request.ip) }),
  })

/** Stops a runaway client. With a `limit` of 0 there is no middleware. */
export const limiterPerUser = (limit) =>
  limit === 0
    ? []
    : limiter('Too many requests. Wait a minute, then try again.', {
        windowMs: MINUTE,
        limit,
        keyGenerator: (request, response) => response.locals.call.userId,
      })
