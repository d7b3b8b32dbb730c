// Pull-to-refresh that runs a sync. Pass it as the `refreshControl` of a Screen or a FlashList.
import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import { useReplica } from '../../hooks/useReplica.js'

// On Android, ScrollView passes its content and style to this component, so `props` are forwarded.
export default function SyncRefreshControl(props) {
  const palette = usePalette()
  const { syncChanges } = useReplica()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function handleRefresh() {
    setIsRefreshing(true)
    await syncChanges()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.raised}
      {...props}
    />
  )
}
