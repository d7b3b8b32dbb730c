// A saved receipt, rendered from its frozen copy.
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import DocumentActions from '../../../components/billing/DocumentActions.js'
import DocumentPreview from '../../../components/billing/DocumentPreview.js'
import { formatReceiptTitle } from '../../../components/billing/formatReceipt.js'
import ReceiptStatusButton from '../../../components/billing/ReceiptStatusButton.js'
import Banner from '../../../components/common/Banner.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import ListRow from '../../../components/common/ListRow.js'
import NotFoundScreen from '../../../components/common/NotFoundScreen.js'
import QueryPlaceholder from '../../../components/common/QueryPlaceholder.js'
import RowGroup from '../../../components/common/RowGroup.js'
import Screen from '../../../components/common/Screen.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useIsOwner, useRecord } from '../../../hooks/useReplica.js'
import { useServerQuery } from '../../../hooks/useServerQuery.js'

const STATUS_MESSAGES = {
  void: 'This receipt is void, and isn’t counted in your totals.',
  replaced: 'This receipt was replaced, and isn’t counted in your totals.',
}

// The replica has the current status, but it has the lines only if this device saved the receipt.
function useSavedReceipt(receiptId) {
  const localRecord = useRecord('receipts', receiptId)
  const query = useServerQuery(`/receipts/${encodeURIComponent(receiptId)}`, { kind: 'receipts' })
  const receipt = { ...query.data, ...localRecord }
  return { receipt: receipt.lines ? receipt : null, query }
}

export default function ReceiptScreen({ navigation, route }) {
  const { receipt, query } = useSavedReceipt(route.params.receiptId)
  const isOwner = useIsOwner()
  const action = useAsyncAction()

  if (query.error?.code === 'not_found') return <NotFoundScreen recordName="receipt" />
  if (!receipt) {
    return (
      <Screen title="Receipt">
        <QueryPlaceholder query={query} />
      </Screen>
    )
  }

  const isIssued = receipt.status === 'issued'
  const footer = (
    <>
      <ErrorBanner source={action} />
      <DocumentActions receipt={receipt} />
    </>
  )
  return (
    <Screen
      title={formatReceiptTitle(receipt)}
      subtitle={receipt.clientName}
      headerActions={
        isOwner &&
        isIssued && <ReceiptStatusButton receipt={receipt} runAction={action.runAction} />
      }
      scrollable={false}
      footer={footer}
    >
      <DocumentPreview receipt={receipt}>
        {!isIssued && <Banner color="caution" message={STATUS_MESSAGES[receipt.status]} />}
        <RowGroup>
          <ListRow
            icon={CalendarDays}
            title="Open the event"
            onPress={() =>
              navigation.navigate('Event', { eventId: receipt.eventId }, { pop: true })
            }
          />
        </RowGroup>
      </DocumentPreview>
    </Screen>
  )
}
