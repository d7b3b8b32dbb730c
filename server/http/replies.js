// Remembers a write's reply under its Idempotency-Key, so that a retry changes nothing.
import { createHmac } from 'node:crypto'
import { invalid, Refusal } from '../../rules/refusal.js'
import { digest } from '../secrets.js'

const LONGEST_KEY = 200

/** What identifies this attempt, or null when the request carries no key. */
export function attemptOf(request, call) {
  const key = request.headers['idempotency-key']
  if (!key || !call.userId) return null
  if (key.length > LONGEST_KEY) {
    throw invalid('Idempotency-Key', `Use at most ${LONGEST_KEY} characters.`)
  }
  // Keyed with a value that isn't stored, since a body can hold a password.
  const fingerprint = createHmac('sha256', key)
    .update(JSON.stringify([request.method, request.originalUrl, call.body]))
    .update(call.file?.buffer ?? '')
    .digest('base64url')
  return { userId: call.userId, keyHash: digest(key), fingerprint }
}

export function earlierReply(db, attempt) {
  const earlier = db.get(
    'SELECT fingerprint, json FROM replies WHERE userId = @userId AND keyHash = @keyHash',
    attempt,
  )
  if (earlier && earlier.fingerprint !== attempt.fingerprint) {
    throw new Refusal('key_reused', 'That Idempotency-Key was used for a different request.')
  }
  return earlier?.json
}

export function rememberReply(db, attempt, json, at) {
  db.run(
    `INSERT INTO replies (userId, keyHash, fingerprint, createdAt, json)
     VALUES (@userId, @keyHash, @fingerprint, @at, @json)`,
    { json, at, ...attempt },
  )
}

export function isIdempotencyKeyUsed({ db, userId }, idempotencyKey) {
  const sql = 'SELECT 1 FROM replies WHERE userId = ? AND keyHash = ?'
  return Boolean(db.get(sql, userId, digest(idempotencyKey)))
}
