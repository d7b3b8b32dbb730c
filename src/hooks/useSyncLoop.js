// Syncs every POLL_INTERVAL_MS in the foreground, on resume and on reconnect, with exponential backoff.
import { useEffect } from 'react'
import { AppState, Platform } from 'react-native'
import { subscribeToNetwork, subscribeToResume } from '../services/deviceEvents.js'
import { updateClock } from '../store/clockStore.js'
import { useReplica } from './useReplica.js'

const POLL_INTERVAL_MS = 10_000
const INITIAL_BACKOFF_MS = 2000
const MAX_BACKOFF_MS = 30_000

function getPollDelay(failureCount) {
  if (failureCount === 0) return POLL_INTERVAL_MS
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS)
}

export function useSyncLoop() {
  const replica = useReplica()

  // A browser may evict a site's storage unless it is persistent. The request can show a prompt,
  // so it is made only when unsent edits depend on it.
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined
    return replica.connectionStore.subscribe((state, previousState) => {
      if (state.isOutboxDelayed && !previousState.isOutboxDelayed) navigator.storage?.persist()
    })
  }, [replica])

  useEffect(() => {
    let timerId
    let failureCount = 0
    let isStopped = false

    function scheduleSync(delayMs) {
      clearTimeout(timerId)
      if (!isStopped) timerId = setTimeout(runSync, delayMs)
    }

    async function runSync() {
      if (AppState.currentState === 'background') return
      updateClock()
      // Polling continues while this sync waits for a long upload.
      scheduleSync(POLL_INTERVAL_MS)
      const isSuccess = await replica.syncChanges()
      failureCount = isSuccess ? 0 : failureCount + 1
      scheduleSync(getPollDelay(failureCount))
    }

    async function handleResume() {
      // A browser tab that has since been closed may have added entries.
      if (Platform.OS === 'web') await Promise.allSettled([replica.loadOutbox()])
      await runSync()
    }

    runSync()
    const unsubscribeFromResume = subscribeToResume(handleResume)
    const unsubscribeFromNetwork = subscribeToNetwork(runSync)
    return () => {
      isStopped = true
      clearTimeout(timerId)
      unsubscribeFromResume()
      unsubscribeFromNetwork()
    }
  }, [replica])
}
