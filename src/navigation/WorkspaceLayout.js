// Wraps every workspace screen with the tablet rail, the connection status and the bottom inset.
// Screens receive only the insets that this layout has not consumed.
import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import ReminderManager from '../components/reminders/ReminderManager.js'
import ConnectionStatusBar from '../components/sync/ConnectionStatusBar.js'
import Walkthrough from '../components/walkthrough/Walkthrough.js'
import { useLayout } from '../hooks/useLayout.js'
import { usePalette } from '../hooks/usePalette.js'
import TabBar from './TabBar.js'

export default function WorkspaceLayout({ state, navigation, children }) {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const { isTablet } = useLayout()
  const remainingInsets = useMemo(
    () => ({ ...insets, bottom: 0, left: isTablet ? 0 : insets.left }),
    [insets, isTablet],
  )
  const activeTab = getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Home'
  const openTab = (screen) => navigation.navigate('Tabs', { screen }, { pop: true })

  return (
    <View style={[styles.layout, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}>
      <ReminderManager navigation={navigation} />
      {isTablet && <TabBar isRail activeTab={activeTab} onSelectTab={openTab} />}
      <View role="main" style={styles.content}>
        <View style={styles.content}>
          <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
        </View>
        <ConnectionStatusBar />
      </View>
      <Walkthrough activeTab={activeTab} areTabsCovered={state.index > 0} onOpenTab={openTab} />
    </View>
  )
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, minWidth: 0 },
})
