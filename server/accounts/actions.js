// Signing up, in and out.
import { randomUUID } from 'node:crypto'
import { Refusal } from '../../rules/refusal.js'
import { DAY, toIso } from '../../rules/time.js'
import { digest, randomToken } from '../secrets.js'
import { passwordMatches } from './passwords.js'
import { findAccount, findUserByEmail, insertUser } from './queries.js'
import { deleteSession, insertSession } from './sessionQueries.js'

const SESSION_TTL_MS = 90 * DAY

export function createSession({ db, now }, userId) {
  const token = randomToken()
  insertSession(db, { tokenHash: digest(token), userId, expiresAt: toIso(now + SESSION_TTL_MS) })
  return { token, user: findAccount({ db, userId }) }
}

export function signUp(call) {
  const { db, body, at, prepared: passwordHash } = call
  if (findUserByEmail(db, body.email)) {
    const message = 'That address already has an account. Sign in instead.'
    throw new Refusal('email_taken', message, { fields: { email: message } })
  }
  const id = randomUUID()
  insertUser(db, { id, email: body.email, passwordHash, createdAt: at })
  return createSession(call, id)
}

/** A `prepare` step. Returns the stored hash that `body.password` matches, or null. */
export async function verifyCredentials({ db, body }) {
  const passwordHash = findUserByEmail(db, body.email)?.passwordHash
  return (await passwordMatches(body.password, passwordHash)) ? passwordHash : null
}

/** Compares the hash again under the write lock, because it may have changed while scrypt ran. */
export function requireVerifiedUser({ db, body, prepared: verifiedHash }) {
  const user = findUserByEmail(db, body.email)
  if (user?.passwordHash !== verifiedHash) {
    const message = 'That e-mail address and password don’t match.'
    throw new Refusal('wrong_credentials', message, { fields: { password: message } })
  }
  return user
}

export const signIn = (call) => createSession(call, requireVerifiedUser(call).id)

export function signOut({ db, tokenHash }) {
  deleteSession(db, tokenHash)
}
