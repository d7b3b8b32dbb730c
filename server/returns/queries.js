// Looks up whether a check-in request was committed.
import { digest } from '../secrets.js'

export function isIdempotencyKeyUsed({ db, userId }, idempotencyKey) {
  const sql = 'SELECT 1 FROM replies WHERE userId = ? AND keyHash = ?'
  return Boolean(db.get(sql, userId, digest(idempotencyKey)))
}
