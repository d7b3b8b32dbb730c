// The mounted views that walkthrough hints can point at, keyed by target name.
import { create } from 'zustand'

export const useHintTargetStore = create(() => ({}))

const refCallbacks = new Map()

/** Returns a stable ref callback: `<IconButton ref={getHintTargetRef('newItem')} />`. */
export function getHintTargetRef(targetName) {
  if (!refCallbacks.has(targetName)) {
    refCallbacks.set(targetName, (view) => useHintTargetStore.setState({ [targetName]: view }))
  }
  return refCallbacks.get(targetName)
}
