// Home's banner for a notification permission that is denied or not yet requested.
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useHasLiveEvents } from '../../hooks/useReminders.js'
import Banner from '../common/Banner.js'
import { usePermissionGuidance } from './usePermissionGuidance.js'

export default function NotificationPermissionBanner() {
  const { permission, message, action } = usePermissionGuidance()
  const hasLiveEvents = useHasLiveEvents()

  if (permission === 'denied') {
    return (
      <Banner
        color="caution"
        icon={BellOff}
        title="Notifications are off"
        message={message}
        buttonProps={action}
      />
    )
  }
  if (permission === 'prompt' && hasLiveEvents) {
    return <Banner icon={Bell} title="Get reminders" message={message} buttonProps={action} />
  }
  return null
}
