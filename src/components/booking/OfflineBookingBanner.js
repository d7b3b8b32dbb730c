// Says at the start of a booking that the device is offline. Submitting stays enabled, because the
// connection may return before the next sync detects it.
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { OFFLINE_BOOKING_MESSAGE } from '../../constants/messages.js'
import { useConnection } from '../../hooks/useReplica.js'
import Banner from '../common/Banner.js'

export default function OfflineBookingBanner() {
  const isOnline = useConnection((state) => state.isOnline)
  if (isOnline) return null
  return <Banner color="caution" icon={CloudOff} message={OFFLINE_BOOKING_MESSAGE} />
}
