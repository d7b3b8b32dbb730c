// Renders the workspace navigator when the session has a replica, and the auth navigator otherwise.
import { useEffect } from 'react'
import { useDevice, useSession } from '../hooks/useDevice.js'
import { ReplicaContext } from '../hooks/useReplica.js'
import { closeAllSheets } from '../store/sheetStore.js'
import AccountNavigator from './AccountNavigator.js'
import { loadLazyScreens } from './lazyScreenStore.js'
import WorkspaceNavigator from './WorkspaceNavigator.js'

export default function SessionNavigator() {
  const { sessionStore } = useDevice()
  const replica = useSession((session) => session.replica)

  useEffect(() => {
    loadLazyScreens()
  }, [replica])

  // Open sheets read ReplicaContext, so they must close before the render that replaces it.
  useEffect(
    () =>
      sessionStore.subscribe((session, previousSession) => {
        if (session.replica !== previousSession.replica) closeAllSheets()
      }),
    [sessionStore],
  )

  if (!replica) return <AccountNavigator />
  return (
    <ReplicaContext key={replica.scope} value={replica}>
      <WorkspaceNavigator />
    </ReplicaContext>
  )
}
