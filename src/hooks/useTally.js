// Access to the tally store of the current replica.
import { useStore } from 'zustand'
import { getTallyStore } from '../store/tallyStoreRegistry.js'
import { useDevice } from './useDevice.js'
import { useReplica } from './useReplica.js'

const NO_COUNTS = {}

export const useTallyStore = () => getTallyStore(useDevice(), useReplica())

export const useTallyState = (selector) => useStore(useTallyStore(), selector)

/** Returns the unsubmitted counts of `eventId`, keyed by reservation id. */
export const useTallyCounts = (eventId) =>
  useTallyState((state) => state.tallies.get(eventId)?.counts ?? NO_COUNTS)
