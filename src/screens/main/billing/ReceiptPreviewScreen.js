// An event's rental receipt before it is saved.
import { getRentalLines } from '../../../../rules/receipts/buildReceipt.js'
import BillableEventLoader from '../../../components/billing/BillableEventLoader.js'
import NothingToBillScreen from '../../../components/billing/NothingToBillScreen.js'
import ReceiptEditor from '../../../components/billing/ReceiptEditor.js'
import Banner from '../../../components/common/Banner.js'

const TITLE = 'Receipt preview'

function RentalReceipt({ event, refreshEvent }) {
  const lines = getRentalLines(event)
  if (lines.length === 0) return <NothingToBillScreen title={TITLE} event={event} />
  return (
    <ReceiptEditor
      title={TITLE}
      kind="rental"
      event={event}
      eventLines={lines}
      refreshEvent={refreshEvent}
    >
      {event.status === 'cancelled' && (
        <Banner
          color="caution"
          message="This event is cancelled, but all its lines are billed here."
        />
      )}
    </ReceiptEditor>
  )
}

export default function ReceiptPreviewScreen({ route }) {
  return <BillableEventLoader eventId={route.params.eventId} title={TITLE} as={RentalReceipt} />
}
