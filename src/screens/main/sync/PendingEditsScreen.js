// Lists the outbox: rejected entries first, then waiting entries in sending order.
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { StyleSheet, View } from 'react-native'
import Banner from '../../../components/common/Banner.js'
import EmptyView from '../../../components/common/EmptyView.js'
import Screen from '../../../components/common/Screen.js'
import VirtualList from '../../../components/common/VirtualList.js'
import PendingEditCard from '../../../components/sync/PendingEditCard.js'
import SyncRefreshControl from '../../../components/sync/SyncRefreshControl.js'
import { GAP, GUTTER } from '../../../constants/sizes.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useConnection, useOutbox, useReplica } from '../../../hooks/useReplica.js'
import { isRejected } from '../../../store/outboxStore.js'

const renderEntry = ({ item: entry }) => (
  <View style={styles.row}>
    <PendingEditCard entry={entry} />
  </View>
)

export default function PendingEditsScreen() {
  const { syncChanges } = useReplica()
  const entries = useOutbox((state) => state.entries)
  const isOnline = useConnection((state) => state.isOnline)
  const isOutboxDelayed = useConnection((state) => state.isOutboxDelayed)
  const syncAction = useAsyncAction()
  const waitingEntries = entries.filter((entry) => !isRejected(entry))
  const isBlocked = waitingEntries.length > 0 && (isOutboxDelayed || !isOnline)

  const banner = (
    <View style={styles.row}>
      <Banner
        icon={CloudOff}
        title={isOnline ? 'Sending is delayed' : 'You’re offline'}
        message="Your edits are safe on this device and will go out by themselves, in order."
        buttonProps={{
          title: 'Send now',
          isPending: syncAction.isPending,
          onPress: () => syncAction.runAction(syncChanges),
        }}
      />
    </View>
  )

  return (
    <Screen title="Unsent edits" contentWidth="form" scrollable={false}>
      <VirtualList
        data={[...entries.filter(isRejected), ...waitingEntries]}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        contentContainerStyle={styles.list}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={isBlocked ? banner : null}
        ListEmptyComponent={
          <EmptyView
            icon={CloudCheck}
            title="Everything is sent"
            message="Edits that you make without signal wait here until you’re connected again."
          />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
  row: { paddingBottom: GAP },
})
