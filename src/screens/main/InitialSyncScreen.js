// Shows the progress of the first sync on this device.
import ActionButton from '../../components/common/ActionButton.js'
import Banner from '../../components/common/Banner.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import ProgressBar from '../../components/common/ProgressBar.js'
import { useDevice } from '../../hooks/useDevice.js'
import { useConnection, useReplica } from '../../hooks/useReplica.js'

export default function InitialSyncScreen() {
  const { signOut } = useDevice()
  const { syncChanges } = useReplica()
  const syncProgress = useConnection((state) => state.syncProgress)
  const isOnline = useConnection((state) => state.isOnline)
  return (
    <BrandedLayout
      title="Fetching your workspace"
      message="After this it opens at once, even without signal."
    >
      <ProgressBar progress={syncProgress} label="Fetching your workspace" />
      {!isOnline && (
        <>
          <Banner
            color="danger"
            message="Festoon can’t reach the server. It will go on when it can."
            buttonProps={{ title: 'Retry', onPress: syncChanges }}
          />
          <ActionButton variant="link" title="Sign out" onPress={signOut} />
        </>
      )}
    </BrandedLayout>
  )
}
