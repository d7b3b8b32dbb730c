// One user's unsubmitted check-ins in one workspace, persisted on the device by event id.
//
// A tally is `{ counts, idempotencyKey, attempts, verifiedRevision? }`. `attempts` holds the `lines`
// of every request sent with that key. The server commits at most one of them, so a lost response is
// never counted twice. `verifiedRevision` is the last event revision known to include none of them.
import { createStore } from 'zustand/vanilla'
import { Refusal } from '../../rules/refusal.js'
import { buildCheckInLines, subtractSavedLines } from '../../rules/warehouse/tally.js'
import { warehouseRequests } from '../services/requests/warehouseRequests.js'
import { getTallyPrefix } from '../services/storageKeys.js'
import { readEntries } from '../services/storageOperations.js'

const SAVED_ELSEWHERE_MESSAGE =
  'This count was already saved from another window. Check the totals and add what is left.'

const hasCounts = (tally) => Object.keys(tally.counts).length > 0

/** True when the saved counts of `event` may already include one of the tally's attempts. */
export const needsReconciliation = (tally, event) =>
  tally?.attempts.length > 0 && tally.verifiedRevision !== event.revision

export function createTallyStore({ storage, generateId, showToast }, replica) {
  const keyPrefix = getTallyPrefix(replica.scope)
  const store = createStore(() => ({
    tallies: new Map(),
    isLoaded: false,
    isPersisted: true,
    // `{ eventId }` of the latest tally that the server has saved in full.
    lastSavedTally: null,
  }))

  const getEvent = (eventId) => replica.recordsStore.getState().events.get(eventId)
  const createTally = (counts) => ({ counts, idempotencyKey: generateId(), attempts: [] })
  const getTally = (eventId) => store.getState().tallies.get(eventId) ?? createTally({})

  // A failed write sets `isPersisted` and does not throw, so the tally can still be submitted.
  async function saveTally(eventId, tally) {
    const isNeeded = hasCounts(tally) || tally.attempts.length > 0
    const tallies = new Map(store.getState().tallies).set(eventId, tally)
    if (!isNeeded) tallies.delete(eventId)
    store.setState({ tallies })
    const key = keyPrefix + eventId
    const write = isNeeded ? storage.setValue(key, tally) : storage.removeKeys([key])
    const [{ status }] = await Promise.allSettled([write])
    store.setState({ isPersisted: status === 'fulfilled' })
  }

  /** `getNextCounts` receives the current counts, keyed by reservation id. */
  function updateCounts(eventId, getNextCounts) {
    const tally = getTally(eventId)
    return saveTally(eventId, { ...tally, counts: getNextCounts(tally.counts) })
  }

  /** Subtracts `savedLines` and replaces the used `idempotencyKey`, unless that was already done. */
  async function completeAttempt(eventId, idempotencyKey, savedLines) {
    const tally = getTally(eventId)
    if (tally.idempotencyKey !== idempotencyKey) return
    const remainingTally = createTally(subtractSavedLines(tally.counts, savedLines))
    await saveTally(eventId, remainingTally)
    if (!hasCounts(remainingTally)) store.setState({ lastSavedTally: { eventId } })
  }

  /** Returns false when the server committed a different request under `idempotencyKey`. */
  async function sendAttempt(eventId, idempotencyKey, lines) {
    try {
      await replica.sendRequest({ ...warehouseRequests.checkIn(eventId, lines), idempotencyKey })
    } catch (error) {
      if (error.code === 'key_reused') return false
      throw error
    }
    await completeAttempt(eventId, idempotencyKey, lines)
    return true
  }

  /** Requires a used `idempotencyKey`: only the committed attempt replays, and none writes again. */
  async function replayAttempts(eventId, { idempotencyKey, attempts }) {
    for (const lines of attempts) {
      if (await sendAttempt(eventId, idempotencyKey, lines)) return
    }
    // Another window committed an unknown part of these counts, so none can be submitted again.
    if (getTally(eventId).idempotencyKey === idempotencyKey) {
      await saveTally(eventId, createTally({}))
    }
    replica.syncChanges()
    showToast(SAVED_ELSEWHERE_MESSAGE)
    throw new Refusal('saved_elsewhere', SAVED_ELSEWHERE_MESSAGE)
  }

  async function submitTally(eventId) {
    const tally = getTally(eventId)
    const { reservations, revision } = getEvent(eventId)
    const lines = buildCheckInLines(reservations, tally.counts)
    if (lines.length === 0) return
    const linesJson = JSON.stringify(lines)
    const otherAttempts = tally.attempts.filter((other) => JSON.stringify(other) !== linesJson)
    await saveTally(eventId, {
      ...tally,
      attempts: [...otherAttempts, lines],
      verifiedRevision: tally.verifiedRevision ?? revision,
    })
    if (await sendAttempt(eventId, tally.idempotencyKey, lines)) return
    await replayAttempts(eventId, tally)
    await submitTally(eventId)
  }

  async function reconcileTally(eventId, tally) {
    const event = getEvent(eventId)
    if (!event || !needsReconciliation(tally, event)) return
    const statusRequest = warehouseRequests.getCheckInStatus(eventId, tally.idempotencyKey)
    const { isSaved } = await replica.sendRequest(statusRequest)
    const currentTally = getTally(eventId)
    if (currentTally.idempotencyKey !== tally.idempotencyKey) return
    if (isSaved) {
      await replayAttempts(eventId, currentTally)
      showToast(`Your check-in for ${event.name} was saved.`)
    } else {
      await saveTally(eventId, { ...currentTally, verifiedRevision: event.revision })
    }
  }

  /** Clears counts whose response was lost. It submits nothing, and the next sync retries a failure. */
  const reconcileTallies = () =>
    Promise.allSettled(
      [...store.getState().tallies].map(([eventId, tally]) => reconcileTally(eventId, tally)),
    )

  async function loadTallies() {
    const entries = await readEntries(storage, keyPrefix)
    const tallies = new Map(entries.map(([key, tally]) => [key.slice(keyPrefix.length), tally]))
    store.setState({ tallies, isLoaded: true })
  }

  return { ...store, loadTallies, updateCounts, submitTally, reconcileTallies }
}
