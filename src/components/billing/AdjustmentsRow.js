// A row that shows an event's discount, tax and deposit, and edits them in a sheet.
import Percent from 'lucide-react-native/icons/percent'
import { isAmountGreater, subtotalOf } from '../../../rules/money.js'
import { getDefaultAdjustments, getRentalLines } from '../../../rules/receipts/buildReceipt.js'
import { createAdjustmentsSchema } from '../../../rules/schemas/receiptForms.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { useWorkspace } from '../../hooks/useReplica.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { openSheet } from '../../store/sheetStore.js'
import { pickChangedFields } from '../../utils/changedFields.js'
import { joinDetails } from '../../utils/text.js'
import FormSheet from '../common/FormSheet.js'
import ListRow from '../common/ListRow.js'
import { ADJUSTMENT_FIELDS, toAdjustmentTexts } from './adjustmentFields.js'

const TITLE = 'Discount, tax and deposit'

export default function AdjustmentsRow({ event }) {
  const formatAmount = useMoneyFormatter()
  const adjustments = getDefaultAdjustments('rental', event, useWorkspace())
  const { discount, taxPct, deposit } = adjustments
  const summary = joinDetails(
    isAmountGreater(discount, '0') && `${formatAmount(discount)} off`,
    taxPct > 0 ? `${taxPct}% tax` : 'No tax',
    isAmountGreater(deposit, '0') && `${formatAmount(deposit)} deposit`,
  )

  function editAdjustments() {
    openSheet(FormSheet, {
      title: TITLE,
      message: 'This event’s quote and receipt start from these.',
      schema: createAdjustmentsSchema(subtotalOf(getRentalLines(event))),
      defaultValues: toAdjustmentTexts(adjustments),
      fields: ADJUSTMENT_FIELDS,
      onSubmit: (values, sendRequest) =>
        sendRequest(eventRequests.patchEvent(event.id, pickChangedFields(adjustments, values))),
    })
  }

  return <ListRow icon={Percent} title={TITLE} subtitle={summary} onPress={editAdjustments} />
}
