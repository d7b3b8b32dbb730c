// Rate limits on guessing secrets and on sending mail. Each list starts with its narrowest key,
// because a request that one limit rejects does not count against the wider limits after it.
import { HOUR, MINUTE } from '../../rules/time.js'

const getIpKey = ({ address }) => address
const getUserKey = ({ userId }) => userId
const getEmailKey = ({ body }) => body.email
const getIpAndEmailKey = ({ address, body }) => `${address} ${body.email}`

/** A request counts while it is in flight, so `limit` also caps concurrent requests for a key. */
const createFailureLimit = (limit, key) => ({
  windowMs: 15 * MINUTE,
  limit,
  key,
  failuresOnly: true,
})

const createGuessLimits = () => [
  createFailureLimit(10, getIpAndEmailKey),
  createFailureLimit(50, getEmailKey),
  createFailureLimit(500, getIpKey),
]

export const SIGN_UP_LIMITS = [createFailureLimit(1000, getIpKey)]

export const PASSWORD_GUESS_LIMITS = createGuessLimits()

// Separate counters, so that a user who is locked out of sign-in can still reset the password.
export const RESET_CODE_GUESS_LIMITS = createGuessLimits()

export const PASSWORD_CHANGE_LIMITS = [createFailureLimit(10, getUserKey)]

export const INVITE_CODE_GUESS_LIMITS = [
  createFailureLimit(10, getUserKey),
  createFailureLimit(500, getIpKey),
]

// The mail limits count successful requests too.
export const RESET_MAIL_LIMITS = [
  { windowMs: 15 * MINUTE, limit: 3, key: getIpAndEmailKey },
  { windowMs: HOUR, limit: 20, key: getEmailKey },
  { windowMs: 15 * MINUTE, limit: 100, key: getIpKey },
]

export const INVITATION_MAIL_LIMITS = [
  { windowMs: HOUR, limit: 50, key: getUserKey },
  { windowMs: HOUR, limit: 100, key: getIpKey },
]
