// Suppresses repeats of a code that stays in the camera's view.

export const REPEAT_TIMEOUT_MS = 2500

export function createRepeatFilter() {
  const lastSeenTimes = new Map()

  const markSeen = (code, now) => lastSeenTimes.set(code, now)

  /** Returns true when `code` was out of view for REPEAT_TIMEOUT_MS, and marks it as seen. */
  function acceptCode(code, now) {
    const lastSeenTime = lastSeenTimes.get(code) ?? -Infinity
    markSeen(code, now)
    return now - lastSeenTime >= REPEAT_TIMEOUT_MS
  }

  return { markSeen, acceptCode }
}
