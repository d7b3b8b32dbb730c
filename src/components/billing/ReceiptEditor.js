// A rental or damage receipt before it is saved. `children` are controls above the adjustments.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { subtotalOf } from '../../../rules/money.js'
import AppText from '../common/AppText.js'
import Banner from '../common/Banner.js'
import AdjustmentInputs from './AdjustmentInputs.js'
import DraftScreen from './DraftScreen.js'
import { formatReceiptNumbers } from './formatReceipt.js'
import { useEventReceipts } from './useEventReceipts.js'
import { useReceiptDraft } from './useReceiptDraft.js'
import { useSaveReceipt } from './useSaveReceipt.js'

/** `eventLines` are derived from the event. `editedLines`, if set, are billed in their place. */
export default function ReceiptEditor({
  title,
  kind,
  event,
  refreshEvent,
  eventLines,
  editedLines,
  children,
}) {
  const navigation = useNavigation()
  const draft = useReceiptDraft(kind, event, editedLines ?? eventLines)
  const earlierReceipts = useEventReceipts(event.id).filter(
    (receipt) => receipt.kind === kind && receipt.status === 'issued',
  )
  const isDirty = draft.isDirty || Boolean(editedLines)
  const { action, saveReceipt } = useSaveReceipt({ draft, isDirty, earlierReceipts, refreshEvent })
  const eventFigures = JSON.stringify([subtotalOf(eventLines), draft.defaults])
  const [acknowledgedFigures, setAcknowledgedFigures] = useState(eventFigures)

  return (
    <DraftScreen title={title} draft={draft} action={action} onSave={saveReceipt}>
      {eventFigures !== acknowledgedFigures && !action.error && (
        <Banner
          color="caution"
          message="This event’s figures changed while you had it open. Check them before you save."
          buttonProps={{ title: 'OK', onPress: () => setAcknowledgedFigures(eventFigures) }}
        />
      )}
      {earlierReceipts.length > 0 && (
        <Banner
          color="caution"
          message={`This event already has ${formatReceiptNumbers(earlierReceipts)}.`}
          buttonProps={{
            title: 'View',
            onPress: () => navigation.navigate('Receipt', { receiptId: earlierReceipts[0].id }),
          }}
        />
      )}
      {children}
      <AdjustmentInputs draft={draft} />
      {kind === 'rental' && event.status === 'returned' && (
        <AppText variant="small" color="subtle">
          Saving this receipt closes the event.
        </AppText>
      )}
    </DraftScreen>
  )
}
