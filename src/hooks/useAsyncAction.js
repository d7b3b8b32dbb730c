// Runs one async user action at a time and exposes its pending and error state.
import { useRef, useState } from 'react'
import { Refusal } from '../../rules/refusal.js'
import { isRetryableError } from '../services/backendClient.js'
import { useDevice } from './useDevice.js'
import { useReplica } from './useReplica.js'

const KEY_REUSED_MESSAGE = 'Your earlier try was saved after all. Check it before you save again.'

/**
 * Returns `{ isPending, error, onRetry, runAction, runNewAction }`, a `source` for ErrorBanner.
 * `runAction(callback)` calls `callback(sendRequest)` and captures anything it throws.
 */
export function useAsyncAction() {
  const device = useDevice()
  const replica = useReplica()
  const [state, setState] = useState({ isPending: false, error: null, onRetry: null })
  const isRunningRef = useRef(false)
  // An idempotency key is reused until the server gives a final response, so a retry applies once.
  const retryKeysRef = useRef(new Map())
  // What the user could see when the action began, which distinguishes a repeat from a retry.
  const snapshotRef = useRef(replica?.takeSnapshot())

  async function sendRequest(request) {
    const endpoint = `${request.method} ${request.path}`
    const idempotencyKey =
      request.idempotencyKey ?? retryKeysRef.current.get(endpoint) ?? device.services.generateId()
    retryKeysRef.current.delete(endpoint)
    try {
      return await device.sendRequest({ ...request, idempotencyKey, snapshot: snapshotRef.current })
    } catch (error) {
      if (isRetryableError(error)) retryKeysRef.current.set(endpoint, idempotencyKey)
      if (error.code === 'key_reused') error.message = KEY_REUSED_MESSAGE
      throw error
    }
  }

  function toDisplayError(error) {
    if (error instanceof Refusal) return error
    device.services.crashReporter.reportError(error)
    return new Refusal('unexpected', 'That didn’t work. Try again.')
  }

  async function runAction(callback) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setState({ isPending: true, error: null, onRetry: null })
    try {
      await callback(sendRequest)
      setState({ isPending: false, error: null, onRetry: null })
    } catch (error) {
      setState({
        isPending: false,
        error: toDisplayError(error),
        onRetry: () => runAction(callback),
      })
    } finally {
      isRunningRef.current = false
    }
  }

  /** Like `runAction`, for a screen that stays mounted across unrelated actions. */
  function runNewAction(callback) {
    retryKeysRef.current.clear()
    snapshotRef.current = replica.takeSnapshot()
    return runAction(callback)
  }

  return { ...state, runAction, runNewAction }
}
