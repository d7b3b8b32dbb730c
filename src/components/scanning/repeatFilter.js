// Suppresses repeats of a code that stays in the camera's view.

export const REPEAT_TIMEOUT_MS = 2500

/** Returns `isNewScan(code, now)`, which is true when `code` was out of view for REPEAT_TIMEOUT_MS. */
export function createRepeatFilter() {
  const lastSeenTimes = new Map()
  return function isNewScan(code, now) {
    const lastSeenTime = lastSeenTimes.get(code) ?? -Infinity
    lastSeenTimes.set(code, now)
    return now - lastSeenTime >= REPEAT_TIMEOUT_MS
  }
}
