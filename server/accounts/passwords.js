// Passwords go through scrypt on the thread pool. Each hash records its own cost.
import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'

const COST = { N: 2 ** 14, r: 8, p: 5 }

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, cost)

const encode = (salt, key) => [COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$')

// Checked when an address has no account, so that the answer takes just as long.
const MATCHES_NOTHING = encode('unused', randomBytes(32))

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url')
  return encode(salt, await derive(password, salt, COST))
}

export async function passwordMatches(password, stored = MATCHES_NOTHING) {
  const [N, r, p, salt, key] = stored.split('$')
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) })
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'))
}
