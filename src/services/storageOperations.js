// Operations on `storage` that span several keys.
import { Refusal } from '../../rules/refusal.js'
import { getCachePrefix } from './storageKeys.js'

/** Returns `[key, value]` pairs. A key that another browser tab removes meanwhile is skipped. */
export async function readEntries(storage, keyPrefix) {
  const keys = await storage.listKeys(keyPrefix)
  const values = await storage.getValues(keys)
  const entries = keys.map((key, index) => [key, values[index]])
  return entries.filter(([, value]) => value !== null)
}

/** Removes every key whose scope contains `scopeId`, which is a user id or a workspace id. */
export async function removeScopedKeys(storage, scopeId) {
  const keys = await storage.listKeys('')
  await storage.removeKeys(keys.filter((key) => key.split('/').includes(scopeId)))
}

/** Removes the record cache of every scope except `retainedScope`, which may be undefined. */
export async function removeOtherCaches(storage, retainedScope) {
  const cacheKeys = await storage.listKeys(getCachePrefix())
  const isRetained = (key) => retainedScope && key.startsWith(getCachePrefix(retainedScope))
  await storage.removeKeys(cacheKeys.filter((key) => !isRetained(key)))
}

/** Retries a failed `write` after `evictCache`, because cached records can be fetched again. */
export async function writeWithEviction(write, evictCache) {
  try {
    await write().catch(() => evictCache().then(write))
  } catch {
    throw new Refusal('storage_full', 'This device is out of space. Free some, then try again.')
  }
}
