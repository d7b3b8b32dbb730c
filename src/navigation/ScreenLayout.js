// Wraps each screen. While it is covered, its records and clock are paused, so it does not re-render.
import { useIsFocused } from '@react-navigation/native'
import { Platform, StyleSheet, View } from 'react-native'
import { ClockStoreContext } from '../hooks/useNow.js'
import { usePausableStore } from '../hooks/usePausableStore.js'
import { RecordsStoreContext, useReplica } from '../hooks/useReplica.js'
import { useClockStore } from '../store/clockStore.js'

export default function ScreenLayout({ children }) {
  const isCovered = !useIsFocused()
  const recordsStore = usePausableStore(useReplica().recordsStore, isCovered)
  const clockStore = usePausableStore(useClockStore, isCovered)
  const content = (
    <RecordsStoreContext value={recordsStore}>
      <ClockStoreContext value={clockStore}>{children}</ClockStoreContext>
    </RecordsStoreContext>
  )
  if (Platform.OS !== 'web') return content
  return <View style={[styles.container, isCovered && styles.hidden]}>{content}</View>
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Under the navigators' default on web, `display: none`, FlashList measures every row at height 0,
  // renders all of them and loses its scroll offset. `visibility` would restyle every descendant.
  hidden: { contentVisibility: 'hidden' },
})
