// Persists a workspace's records as a chunked change log plus a manifest that lists the chunk keys.
// Chunks are written before the manifest, so a restart never reads a partial write.
import { getCachePrefix } from './storageKeys.js'

// At 3 bytes per character a chunk stays under 500 KB.
const MAX_CHUNK_LENGTH = 160_000
// A longer change gets its own chunk. Android stores a value above 2 MB but cannot read it back.
const MAX_CHANGE_LENGTH = 650_000

// The log is compacted when its chunk count exceeds compactedCount * GROWTH_FACTOR + EXTRA_CHUNKS.
const GROWTH_FACTOR = 1.5
const EXTRA_CHUNKS = 60

function splitIntoChunks(changes) {
  const chunks = []
  let remainingLength = 0
  for (const change of changes) {
    const changeLength = JSON.stringify(change).length
    if (changeLength > MAX_CHANGE_LENGTH) {
      throw new RangeError(`changeLength=${changeLength} exceeds ${MAX_CHANGE_LENGTH}`)
    }
    if (changeLength > remainingLength) {
      chunks.push([])
      remainingLength = MAX_CHUNK_LENGTH
    }
    chunks.at(-1).push(change)
    remainingLength -= changeLength
  }
  return chunks
}

/** A snapshot is `{ epoch, cursor, syncedAt, changes }`. */
export function createRecordCache({ storage, generateId }, scope) {
  const keyPrefix = getCachePrefix(scope)
  const manifestKey = `${keyPrefix}manifest`
  const chunkKeyPrefix = `${keyPrefix}chunk/`
  let lastWrite = Promise.resolve()
  let isClosed = false

  const removeAllKeys = async () => storage.removeKeys(await storage.listKeys(keyPrefix))

  function enqueueWrite(write) {
    if (isClosed) return Promise.resolve()
    lastWrite = lastWrite.then(write, write)
    return lastWrite
  }

  /** Writes `changes`, then the manifest that `buildManifest(chunkKeys)` returns, or neither. */
  async function commitChunks(changes, buildManifest) {
    const chunkKeys = []
    try {
      for (const chunk of splitIntoChunks(changes)) {
        const chunkKey = chunkKeyPrefix + generateId()
        await storage.setValue(chunkKey, chunk)
        chunkKeys.push(chunkKey)
      }
      await storage.setValue(manifestKey, buildManifest(chunkKeys))
    } catch (error) {
      await storage.removeKeys(chunkKeys)
      throw error
    }
  }

  async function writeSnapshot({ changes, ...syncState }) {
    const staleKeys = await storage.listKeys(chunkKeyPrefix)
    const commitSnapshot = () =>
      commitChunks(changes, (chunkKeys) => ({
        ...syncState,
        chunkKeys,
        maxChunkCount: chunkKeys.length * GROWTH_FACTOR + EXTRA_CHUNKS,
      }))
    // Storage may have room for one generation of chunks but not for two.
    await commitSnapshot().catch(() => removeAllKeys().then(commitSnapshot))
    await storage.removeKeys(staleKeys)
  }

  async function writeChanges({ previousCursor, changes, ...syncState }, getSnapshot) {
    // The manifest is re-read because another browser tab may have written it, or a write failed.
    const manifest = await storage.getValue(manifestKey)
    const isContiguous = manifest?.epoch === syncState.epoch && manifest.cursor >= previousCursor
    if (!isContiguous || manifest.chunkKeys.length > manifest.maxChunkCount) {
      return writeSnapshot(getSnapshot())
    }
    const newChanges = changes.filter(({ revision }) => revision > manifest.cursor)
    // Chunks of the initial sync contain no superseded records, so they raise the limit.
    const limitIncreasePerChunk = manifest.syncedAt ? 0 : GROWTH_FACTOR
    await commitChunks(newChanges, (chunkKeys) => ({
      ...(manifest.cursor > syncState.cursor ? manifest : syncState),
      chunkKeys: [...manifest.chunkKeys, ...chunkKeys],
      maxChunkCount: manifest.maxChunkCount + chunkKeys.length * limitIncreasePerChunk,
    }))
  }

  return {
    /** Returns null when the cache is empty or a chunk is missing. Throws when a read fails. */
    async loadSnapshot() {
      const manifest = await storage.getValue(manifestKey)
      if (!manifest) return null
      const chunks = await storage.getValues(manifest.chunkKeys)
      if (chunks.includes(null)) {
        await storage.removeKeys([manifestKey])
        return null
      }
      const { epoch, cursor, syncedAt } = manifest
      return { epoch, cursor, syncedAt, changes: chunks.flat() }
    },

    /** `update` is a snapshot of the changes after `update.previousCursor`. */
    appendChanges: (update, getSnapshot) => enqueueWrite(() => writeChanges(update, getSnapshot)),

    clearCache: () => enqueueWrite(removeAllKeys),

    /** Waits for the queued writes. Later writes are ignored. */
    async closeCache() {
      isClosed = true
      await Promise.allSettled([lastWrite])
    },
  }
}
