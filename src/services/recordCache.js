// Persists a workspace's records as a chunked change log plus a manifest that lists the chunk keys.
// Chunks are written before the manifest, so a restart never reads a partial write.

// At 3 bytes per character a chunk stays under 500 KB. Android cannot read a value above 2 MB.
const MAX_CHUNK_LENGTH = 160_000

// The log is compacted when its chunk count exceeds compactedCount * GROWTH_FACTOR + EXTRA_CHUNKS.
const GROWTH_FACTOR = 1.5
const EXTRA_CHUNKS = 60

function splitIntoChunks(changes) {
  const chunks = []
  let remainingLength = 0
  for (const change of changes) {
    const changeLength = JSON.stringify(change).length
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
  const keyPrefix = `cache/${scope}/`
  const manifestKey = `${keyPrefix}manifest`
  const chunkKeyPrefix = `${keyPrefix}chunk/`
  let lastWrite = Promise.resolve()

  function enqueueWrite(write) {
    lastWrite = lastWrite.then(write, write)
    return lastWrite
  }

  async function writeChunks(changes) {
    const chunkKeys = []
    for (const chunk of splitIntoChunks(changes)) {
      const chunkKey = chunkKeyPrefix + generateId()
      await storage.setValue(chunkKey, chunk)
      chunkKeys.push(chunkKey)
    }
    return chunkKeys
  }

  async function writeSnapshot({ changes, ...syncState }) {
    const staleKeys = await storage.listKeys(chunkKeyPrefix)
    const chunkKeys = await writeChunks(changes)
    const maxChunkCount = chunkKeys.length * GROWTH_FACTOR + EXTRA_CHUNKS
    await storage.setValue(manifestKey, { ...syncState, chunkKeys, maxChunkCount })
    await storage.removeKeys(staleKeys)
  }

  async function writeChanges({ previousCursor, changes, ...syncState }, getSnapshot) {
    // The manifest is re-read because another browser tab may have written it, or a write failed.
    const manifest = await storage.getValue(manifestKey)
    const isContiguous = manifest?.epoch === syncState.epoch && manifest.cursor >= previousCursor
    if (!isContiguous || manifest.chunkKeys.length > manifest.maxChunkCount) {
      return writeSnapshot(getSnapshot())
    }
    const newKeys = await writeChunks(changes.filter(({ revision }) => revision > manifest.cursor))
    // Chunks of the initial sync contain no superseded records, so they raise the limit.
    const limitIncrease = manifest.syncedAt ? 0 : newKeys.length * GROWTH_FACTOR
    await storage.setValue(manifestKey, {
      ...(manifest.cursor > syncState.cursor ? manifest : syncState),
      chunkKeys: [...manifest.chunkKeys, ...newKeys],
      maxChunkCount: manifest.maxChunkCount + limitIncrease,
    })
  }

  return {
    /** Returns null when the cache is empty or a chunk is missing. */
    async loadSnapshot() {
      const manifest = await storage.getValue(manifestKey)
      if (!manifest) return null
      const chunks = await Promise.all(manifest.chunkKeys.map((key) => storage.getValue(key)))
      if (chunks.includes(null)) {
        await storage.removeKeys([manifestKey])
        return null
      }
      const { epoch, cursor, syncedAt } = manifest
      return { epoch, cursor, syncedAt, changes: chunks.flat() }
    },

    /** `update` is a snapshot of the changes after `update.previousCursor`. */
    appendChanges: (update, getSnapshot) => enqueueWrite(() => writeChanges(update, getSnapshot)),

    clearCache: () =>
      enqueueWrite(async () => storage.removeKeys(await storage.listKeys(keyPrefix))),
  }
}
