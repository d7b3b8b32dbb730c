// A read-only copy of a zustand store that stops following `sourceStore` while `isPaused` is set.
import { useLayoutEffect, useMemo } from 'react'
import { createStore } from 'zustand/vanilla'

export function usePausableStore(sourceStore, isPaused) {
  const store = useMemo(() => createStore(() => sourceStore.getState()), [sourceStore])

  // A layout effect, so that stale state is replaced before the resumed screen is painted.
  useLayoutEffect(() => {
    if (isPaused) return undefined
    const copyState = () => store.setState(sourceStore.getState(), true)
    copyState()
    return sourceStore.subscribe(copyState)
  }, [sourceStore, store, isPaused])

  return store
}
