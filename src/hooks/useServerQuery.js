// Fetches data that is not replicated, such as a report or an event's history.
import { useEffect, useState } from 'react'
import { useDevice } from './useDevice.js'

/** Returns `{ data, error, onRetry }`. Refetches when `version` changes. A null `path` disables it. */
export function useServerQuery(path, { version, kind } = {}) {
  const device = useDevice()
  const [retryCount, setRetryCount] = useState(0)
  const [result, setResult] = useState({})

  useEffect(() => {
    if (!path) return undefined
    let isCancelled = false
    function storeResult(outcome) {
      if (!isCancelled) setResult({ path, retryCount, ...outcome })
    }
    device.sendRequest({ method: 'get', path, kind }).then(
      (data) => storeResult({ data }),
      (error) => storeResult({ error }),
    )
    return () => {
      isCancelled = true
    }
  }, [device, path, kind, version, retryCount])

  const isCurrent = result.path === path && result.retryCount === retryCount
  const { data, error } = isCurrent ? result : {}
  return { data, error, onRetry: () => setRetryCount(retryCount + 1) }
}
