// The status line under every screen. It is absent while the device is online and up to date.
import { useNavigation, useNavigationState } from '@react-navigation/native'
import { reloadAppAsync } from 'expo'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useHasTimeZoneChanged } from '../../hooks/useHasTimeZoneChanged.js'
import { useConnection, useOutbox, useRecords } from '../../hooks/useReplica.js'
import { useAppUpdateStore } from '../../store/appUpdateStore.js'
import { isRejected } from '../../store/outboxStore.js'
import { formatCount, joinDetails } from '../../utils/text.js'
import StatusLine from './StatusLine.js'

export default function ConnectionStatusBar() {
  const navigation = useNavigation()
  const isListOpen = useNavigationState(({ routes }) => routes.at(-1).name === 'PendingEdits')
  const isOnline = useConnection((state) => state.isOnline)
  const isOutboxDelayed = useConnection((state) => state.isOutboxDelayed)
  const entryCount = useOutbox((state) => state.entries.length)
  const rejectedCount = useOutbox((state) => state.entries.filter(isRejected).length)
  const isPersisted = useRecords((state) => state.isPersisted)
  const isUpdateReady = useAppUpdateStore((state) => state.isUpdateReady)
  const hasTimeZoneChanged = useHasTimeZoneChanged()
  // An edit that is sent at the first attempt is not counted, so that saving does not flash the bar.
  const waitingCount = isOutboxDelayed || !isOnline ? entryCount - rejectedCount : 0

  if (waitingCount > 0 || rejectedCount > 0) {
    const connectionIcon = isOnline ? CloudUpload : CloudOff
    return (
      <StatusLine
        icon={rejectedCount > 0 ? CircleAlert : connectionIcon}
        color={rejectedCount > 0 ? 'danger' : 'muted'}
        text={joinDetails(
          !isOnline && 'Offline',
          waitingCount > 0 && `${formatCount(waitingCount, 'edit')} waiting`,
          rejectedCount > 0 && `${formatCount(rejectedCount, 'edit')} not accepted`,
        )}
        onPress={isListOpen ? undefined : () => navigation.navigate('PendingEdits')}
      />
    )
  }
  if (!isOnline) return <StatusLine icon={CloudOff} text="Offline" />
  if (!isPersisted) {
    return (
      <StatusLine
        icon={CircleAlert}
        color="caution"
        text="Free up space on this device to work offline"
      />
    )
  }
  if (hasTimeZoneChanged) {
    return (
      <StatusLine
        icon={RefreshCw}
        color="caution"
        text="Your time zone changed · Restart"
        onPress={() => reloadAppAsync()}
      />
    )
  }
  if (isUpdateReady) {
    return (
      <StatusLine
        icon={RefreshCw}
        text="A new version is ready · Reload"
        onPress={() => window.location.reload()}
      />
    )
  }
  return null
}
