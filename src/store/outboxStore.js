// The ordered queue of unsent edits. Each entry has its own storage key, so writes cannot collide.
//
// An edit is `{ request, orderingKey, label, optimisticUpdate? }`. Edits that share an `orderingKey`
// are never reordered. `optimisticUpdate` is `{ kind, id, fields, isNew? }`, shown until it is sent.
import { createStore } from 'zustand/vanilla'
import { Refusal } from '../../rules/refusal.js'

function mergeEdit(entry, edit) {
  const { request, optimisticUpdate } = entry
  return {
    ...entry,
    label: edit.label,
    errorMessage: undefined,
    request: { ...request, body: { ...request.body, ...edit.request.body } },
    optimisticUpdate: optimisticUpdate && {
      ...optimisticUpdate,
      fields: { ...optimisticUpdate.fields, ...edit.optimisticUpdate.fields },
    },
  }
}

export function createOutboxStore({ storage, generateId }, scope, recordCache) {
  const keyPrefix = `outbox/${scope}/`
  const store = createStore(() => ({ entries: [] }))
  let lastSequence = 0

  const getEntries = () => store.getState().entries
  const getOtherEntries = ({ id }) => getEntries().filter((entry) => entry.id !== id)
  const setEntries = (entries) =>
    store.setState({ entries: entries.sort((a, b) => a.sequence - b.sequence) })

  async function saveEntry(entry) {
    const writeEntry = () => storage.setValue(keyPrefix + entry.id, entry)
    // When storage is full, the cache is evicted: it can be fetched again and an edit cannot.
    await writeEntry()
      .catch(() => recordCache.clearCache().then(writeEntry))
      .catch(() => {
        throw new Refusal('storage_full', 'This device is out of space, so nothing was saved.')
      })
    setEntries([...getOtherEntries(entry), entry])
  }

  async function loadEntries() {
    const keys = await storage.listKeys(keyPrefix)
    const entries = await Promise.all(keys.map((key) => storage.getValue(key)))
    setEntries(entries.filter(Boolean))
    lastSequence = getEntries().at(-1)?.sequence ?? 0
  }

  /** Resolves once `edit` is persisted. A rejected entry with its `orderingKey` is amended and retried. */
  async function addEdit(edit) {
    // Based on Date.now(), so that edits from two browser tabs keep their order.
    lastSequence = Math.max(lastSequence + 1, Date.now())
    const sequence = lastSequence
    const relatedEntries = getEntries().filter((entry) => entry.orderingKey === edit.orderingKey)
    const rejectedEntry = relatedEntries.find((entry) => entry.errorMessage)
    if (rejectedEntry) {
      await saveEntry({ ...mergeEdit(rejectedEntry, edit), idempotencyKey: generateId() })
      if (rejectedEntry === relatedEntries.at(-1)) return
    }
    await saveEntry({ ...edit, id: generateId(), idempotencyKey: generateId(), sequence })
  }

  /** Returns the first entry whose `orderingKey` has no rejected entry. */
  function getNextEntry() {
    const rejectedEntries = getEntries().filter((entry) => entry.errorMessage)
    const blockedKeys = new Set(rejectedEntries.map((entry) => entry.orderingKey))
    return getEntries().find((entry) => !blockedKeys.has(entry.orderingKey))
  }

  const markRejected = (entry, errorMessage) => saveEntry({ ...entry, errorMessage })

  async function removeEntry(entry) {
    await storage.removeKeys([keyPrefix + entry.id])
    setEntries(getOtherEntries(entry))
  }

  return { ...store, loadEntries, addEdit, getNextEntry, markRejected, removeEntry }
}
