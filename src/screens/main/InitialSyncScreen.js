// Shows the progress of the first sync on this device, and the error that interrupts it.
import { useEffect, useEffectEvent } from 'react'
import ActionButton from '../../components/common/ActionButton.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import ErrorBanner from '../../components/common/ErrorBanner.js'
import ProgressBar from '../../components/common/ProgressBar.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useDevice } from '../../hooks/useDevice.js'
import { useConnection, useReplica } from '../../hooks/useReplica.js'

export default function InitialSyncScreen() {
  const { signOut } = useDevice()
  const { pullChanges } = useReplica()
  const syncProgress = useConnection((state) => state.syncProgress)
  const pullAction = useAsyncAction()

  // The sync loop discards errors, so this screen awaits the pull too, and again once it has resumed.
  const trackPull = useEffectEvent(() => pullAction.runAction(() => pullChanges()))
  useEffect(() => {
    trackPull()
  }, [syncProgress])

  return (
    <BrandedLayout
      title="Fetching your workspace"
      message="After this it opens at once, even without signal."
    >
      <ProgressBar progress={syncProgress} label="Fetching your workspace" />
      <ErrorBanner source={pullAction} />
      {pullAction.error && <ActionButton variant="link" title="Sign out" onPress={signOut} />}
    </BrandedLayout>
  )
}
