// The Home tab: quick actions, overdue returns, alerts and the coming week.
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import PackageCheck from 'lucide-react-native/icons/package-check'
import Plus from 'lucide-react-native/icons/plus'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Settings from 'lucide-react-native/icons/settings'
import Wrench from 'lucide-react-native/icons/wrench'
import ActionButton from '../../components/common/ActionButton.js'
import IconButton from '../../components/common/IconButton.js'
import ListRow from '../../components/common/ListRow.js'
import RowGroup from '../../components/common/RowGroup.js'
import Screen from '../../components/common/Screen.js'
import Section from '../../components/common/Section.js'
import Stack from '../../components/common/Stack.js'
import AlertsSection from '../../components/home/AlertsSection.js'
import EventTileSection from '../../components/home/EventTileSection.js'
import ReturnsSheet from '../../components/home/ReturnsSheet.js'
import SyncRefreshControl from '../../components/sync/SyncRefreshControl.js'
import { useDashboard } from '../../hooks/useDashboard.js'
import { useLayout } from '../../hooks/useLayout.js'
import { useWorkspace } from '../../hooks/useReplica.js'
import { getHintTargetRef } from '../../store/hintTargetStore.js'
import { openSheet } from '../../store/sheetStore.js'

export default function HomeScreen({ navigation }) {
  const workspace = useWorkspace()
  const dashboard = useDashboard()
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
      <Stack row>
        <ActionButton
          fill={!isTablet}
          variant="outlined"
          icon={Plus}
          title="New item"
          onPress={() => navigation.navigate('ItemEditor')}
        />
        <ActionButton
          fill={!isTablet}
          icon={CalendarPlus}
          title="New event"
          onPress={() => navigation.navigate('EventEditor')}
        />
      </Stack>
      <EventTileSection
        title="Overdue returns"
        badgeColor="danger"
        events={dashboard.overdueEvents}
        emptyMessage="Nothing is overdue."
      />
      <AlertsSection dashboard={dashboard} />
      <EventTileSection
        title="Today"
        events={dashboard.todayEvents}
        emptyMessage="No events today."
        onPressAll={openEvents}
      />
      <EventTileSection
        title="Next 7 days"
        events={dashboard.upcomingEvents}
        emptyMessage="Nothing is booked for the next 7 days. Start with New event."
        onPressAll={openEvents}
      />
      <EventTileSection title="Still out" events={dashboard.outEvents} />
      <EventTileSection title="Ready to bill" events={[...dashboard.unbilledEvents].reverse()} />
      <Section title="Your business">
        <RowGroup>
          <ListRow
            icon={ReceiptText}
            title="Receipts"
            onPress={() => navigation.navigate('Receipts')}
          />
          <ListRow
            icon={ChartColumn}
            title="Insights"
            onPress={() => navigation.navigate('Insights')}
          />
          <ListRow
            icon={Wrench}
            title="Missing and in repair"
            onPress={() => navigation.navigate('Repairs')}
          />
        </RowGroup>
      </Section>
    </Screen>
  )
}
