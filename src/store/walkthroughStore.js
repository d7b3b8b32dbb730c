// The walkthrough's progress, persisted on the device. `stepIndex` is null while it is not running.
import { create } from 'zustand'

export const WALKTHROUGH_STORAGE_KEY = 'walkthrough'

export const useWalkthroughStore = create(() => ({ stepIndex: null }))

export async function saveWalkthroughStep(storage, stepIndex) {
  useWalkthroughStore.setState({ stepIndex })
  await storage.setValue(WALKTHROUGH_STORAGE_KEY, { stepIndex })
}

export const restartWalkthrough = (storage) => saveWalkthroughStep(storage, 0)

/** Starts at step 0 for a new member, or for an empty workspace on a device with no saved progress. */
export async function loadWalkthrough(storage, { isNewMember, isWorkspaceEmpty }) {
  const progress = await storage.getValue(WALKTHROUGH_STORAGE_KEY)
  if (isNewMember || (!progress && isWorkspaceEmpty)) await restartWalkthrough(storage)
  else useWalkthroughStore.setState({ stepIndex: progress?.stepIndex ?? null })
}
