// Tracks a photo that failed to load. No image component retries by itself, and a tab stays mounted.
import { useEffect, useState } from 'react'
import { useReplica } from './useReplica.js'

/** `retryCount` increases when the device reconnects after a failure. Use it as the image's `key`. */
export function usePhotoFailure(uri) {
  const { connectionStore } = useReplica()
  const [failedUri, setFailedUri] = useState(null)
  const [retryCount, setRetryCount] = useState(0)

  useEffect(() => {
    if (!failedUri) return undefined
    return connectionStore.subscribe((state, previousState) => {
      const hasReconnected = state.isOnline && !previousState.isOnline
      if (!hasReconnected) return
      setFailedUri(null)
      setRetryCount((count) => count + 1)
    })
  }, [connectionStore, failedUri])

  return { hasFailed: uri === failedUri, retryCount, markFailed: () => setFailedUri(uri) }
}
