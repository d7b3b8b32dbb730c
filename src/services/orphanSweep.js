// Deletes the local photos and resolved placeholders that no stored value references.
import { getCachePrefix, getPlaceholderPrefix } from './storageKeys.js'

const ORPHANED_AT_KEY = 'orphaned-at'
const IGNORED_PREFIXES = [getCachePrefix(), getPlaceholderPrefix(), ORPHANED_AT_KEY]

const getPlaceholder = (storageKey) => storageKey.split('/').at(-1)

/** Returns the JSON of every value that can reference a placeholder: edits, tallies and drafts. */
async function readReferringJson(storage) {
  const keys = await storage.listKeys('')
  const isIgnored = (key) => IGNORED_PREFIXES.some((prefix) => key.startsWith(prefix))
  const referringKeys = keys.filter((key) => !isIgnored(key))
  return JSON.stringify(await storage.getValues(referringKeys))
}

/**
 * An orphan is deleted `gracePeriodMs` after the sweep that first found it, because a form that is
 * open in another browser tab may still reference it.
 */
export async function sweepOrphans({ storage, localPhotoStorage }, { now, gracePeriodMs }) {
  const fileNames = await localPhotoStorage.listFileNames()
  const placeholderKeys = await storage.listKeys(getPlaceholderPrefix())
  const referringJson = await readReferringJson(storage)
  const previousOrphanedAt = (await storage.getValue(ORPHANED_AT_KEY)) ?? {}

  const orphanedAt = {}
  const expiredOrphans = new Set()
  for (const placeholder of [...fileNames, ...placeholderKeys.map(getPlaceholder)]) {
    if (referringJson.includes(placeholder)) continue
    const firstSeenAt = previousOrphanedAt[placeholder] ?? now
    if (now - firstSeenAt >= gracePeriodMs) expiredOrphans.add(placeholder)
    else orphanedAt[placeholder] = firstSeenAt
  }

  for (const fileName of fileNames) {
    if (expiredOrphans.has(fileName)) await localPhotoStorage.deletePhoto(fileName)
  }
  await storage.removeKeys(placeholderKeys.filter((key) => expiredOrphans.has(getPlaceholder(key))))
  await storage.setValue(ORPHANED_AT_KEY, orphanedAt)
}
