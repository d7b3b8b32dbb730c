// An event's quote: the receipt layout with item photos, and no receipt number.
import { useNavigation } from '@react-navigation/native'
import { getRentalLines } from '../../../../rules/receipts/buildReceipt.js'
import AdjustmentInputs from '../../../components/billing/AdjustmentInputs.js'
import BillableEventLoader from '../../../components/billing/BillableEventLoader.js'
import DraftScreen from '../../../components/billing/DraftScreen.js'
import NothingToBillScreen from '../../../components/billing/NothingToBillScreen.js'
import { useReceiptDraft } from '../../../components/billing/useReceiptDraft.js'
import Banner from '../../../components/common/Banner.js'
import { useUnsavedChangesGuard } from '../../../components/common/useUnsavedChangesGuard.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useIsOwner, useTable } from '../../../hooks/useReplica.js'
import { eventRequests } from '../../../services/requests/eventRequests.js'
import { showToast } from '../../../store/toastStore.js'
import { pickChangedFields } from '../../../utils/changedFields.js'

const TITLE = 'Quote'

function addItemPhotos(quote, items) {
  const lines = quote.lines.map((line) => ({
    ...line,
    photoUrl: items.get(line.itemId)?.photoUrls[0],
  }))
  return { ...quote, lines }
}

function Quote({ event }) {
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const action = useAsyncAction()
  const draft = useReceiptDraft('quote', event, getRentalLines(event))
  const quote = addItemPhotos(draft.receipt, useTable('items'))
  useUnsavedChangesGuard(draft.isDirty)

  async function saveAdjustments(sendRequest) {
    const changes = pickChangedFields(draft.defaults, draft.adjustments)
    await sendRequest(eventRequests.patchEvent(event.id, changes))
    draft.resetTexts()
    showToast('Saved to the event')
  }

  if (quote.lines.length === 0) return <NothingToBillScreen title={TITLE} event={event} />
  return (
    <DraftScreen
      title={TITLE}
      draft={draft}
      receipt={quote}
      action={action}
      onSave={draft.isDirty ? () => action.runAction(saveAdjustments) : undefined}
    >
      <AdjustmentInputs draft={draft} />
      {isOwner && !quote.heading.terms && (
        <Banner
          message="Add your terms in Settings, and every quote will carry them."
          buttonProps={{ title: 'Settings', onPress: () => navigation.navigate('Settings') }}
        />
      )}
    </DraftScreen>
  )
}

export default function QuoteScreen({ route }) {
  return <BillableEventLoader eventId={route.params.eventId} title={TITLE} as={Quote} />
}
