// One user's local replica of one workspace: its records, outbox and connection state.
// Every sign-in opens a new replica, so a late response cannot reach the next user's stores.
import { createStore } from 'zustand/vanilla'
import { Refusal } from '../../rules/refusal.js'
import { OFFLINE_BOOKING_MESSAGE } from '../constants/messages.js'
import { isOfflineError } from '../services/backendClient.js'
import { createRecordCache } from '../services/recordCache.js'
import { createDuplicateWriteGuard } from './duplicateWriteGuard.js'
import { createOutboxStore } from './outboxStore.js'
import { createPlaceholderStore } from './placeholderStore.js'
import { createRecordsStore } from './recordsStore.js'
import { createSyncEngine } from './syncEngine.js'

const OFFLINE_TIMEOUT_MS = 4000

export async function openReplica(services, { id: userId, workspaceId }, sendAuthenticated) {
  const scope = `${userId}/${workspaceId}`
  const recordCache = createRecordCache(services, scope)
  const recordsStore = createRecordsStore(recordCache)
  const outboxStore = createOutboxStore(services, scope, recordCache)
  const placeholderStore = createPlaceholderStore(services, scope, recordCache, sendToServer)
  const connectionStore = createStore(() => ({
    isOnline: true,
    isOutboxDelayed: false,
    syncedAt: null,
    syncProgress: 0,
  }))
  const stores = { recordsStore, outboxStore, placeholderStore, connectionStore }
  let isClosed = false

  function assertOpen() {
    if (isClosed) throw new Refusal('no_session', 'Sign in to continue.')
  }

  async function sendToServer(request) {
    assertOpen()
    try {
      const responseBody = await sendAuthenticated({ ...request, workspaceId })
      connectionStore.setState({ isOnline: true })
      assertOpen()
      return responseBody
    } catch (error) {
      connectionStore.setState({ isOnline: !isOfflineError(error) })
      throw error
    }
  }

  // A write-off returns its item with the event. One without the other would miscount the stock.
  function applyResponse(kind, { changedItem, ...record }) {
    if (changedItem) recordsStore.applyResponse('items', changedItem)
    recordsStore.applyResponse(kind, record)
  }

  async function executeRequest(request) {
    const responseBody = await sendToServer(await placeholderStore.resolveRequest(request))
    if (request.kind) applyResponse(request.kind, responseBody)
    return responseBody
  }

  /** Reads the outbox from storage, which other browser tabs share. */
  async function loadOutbox() {
    await placeholderStore.loadResolvedValues()
    await outboxStore.loadEntries()
  }

  outboxStore.subscribe(({ entries }) =>
    recordsStore.setOptimisticUpdates(entries.flatMap((entry) => entry.optimisticUpdate ?? [])),
  )
  await Promise.all([recordsStore.loadRecords(), loadOutbox()])
  connectionStore.setState({ syncedAt: recordsStore.getSyncState().syncedAt })

  const { flushOutbox, pullChanges, syncChanges } = createSyncEngine({
    ...stores,
    executeRequest,
    showToast: services.showToast,
  })

  const { takeSnapshot, executeOnce } = createDuplicateWriteGuard({
    storage: services.storage,
    scope,
    recordsStore,
    executeRequest,
    pullChanges,
  })

  function referencesUnsentRecord(request) {
    const requestJson = JSON.stringify([request.path, request.body])
    return outboxStore
      .getState()
      .entries.some(
        ({ optimisticUpdate }) => optimisticUpdate && requestJson.includes(optimisticUpdate.id),
      )
  }

  /** Sends `request` immediately, bypassing the outbox. Throws code `offline` without a connection. */
  async function sendRequest(request) {
    const isWrite = request.method !== 'get'
    const isEventWrite = isWrite && request.kind === 'events'
    const shouldFailFast = isEventWrite && !connectionStore.getState().isOnline
    const timeoutMs = shouldFailFast ? OFFLINE_TIMEOUT_MS : request.timeoutMs
    try {
      if (isWrite && referencesUnsentRecord(request)) {
        // Detects an unresponsive server first, because a queued upload has a much longer timeout.
        await sendToServer({ method: 'get', path: '/health', timeoutMs })
        await flushOutbox()
      }
      const responseBody = await executeOnce({ ...request, timeoutMs })
      // The caller reads the result from `recordsStore` next, so a deferred publish is flushed.
      recordsStore.publishTables()
      if (isWrite) syncChanges()
      return responseBody
    } catch (error) {
      // The write may have been committed, or refused because the replica is stale. The Conflict
      // sheet does its own pull.
      if (isWrite && error.code !== 'short') syncChanges()
      if (request.isBooking && isOfflineError(error)) {
        throw new Refusal('offline', OFFLINE_BOOKING_MESSAGE)
      }
      throw error
    }
  }

  /** Persists `edits` in the outbox, applies them optimistically and starts a sync. */
  async function enqueueEdits(...edits) {
    await outboxStore.addEdits(edits)
    syncChanges()
  }

  /** Stops further requests and cache writes. Nothing is removed from storage. */
  async function closeReplica() {
    isClosed = true
    await recordCache.closeCache()
  }

  return {
    ...stores,
    scope,
    userId,
    workspaceId,
    loadOutbox,
    pullChanges,
    syncChanges,
    takeSnapshot,
    sendRequest,
    enqueueEdits,
    closeReplica,
  }
}
