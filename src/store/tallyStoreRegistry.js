// Opens one tally store per replica, and reconciles it after each sync.
import { Platform } from 'react-native'
import { createTallyStore } from './tallyStore.js'

const storesByReplica = new WeakMap()

// Browser windows share the stored tallies. A stale copy would overwrite or resubmit another window's.
function reloadOnWindowFocus({ services, sessionStore }, replica, tallyStore) {
  function handleFocus() {
    // After a failed write, the only copy of the latest counts is in memory.
    if (!tallyStore.getState().isPersisted) return
    tallyStore.loadTallies().catch(services.crashReporter.reportError)
    replica.syncChanges()
  }

  window.addEventListener('focus', handleFocus)
  const unsubscribe = sessionStore.subscribe((session) => {
    if (session.replica === replica) return
    window.removeEventListener('focus', handleFocus)
    unsubscribe()
  })
}

function openTallyStore(device, replica) {
  const { services } = device
  const tallyStore = createTallyStore(services, replica)
  tallyStore
    .loadTallies()
    .then(tallyStore.reconcileTallies)
    .catch(services.crashReporter.reportError)
  replica.connectionStore.subscribe((state, previousState) => {
    if (state.syncedAt !== previousState.syncedAt) tallyStore.reconcileTallies()
  })
  if (Platform.OS === 'web') reloadOnWindowFocus(device, replica, tallyStore)
  storesByReplica.set(replica, tallyStore)
  return tallyStore
}

export const getTallyStore = (device, replica) =>
  storesByReplica.get(replica) ?? openTallyStore(device, replica)
