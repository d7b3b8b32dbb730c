// Sends the outbox, one request at a time, and pulls `GET /changes` page by page.
import { MINUTE } from '../../rules/time.js'
import { isRetryableError } from '../services/backendClient.js'

/** Returns `task` limited to one concurrent run. Calls made during a run share the next run. */
function serializeTask(task) {
  let currentRun = Promise.resolve()
  let queuedRun = null

  function startRun() {
    queuedRun = null
    currentRun = task()
    return currentRun
  }

  return () => {
    queuedRun ??= currentRun.then(startRun, startRun)
    return queuedRun
  }
}

function formatSentMessage(editCount) {
  const subject = editCount === 1 ? 'Your offline edit was' : `${editCount} offline edits were`
  return `${subject} sent. Where two people changed the same thing, the last edit wins.`
}

export function createSyncEngine({
  recordsStore,
  outboxStore,
  placeholderStore,
  connectionStore,
  executeRequest,
  showToast,
}) {
  // Entries that could not be sent immediately. Only these are announced with a toast.
  const delayedEntryIds = new Set(outboxStore.getState().entries.map((entry) => entry.id))
  let delayedSentCount = 0

  async function sendEntry(entry) {
    try {
      await executeRequest({ ...entry.request, idempotencyKey: entry.idempotencyKey })
    } catch (error) {
      if (isRetryableError(error) || error.code === 'no_workspace') throw error
      const existingId = entry.optimisticUpdate?.isNew && error.details.existingId
      if (!existingId) return outboxStore.markRejected(entry, error.message)
      await placeholderStore.saveResolvedValue(entry.optimisticUpdate.id, existingId)
    }
    await outboxStore.removeEntry(entry)
    if (delayedEntryIds.delete(entry.id)) delayedSentCount += 1
  }

  const flushOutbox = serializeTask(async () => {
    try {
      while (outboxStore.getNextEntry()) await sendEntry(outboxStore.getNextEntry())
    } catch (error) {
      for (const { id } of outboxStore.getState().entries) delayedEntryIds.add(id)
      connectionStore.setState({ isOutboxDelayed: true })
      throw error
    }
    connectionStore.setState({ isOutboxDelayed: false })
    if (delayedSentCount > 0) showToast(formatSentMessage(delayedSentCount))
    delayedSentCount = 0
  })

  async function pullRemainingPages() {
    const { cursor, epoch, syncedAt } = recordsStore.getSyncState()
    const page = await executeRequest({ method: 'get', path: `/changes?after=${cursor}` })
    // After a restore from backup, the replica may contain records that the server no longer has.
    const wasServerRestored = epoch && (page.epoch !== epoch || page.latest < cursor)
    if (wasServerRestored) {
      recordsStore.resetRecords()
      return pullRemainingPages()
    }

    const now = Date.now()
    const shouldApply = page.cursor !== cursor || now - syncedAt > MINUTE
    const pageWrite = shouldApply ? recordsStore.applyPage(page, now) : null
    if (page.next === null) {
      connectionStore.setState({ syncedAt: now, syncProgress: 1 })
    } else {
      connectionStore.setState({ syncProgress: page.cursor / page.latest })
      await pullRemainingPages()
    }
    await pageWrite
  }

  const pullChanges = serializeTask(pullRemainingPages)

  /** Returns true on success and never throws. The pull does not wait for a slow outbox. */
  async function syncChanges() {
    const tasks = [pullChanges()]
    if (outboxStore.getNextEntry()) tasks.push(flushOutbox().then(pullChanges))
    const results = await Promise.allSettled(tasks)
    return results.every(({ status }) => status === 'fulfilled')
  }

  return { flushOutbox, pullChanges, syncChanges }
}
