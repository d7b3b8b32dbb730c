// Selectors over the replica's stores. A selector must return a stable value; derive lists in useMemo.
import { createContext, use } from 'react'
import { useStore } from 'zustand'

export const ReplicaContext = createContext(null)

/** ScreenLayout provides a copy of `recordsStore` that is paused while the screen is covered. */
export const RecordsStoreContext = createContext(null)

export const useReplica = () => use(ReplicaContext)

export function useRecords(selector) {
  const { recordsStore } = useReplica()
  return useStore(use(RecordsStoreContext) ?? recordsStore, selector)
}

/** Returns every record of `kind` as a Map by id. */
export const useTable = (kind) => useRecords((state) => state[kind])

export const useRecord = (kind, id) => useRecords((state) => state[kind].get(id))

/** Returns the current version of `record`, or `record` itself after its deletion. */
export const useLatestRecord = (kind, record) => useRecord(kind, record?.id) ?? record

export const useWorkspace = () => useRecord('workspaces', useReplica().workspaceId)

export const useIsOwner = () => useWorkspace().ownerId === useReplica().userId

export const useOutbox = (selector) => useStore(useReplica().outboxStore, selector)

export const useConnection = (selector) => useStore(useReplica().connectionStore, selector)
