// The ordered queue of unsent edits. Each entry has its own storage key, so writes cannot collide.
//
// An edit is `{ request, orderingKey, label, optimisticUpdate? }`. Edits that share an `orderingKey`
// are never reordered. `optimisticUpdate` is `{ kind, id, fields, isNew? }`, shown until it is sent.
// An entry is an edit plus `{ id, idempotencyKey, sequence }`, and `errorMessage` once rejected.
import { createStore } from 'zustand/vanilla'
import { getOutboxPrefix } from '../services/storageKeys.js'
import { readEntries, writeWithEviction } from '../services/storageOperations.js'

export const isRejected = (entry) => Boolean(entry.errorMessage)

/** True when `edit` is sent to the path of `entry`, or to the record that `entry` creates. */
function canAmend(entry, edit) {
  const { path, body } = entry.request
  const recordPath = entry.optimisticUpdate?.isNew ? `${path}/${body.id}` : path
  return edit !== entry && edit.request.path === recordPath
}

function amendEntry(entry, edit) {
  const { request, optimisticUpdate } = entry
  return {
    ...entry,
    label: edit.label,
    request: { ...request, body: { ...request.body, ...edit.request.body } },
    optimisticUpdate: optimisticUpdate && {
      ...optimisticUpdate,
      fields: { ...optimisticUpdate.fields, ...edit.optimisticUpdate?.fields },
    },
  }
}

export function createOutboxStore({ storage, generateId }, scope, recordCache) {
  const keyPrefix = getOutboxPrefix(scope)
  const store = createStore(() => ({ entries: [] }))
  let lastOperation = Promise.resolve()

  const getStorageKey = (entry) => keyPrefix + entry.id
  const getEntries = () => store.getState().entries
  const findEntry = (entryId) => getEntries().find(({ id }) => id === entryId)
  const getRelatedEntries = ({ orderingKey }) =>
    getEntries().filter((entry) => entry.orderingKey === orderingKey)
  const setEntries = (entries) =>
    store.setState({ entries: entries.sort((a, b) => a.sequence - b.sequence) })

  /** Returns `operation` wrapped so that it never overlaps another outbox operation. */
  function serializeOperation(operation) {
    return (...args) => {
      const runOperation = () => operation(...args)
      lastOperation = lastOperation.then(runOperation, runOperation)
      return lastOperation
    }
  }

  function writeEntries(entries) {
    const pairs = entries.map((entry) => [getStorageKey(entry), entry])
    return writeWithEviction(() => storage.setValues(pairs), recordCache.clearCache)
  }

  async function saveEntry(entry) {
    await writeEntries([entry])
    setEntries([...getEntries().filter(({ id }) => id !== entry.id), entry])
  }

  async function deleteEntries(entries) {
    const entryIds = entries.map(({ id }) => id)
    await storage.removeKeys(entries.map(getStorageKey))
    setEntries(getEntries().filter(({ id }) => !entryIds.includes(id)))
  }

  /** Also loads the entries of other browser tabs. The state is unchanged when there are none. */
  async function loadEntries() {
    const storedEntries = (await readEntries(storage, keyPrefix)).map(([, entry]) => entry)
    if (storedEntries.length > 0 || getEntries().length > 0) setEntries(storedEntries)
  }

  /** Retries a rejected entry, amended with the patches of its record that were queued behind it. */
  async function retryEntry({ id }) {
    const entry = findEntry(id)
    if (!entry || !isRejected(entry)) return
    const patches = getRelatedEntries(entry).filter((other) => canAmend(entry, other))
    const amendedEntry = patches.reduce(amendEntry, entry)
    // It stays rejected until `patches` are deleted, so a restart in between sends nothing twice.
    await saveEntry(amendedEntry)
    await deleteEntries(patches)
    await saveEntry({ ...amendedEntry, errorMessage: undefined, idempotencyKey: generateId() })
  }

  /** Queues all of `edits`, or none of them when the write fails. */
  async function appendEntries(edits) {
    // Based on Date.now(), so that edits from two browser tabs keep their order.
    const firstSequence = Math.max((getEntries().at(-1)?.sequence ?? 0) + 1, Date.now())
    const newEntries = edits.map((edit, index) => ({
      ...edit,
      id: generateId(),
      idempotencyKey: generateId(),
      sequence: firstSequence + index,
    }))
    try {
      await writeEntries(newEntries)
    } catch (error) {
      await Promise.allSettled([storage.removeKeys(newEntries.map(getStorageKey))])
      throw error
    }
    setEntries([...getEntries(), ...newEntries])
  }

  /** Resolves once `edits` are persisted. A rejected entry for the same record is amended and retried. */
  async function addEdits(edits) {
    await appendEntries(edits)
    const orderingKeys = new Set(edits.map((edit) => edit.orderingKey))
    for (const entry of getEntries().filter(isRejected)) {
      if (orderingKeys.has(entry.orderingKey)) await retryEntry(entry)
    }
  }

  /** Returns the first entry whose `orderingKey` has no rejected entry. */
  function getNextEntry() {
    const rejectedEntries = getEntries().filter(isRejected)
    const blockedKeys = new Set(rejectedEntries.map((entry) => entry.orderingKey))
    return getEntries().find((entry) => !blockedKeys.has(entry.orderingKey))
  }

  async function markRejected(entry, errorMessage) {
    const wasDiscarded = !findEntry(entry.id)
    if (!wasDiscarded) await saveEntry({ ...entry, errorMessage })
  }

  /** Discarding the creation of a record also discards the later edits of that record. */
  const discardEntry = (entry) =>
    deleteEntries(entry.optimisticUpdate?.isNew ? getRelatedEntries(entry) : [entry])

  return {
    ...store,
    getNextEntry,
    loadEntries: serializeOperation(loadEntries),
    addEdits: serializeOperation(addEdits),
    markRejected: serializeOperation(markRejected),
    retryEntry: serializeOperation(retryEntry),
    discardEntry: serializeOperation(discardEntry),
    removeEntry: serializeOperation((entry) => deleteEntries([entry])),
  }
}
