// Changing a password, and resetting one with a single-use code.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { invalid } from '../../rules/refusal.js'
import { RESET_CODE_TTL_MINUTES } from '../../rules/schemas/accounts.js'
import { MINUTE, toIso } from '../../rules/time.js'
import { buildResetCodeMessage } from '../mail/messages.js'
import { requireMailer } from '../mail/requireMailer.js'
import { digest } from '../secrets.js'
import { createSession, verifyCredentials } from './actions.js'
import { generateCode } from './codes.js'
import { hashPassword } from './passwords.js'
import { findUserByEmail, updatePasswordHash } from './queries.js'
import {
  consumeResetCode,
  deleteExpiredResetCodes,
  deleteUserResetCode,
  incrementAttemptCount,
  replaceResetCode,
} from './resetCodeQueries.js'
import { deleteOtherSessions } from './sessionQueries.js'

const MAX_RESET_ATTEMPTS = 5

const createInvalidCodeError = () =>
  invalid('code', 'That code is wrong or no longer works. Check it, or ask for a new one.')

const createWrongPasswordError = () => invalid('currentPassword', 'That isn’t your password.')

/** Revokes the reset code and every session except the one with `call.tokenHash`. */
function replacePassword({ db, tokenHash = null }, userId, passwordHash) {
  updatePasswordHash(db, userId, passwordHash)
  deleteOtherSessions(db, userId, tokenHash)
  deleteUserResetCode(db, userId)
}

export async function preparePasswordChange({ db, email, body }) {
  const credentials = { email, password: body.currentPassword }
  const verifiedHash = await verifyCredentials({ db, body: credentials })
  if (!verifiedHash) throw createWrongPasswordError()
  return { verifiedHash, newHash: await hashPassword(body.newPassword) }
}

export function changePassword(call) {
  const { db, email, userId, prepared } = call
  const isHashCurrent = findUserByEmail(db, email).passwordHash === prepared.verifiedHash
  if (!isHashCurrent) throw createWrongPasswordError()
  replacePassword(call, userId, prepared.newHash)
}

/** Replaces any earlier code. `userId` is null when `email` has no account. */
export function issueResetCode({ db, now }, email) {
  const code = generateCode()
  const userId = findUserByEmail(db, email)?.id ?? null
  const expiresAt = toIso(now + RESET_CODE_TTL_MINUTES * MINUTE)
  deleteExpiredResetCodes(db, toIso(now))
  replaceResetCode(db, { emailHash: digest(email), userId, codeHash: digest(code), expiresAt })
  return { code, userId }
}

export function requestResetCode(call) {
  const mailer = requireMailer(call)
  const { email } = call.body
  const { code, userId } = issueResetCode(call, email)
  call.afterCommit(async () => {
    // The response is written first, so its timing does not depend on whether mail is sent.
    await yieldToEventLoop()
    if (userId) await mailer.sendMail(buildResetCodeMessage({ email, code }))
  })
}

/** Counts the attempt in its own transaction, which a wrong code must not roll back. */
export function preparePasswordReset({ db, body, at }) {
  const resetCode = db.write(() => incrementAttemptCount(db, digest(body.email), at))
  const isCodeValid =
    resetCode?.codeHash === digest(body.code) && resetCode.attemptCount <= MAX_RESET_ATTEMPTS
  if (!isCodeValid) throw createInvalidCodeError()
  return hashPassword(body.password)
}

export function resetPassword(call) {
  const { db, body, prepared: passwordHash } = call
  const userId = consumeResetCode(db, digest(body.email), digest(body.code))
  if (!userId) throw createInvalidCodeError()
  replacePassword(call, userId, passwordHash)
  return createSession(call, userId)
}
