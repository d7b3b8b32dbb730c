// Signing up, in and out.
import { randomUUID } from 'node:crypto'
import { Refusal } from '../../rules/refusal.js'
import { DAY, toIso } from '../../rules/time.js'
import { digest, randomToken } from '../secrets.js'
import { passwordMatches } from './passwords.js'
import { findUserByEmail, insertUser } from './queries.js'
import { deleteSession, findSession, insertSession } from './sessionQueries.js'

const SESSION_LIFE = 90 * DAY

export const userOf = ({ userId, email, workspaceId, role }) => ({
  id: userId,
  email,
  workspaceId,
  role,
})

function openSession({ db, now, at }, userId) {
  const token = randomToken()
  const tokenHash = digest(token)
  insertSession(db, { tokenHash, userId, expiresAt: toIso(now + SESSION_LIFE) })
  return { token, user: userOf(findSession(db, tokenHash, at)) }
}

export function signUp(call) {
  const { db, body, at, prepared: passwordHash } = call
  if (findUserByEmail(db, body.email)) {
    const message = 'That address already has an account. Sign in instead.'
    throw new Refusal('email_taken', message, { fields: { email: message } })
  }
  const id = randomUUID()
  insertUser(db, { id, email: body.email, passwordHash, createdAt: at })
  return openSession(call, id)
}

/** Gives the stored hash that the password matched, or null. */
export async function checkPassword({ db, body }) {
  const stored = findUserByEmail(db, body.email)?.passwordHash
  return (await passwordMatches(body.password, stored)) ? stored : null
}

export function signIn(call) {
  // Compared under the lock, since the password may have changed while scrypt ran.
  const user = findUserByEmail(call.db, call.body.email)
  if (user?.passwordHash !== call.prepared) {
    throw new Refusal('wrong_credentials', 'That e-mail address and password don’t match.')
  }
  return openSession(call, user.id)
}

export function signOut({ db, tokenHash }) {
  deleteSession(db, tokenHash)
}
