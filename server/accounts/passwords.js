// Hashes passwords with scrypt on the thread pool. Each hash records its own cost.
import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'
import { createTaskQueue } from '../taskQueue.js'

// This cost takes 32 MiB. glibc returns a block that large to the OS, but keeps a smaller one for
// each thread of the pool.
const COST = { N: 2 ** 15, r: 8, p: 3 }
const MAX_MEMORY_BYTES = 64 * 1024 * 1024
const KEY_BYTES = 32

// The pool's other two threads stay free for compression, files and photos.
const enqueueDerivation = createTaskQueue({ concurrency: 2 })

function deriveKey(password, salt, cost) {
  const options = { ...cost, maxmem: MAX_MEMORY_BYTES }
  return enqueueDerivation(() =>
    promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, options),
  )
}

const encode = (salt, key) => [COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$')

// Checked when an address has no account, so that the answer takes just as long.
const MATCHES_NOTHING = encode('unused', randomBytes(KEY_BYTES))

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url')
  return encode(salt, await deriveKey(password, salt, COST))
}

export async function passwordMatches(password, stored = MATCHES_NOTHING) {
  const [N, r, p, salt, key] = stored.split('$')
  const derived = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) })
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'))
}
