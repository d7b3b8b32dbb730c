// The records that screens read: one Map by id per kind, with optimistic updates applied on top.
import debounce from 'lodash.debounce'
import { createStore } from 'zustand/vanilla'
import { MINUTE } from '../../rules/time.js'

// After a failed write the next one is a full snapshot, which is too slow to retry on every change.
const PERSIST_RETRY_DELAY_MS = 5 * MINUTE

// While a long outbox is sent, publishing after every request would keep the screen re-rendering.
const MIN_THROTTLED_UPDATE_COUNT = 20
const THROTTLE_MS = 1000

const RECORD_KINDS = [
  'workspaces',
  'members',
  'categories',
  'locations',
  'items',
  'synonyms',
  'backdrops',
  'events',
  'receipts',
]

// `syncedAt` is null until the first complete sync. A partial copy is never published.
const INITIAL_SYNC_STATE = { epoch: null, cursor: 0, syncedAt: null }

const createEmptyTables = () => Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()]))

// The search index is built from an item's fields, and `searchTokens` is a fifth of its size.
function omitSearchTokens(change) {
  if (!change.record?.searchTokens) return change
  const { searchTokens, ...record } = change.record
  return { ...change, record }
}

const isPlainObject = (value) => value?.constructor === Object

// Object-valued fields, such as `event.pulled`, are merged key by key.
function applyOptimisticFields(record, fields) {
  const updatedRecord = { ...record, isPending: true }
  for (const [fieldName, value] of Object.entries(fields)) {
    updatedRecord[fieldName] = isPlainObject(value) ? { ...record[fieldName], ...value } : value
  }
  return updatedRecord
}

const resultsByUpdate = new WeakMap()

/** Memoized, so that a pending record keeps its identity and is not reindexed on every publish. */
function getOptimisticRecord(baseRecord, update) {
  const cached = resultsByUpdate.get(update)
  if (cached && cached.baseRecord === baseRecord) return cached.record
  const record = applyOptimisticFields(baseRecord ?? { id: update.id }, update.fields)
  resultsByUpdate.set(update, { baseRecord, record })
  return record
}

export function createRecordsStore(recordCache) {
  const store = createStore(() => ({ ...createEmptyTables(), isReady: false, isPersisted: true }))
  let serverTables = createEmptyTables()
  let optimisticUpdates = []
  let syncState = INITIAL_SYNC_STATE
  let nextPersistAt = 0
  const deferredKinds = new Set()
  // Deletions above the cursor, by id. A page that was already in flight must not restore them.
  const deletionRevisions = new Map()

  function buildTable(kind) {
    const table = new Map(serverTables[kind])
    for (const update of optimisticUpdates) {
      if (update.kind !== kind) continue
      const record = table.get(update.id)
      if (record || update.isNew) table.set(update.id, getOptimisticRecord(record, update))
    }
    return table
  }

  /** Publishes the tables of `kinds`, and every table whose publish was deferred. */
  function publishTables(kinds = []) {
    const changedKinds = new Set([...deferredKinds, ...kinds])
    if (!syncState.syncedAt || changedKinds.size === 0) return
    deferredKinds.clear()
    const tables = [...changedKinds].map((kind) => [kind, buildTable(kind)])
    store.setState({ ...Object.fromEntries(tables), isReady: true })
  }

  const schedulePublish = debounce(publishTables, THROTTLE_MS, { maxWait: THROTTLE_MS })

  function publishThrottled(kinds) {
    if (optimisticUpdates.length < MIN_THROTTLED_UPDATE_COUNT) return publishTables(kinds)
    for (const kind of kinds) deferredKinds.add(kind)
    schedulePublish()
  }

  /** Returns the kinds that changed. A record whose revision is already known keeps its identity. */
  function applyChanges(changes) {
    const changedKinds = []
    for (const { kind, id, revision, record } of changes) {
      const table = serverTables[kind]
      if (!table || table.get(id)?.revision >= revision) continue
      if (deletionRevisions.get(id) >= revision) continue
      if (record) table.set(id, record)
      else table.delete(id)
      if (!record && revision > syncState.cursor) deletionRevisions.set(id, revision)
      changedKinds.push(kind)
    }
    return changedKinds
  }

  function getSnapshot() {
    const changes = RECORD_KINDS.flatMap((kind) =>
      [...serverTables[kind]].map(([id, record]) => ({
        kind,
        id,
        revision: record.revision,
        record,
      })),
    )
    return { ...syncState, changes }
  }

  // A failed write only disables offline browsing after a restart, so it sets a flag and does not throw.
  async function persistChanges(previousCursor, changes) {
    if (Date.now() < nextPersistAt) return
    const [{ status }] = await Promise.allSettled([
      recordCache.appendChanges({ ...syncState, previousCursor, changes }, getSnapshot),
    ])
    const isPersisted = status === 'fulfilled'
    if (!isPersisted) nextPersistAt = Date.now() + PERSIST_RETRY_DELAY_MS
    if (isPersisted !== store.getState().isPersisted) store.setState({ isPersisted })
  }

  async function loadRecords() {
    const snapshot = await recordCache.loadSnapshot()
    if (!snapshot) return
    const { changes, ...storedSyncState } = snapshot
    syncState = storedSyncState
    applyChanges(changes)
    publishTables(RECORD_KINDS)
  }

  function resetRecords() {
    serverTables = createEmptyTables()
    syncState = INITIAL_SYNC_STATE
    deletionRevisions.clear()
  }

  /** Applies one page of `GET /changes`. Resolves when it is persisted. */
  function applyPage({ rows, next, cursor, epoch }, now) {
    const previous = syncState
    syncState = { epoch, cursor, syncedAt: next === null ? now : previous.syncedAt }
    const changes = rows.map(omitSearchTokens)
    const changedKinds = applyChanges(changes)
    publishTables(previous.syncedAt ? changedKinds : RECORD_KINDS)
    return persistChanges(previous.cursor, changes)
  }

  /** Applies the record in a response body without waiting for the next pull. */
  function applyResponse(kind, record) {
    const { id, revision } = record
    const existing = serverTables[kind].get(id)
    const addsArchivedLines = existing?.reservations === null && existing.revision === revision
    if (addsArchivedLines) {
      serverTables[kind].set(id, record)
      publishTables([kind])
    } else if (revision > syncState.cursor && syncState.syncedAt) {
      const changes = [
        omitSearchTokens({ kind, id, revision, record: record.deleted ? undefined : record }),
      ]
      publishThrottled(applyChanges(changes))
      persistChanges(syncState.cursor, changes)
    }
  }

  function setOptimisticUpdates(updates) {
    const affectedKinds = [...optimisticUpdates, ...updates].map((update) => update.kind)
    const previousUpdates = new Set(optimisticUpdates)
    const hasNewUpdates = updates.some((update) => !previousUpdates.has(update))
    optimisticUpdates = updates
    if (hasNewUpdates) publishTables(affectedKinds)
    else publishThrottled(affectedKinds)
  }

  return {
    ...store,
    getSyncState: () => syncState,
    loadRecords,
    resetRecords,
    applyPage,
    applyResponse,
    publishTables,
    setOptimisticUpdates,
  }
}
