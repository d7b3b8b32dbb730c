// Applies a write once when its response is lost and the user repeats it from a reopened sheet or
// screen, even after a restart. The repeat reuses the first idempotency key, so the server replays it.
import { v5 as createNameBasedUuid } from 'uuid'
import { includesReservations } from '../../rules/events/lines.js'
import { isRetryableError } from '../services/backendClient.js'

const MAX_STORED_KEY_COUNT = 50

// Only a hash is stored, because the keys outlive a sign-out and a body can contain client details.
const hashRequest = ({ method, path, body }) =>
  createNameBasedUuid(JSON.stringify([method, path, body]), createNameBasedUuid.URL)

/** True when `snapshot` already included this revision of `record`, or a later one. */
function includesRevision(snapshot, kind, record) {
  const knownRevision = snapshot.tables[kind].get(record.id)?.revision ?? 0
  return record.revision <= Math.max(snapshot.cursor, knownRevision)
}

export function createDuplicateWriteGuard({
  storage,
  scope,
  recordsStore,
  executeRequest,
  pullChanges,
}) {
  const storageKey = `unconfirmed-writes/${scope}`
  // `{ requestHash, idempotencyKey }` for each write without a final response, oldest first.
  let unconfirmedWrites = null

  async function findKey(requestHash) {
    unconfirmedWrites ??= (await storage.getValue(storageKey)) ?? []
    return unconfirmedWrites.find((write) => write.requestHash === requestHash)?.idempotencyKey
  }

  // A full device must not block a booking, so a failed write leaves the keys in memory only.
  async function saveWrites(writes) {
    unconfirmedWrites = writes.slice(-MAX_STORED_KEY_COUNT)
    await Promise.allSettled([storage.setValue(storageKey, unconfirmedWrites)])
  }

  const listOtherWrites = (requestHash) =>
    unconfirmedWrites.filter((write) => write.requestHash !== requestHash)

  /** The key is stored before sending, because the app may be killed before the response arrives. */
  async function executeWithKey(request, idempotencyKey) {
    const requestHash = hashRequest(request)
    await saveWrites([...listOtherWrites(requestHash), { requestHash, idempotencyKey }])
    try {
      const record = await executeRequest({ ...request, idempotencyKey })
      saveWrites(listOtherWrites(requestHash))
      return record
    } catch (error) {
      if (!isRetryableError(error)) saveWrites(listOtherWrites(requestHash))
      throw error
    }
  }

  /** True when `record` is a replayed response whose effect was shown before `request` began. */
  async function isDeliberateRepeat({ kind, snapshot, confirmRepeat }, record) {
    if (!includesRevision(snapshot, kind, record)) return false
    // A server that was restored from a backup issues old revisions again, under a new epoch.
    await pullChanges()
    if (recordsStore.getSyncState().epoch !== snapshot.epoch) return false
    const currentRecord = recordsStore.getState()[kind].get(record.id)
    // After the first write has been undone, the repeat is not a duplicate.
    const needsConfirmation =
      confirmRepeat && currentRecord && includesReservations(currentRecord, record)
    return needsConfirmation ? confirmRepeat() : true
  }

  /** Returns the state of the replica that the user can see now. */
  const takeSnapshot = () => ({ ...recordsStore.getSyncState(), tables: recordsStore.getState() })

  /**
   * `request.snapshot` is the result of `takeSnapshot` when the user began the action.
   * For an event, the optional `request.confirmRepeat()` resolves with whether to apply it again.
   */
  async function executeOnce(request) {
    // A PATCH sets absolute values, so repeating it is harmless.
    const isGuarded =
      request.snapshot && request.kind && ['post', 'delete'].includes(request.method)
    if (!isGuarded) return executeRequest(request)

    const idempotencyKey = (await findKey(hashRequest(request))) ?? request.idempotencyKey
    const record = await executeWithKey(request, idempotencyKey)
    const shouldApplyAgain =
      idempotencyKey !== request.idempotencyKey && (await isDeliberateRepeat(request, record))
    return shouldApplyAgain ? executeWithKey(request, request.idempotencyKey) : record
  }

  return { takeSnapshot, executeOnce }
}
