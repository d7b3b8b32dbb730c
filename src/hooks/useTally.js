// Access to the tally store of the current replica.
import { useStore } from 'zustand'
import { createTallyStore } from '../store/tallyStore.js'
import { useDevice } from './useDevice.js'
import { useReplica } from './useReplica.js'

const NO_COUNTS = {}
const storesByReplica = new WeakMap()

function openTallyStore(services, replica) {
  const tallyStore = createTallyStore(services, replica)
  tallyStore
    .loadTallies()
    .then(tallyStore.reconcileTallies)
    .catch(services.crashReporter.reportError)
  replica.connectionStore.subscribe((state, previousState) => {
    if (state.syncedAt !== previousState.syncedAt) tallyStore.reconcileTallies()
  })
  storesByReplica.set(replica, tallyStore)
  return tallyStore
}

export function useTallyStore() {
  const { services } = useDevice()
  const replica = useReplica()
  return storesByReplica.get(replica) ?? openTallyStore(services, replica)
}

export const useTallyState = (selector) => useStore(useTallyStore(), selector)

/** Returns the unsubmitted counts of `eventId`, keyed by reservation id. */
export const useTallyCounts = (eventId) =>
  useTallyState((state) => state.tallies.get(eventId)?.counts ?? NO_COUNTS)
