// Indexes the catalog in the background once Home has rendered and the search code has loaded.
import { useEffect } from 'react'
import { useIsInitialRender } from '../hooks/useIsInitialRender.js'
import { useReplica } from '../hooks/useReplica.js'
import { useLazyScreenStore } from './lazyScreenStore.js'

export default function SearchPreloader() {
  const replica = useReplica()
  const isInitialRender = useIsInitialRender()
  const lazyExports = useLazyScreenStore((state) => state.lazyExports)

  useEffect(
    () => (isInitialRender ? undefined : lazyExports?.preloadItemSearch(replica)),
    [isInitialRender, lazyExports, replica],
  )

  return null
}
