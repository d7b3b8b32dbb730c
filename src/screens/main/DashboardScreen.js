// The Home tab: quick actions, overdue returns, alerts and the coming week.
import PackageCheck from 'lucide-react-native/icons/package-check'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Settings from 'lucide-react-native/icons/settings'
import { StyleSheet } from 'react-native'
import IconButton from '../../components/common/IconButton.js'
import Screen from '../../components/common/Screen.js'
import Stack from '../../components/common/Stack.js'
import AlertsSection from '../../components/home/AlertsSection.js'
import BusinessLinks from '../../components/home/BusinessLinks.js'
import EventTileSection from '../../components/home/EventTileSection.js'
import QuickActions from '../../components/home/QuickActions.js'
import ReturnsSheet from '../../components/home/ReturnsSheet.js'
import NotificationPermissionBanner from '../../components/reminders/NotificationPermissionBanner.js'
import SyncRefreshControl from '../../components/sync/SyncRefreshControl.js'
import { GUTTER } from '../../constants/sizes.js'
import { useDashboard } from '../../hooks/useDashboard.js'
import { useDashboardLimits } from '../../hooks/useDashboardLimits.js'
import { useLayout } from '../../hooks/useLayout.js'
import { useWorkspace } from '../../hooks/useReplica.js'
import { getHintTargetRef } from '../../store/hintTargetStore.js'
import { openSheet } from '../../store/sheetStore.js'

export default function DashboardScreen({ navigation }) {
  const workspace = useWorkspace()
  const dashboard = useDashboard()
  const limits = useDashboardLimits(dashboard)
  const { isTablet } = useLayout()
  const openEvents = () => navigation.navigate('Events')

  async function openCheckIn() {
    const eventId = await openSheet(ReturnsSheet)
    if (eventId) navigation.navigate('CheckIn', { eventId })
  }

  const headerActions = (
    <>
      <IconButton
        ref={getHintTargetRef('returns')}
        icon={PackageCheck}
        label="Returns"
        onPress={openCheckIn}
      />
      <IconButton
        icon={ScanLine}
        label="Scan a label"
        onPress={() => navigation.navigate('Scanner')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  )

  return (
    <Screen
      isTabRoot
      title="Home"
      subtitle={workspace.name}
      contentWidth="wide"
      headerActions={headerActions}
      refreshControl={<SyncRefreshControl />}
    >
      <Stack gap={isTablet ? 24 : GUTTER} style={isTablet && styles.columns}>
        <Stack gap={GUTTER} style={isTablet && styles.sideColumn}>
          <QuickActions />
          <NotificationPermissionBanner />
          <EventTileSection
            title="Overdue returns"
            badgeColor="danger"
            events={dashboard.overdueEvents}
            tileLimit={limits.overdueEvents}
            emptyMessage="Nothing is overdue."
          />
          <AlertsSection dashboard={dashboard} rowLimit={limits.alerts} />
          {isTablet && <BusinessLinks />}
        </Stack>
        <Stack gap={GUTTER} fill={isTablet}>
          <EventTileSection
            title="Today"
            events={dashboard.todayEvents}
            tileLimit={limits.todayEvents}
            emptyMessage="No events today."
            onPressAll={openEvents}
          />
          <EventTileSection
            title="Next 7 days"
            events={dashboard.upcomingEvents}
            tileLimit={limits.upcomingEvents}
            emptyMessage="Nothing is booked for the next 7 days. Start with New event."
            onPressAll={openEvents}
          />
          <EventTileSection
            title="Still out"
            events={dashboard.outEvents}
            tileLimit={limits.outEvents}
          />
          <EventTileSection
            title="Ready to bill"
            events={[...dashboard.unbilledEvents].reverse()}
            tileLimit={limits.unbilledEvents}
          />
          {!isTablet && <BusinessLinks />}
        </Stack>
      </Stack>
    </Screen>
  )
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' }, sideColumn: { width: 340 } })
