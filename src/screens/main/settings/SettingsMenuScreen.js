// The Settings screen: groups of rows in one column, or in two on a wide window.
import { StyleSheet } from 'react-native'
import DeferredContent from '../../../components/common/DeferredContent.js'
import Screen from '../../../components/common/Screen.js'
import Stack from '../../../components/common/Stack.js'
import ReminderSettings from '../../../components/reminders/ReminderSettings.js'
import AccountSettings from '../../../components/settings/AccountSettings.js'
import BookingSettings from '../../../components/settings/BookingSettings.js'
import BusinessSettings from '../../../components/settings/BusinessSettings.js'
import DeviceSettings from '../../../components/settings/DeviceSettings.js'
import ScreenLinks from '../../../components/settings/ScreenLinks.js'
import WorkspaceSummary from '../../../components/settings/WorkspaceSummary.js'
import { useLayout } from '../../../hooks/useLayout.js'

const GROUP_GAP = 22

export default function SettingsMenuScreen() {
  const { isTablet, isSplitView } = useLayout()
  return (
    <Screen title="Settings" contentWidth={isSplitView ? 'wide' : 'form'}>
      <Stack gap={GROUP_GAP} style={isSplitView && styles.columns}>
        <Stack fill={isSplitView} gap={GROUP_GAP}>
          <WorkspaceSummary />
          <BusinessSettings />
          <BookingSettings />
          <ReminderSettings />
          <DeviceSettings />
        </Stack>
        <Stack fill={isSplitView} gap={GROUP_GAP}>
          <DeferredContent isEnabled={!isTablet}>
            <ScreenLinks />
            <AccountSettings />
          </DeferredContent>
        </Stack>
      </Stack>
    </Screen>
  )
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } })
