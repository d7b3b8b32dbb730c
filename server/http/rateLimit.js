// Builds the limiter for one entry of a route's `limits`.
import { ipKeyGenerator, rateLimit } from 'express-rate-limit'
import { Refusal } from '../../rules/refusal.js'

/** `key` is given `{ address, userId, workspaceId, body }`, with the body already checked. */
export const limiterFor = ({ windowMs, limit, key, failuresOnly = false }) =>
  rateLimit({
    windowMs,
    limit,
    skipSuccessfulRequests: failuresOnly,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: (request) => key({ ...request.call, address: ipKeyGenerator(request.ip) }),
    handler: (request, response, next) =>
      next(new Refusal('too_fast', 'Too many tries. Wait a few minutes, then try again.')),
  })
