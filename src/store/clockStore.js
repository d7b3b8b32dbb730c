// The current time for screens. It changes at most once a minute, which limits re-renders.
import { create } from 'zustand'
import { MINUTE } from '../../rules/time.js'

const getMinuteIndex = (time) => Math.floor(time / MINUTE)

export const useClockStore = create(() => ({ now: Date.now() }))

export function updateClock() {
  const now = Date.now()
  const hasMinuteChanged = getMinuteIndex(now) !== getMinuteIndex(useClockStore.getState().now)
  if (hasMinuteChanged) useClockStore.setState({ now })
}
