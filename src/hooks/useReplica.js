// Selectors over the replica's stores. A selector must return a stable value; derive lists in useMemo.
import { createContext, use } from 'react'
import { useStore } from 'zustand'

export const ReplicaContext = createContext(null)

export const useReplica = () => use(ReplicaContext)

export const useRecords = (selector) => useStore(useReplica().recordsStore, selector)

/** Returns every record of `kind` as a Map by id. */
export const useTable = (kind) => useRecords((state) => state[kind])

export const useRecord = (kind, id) => useRecords((state) => state[kind].get(id))

export const useWorkspace = () => useRecord('workspaces', useReplica().workspaceId)

export const useIsOwner = () => useWorkspace().ownerId === useReplica().userId

export const useOutbox = (selector) => useStore(useReplica().outboxStore, selector)

export const useConnection = (selector) => useStore(useReplica().connectionStore, selector)
