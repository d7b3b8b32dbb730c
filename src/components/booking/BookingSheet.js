// A Sheet that books stock. Above `footer` it shows the error of `action`, or the offline notice.
import { useConnection } from '../../hooks/useReplica.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Sheet from '../common/Sheet.js'
import OfflineBookingBanner from './OfflineBookingBanner.js'

/** `action` comes from useAsyncAction. */
export default function BookingSheet({ action, footer, ...sheetProps }) {
  const isOnline = useConnection((state) => state.isOnline)
  const hasFooter = Boolean(footer || action.error || !isOnline)
  const footerContent = (
    <>
      {action.error ? <ErrorBanner source={action} /> : <OfflineBookingBanner />}
      {footer}
    </>
  )
  return <Sheet footer={hasFooter && footerContent} {...sheetProps} />
}
