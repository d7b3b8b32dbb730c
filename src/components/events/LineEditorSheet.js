// Edits one line's quantity, price and sub-hire, or removes the line.
import { getFreeQuantity } from '../../../rules/events/freeQuantity.js'
import { canLowerLines, withLineChanged } from '../../../rules/events/lines.js'
import { isLive } from '../../../rules/holds.js'
import { lineFormSchema } from '../../../rules/schemas/eventForms.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useLatestRecord, useReplica } from '../../hooks/useReplica.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { useStock } from '../../hooks/useStock.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { pickChangedFields } from '../../utils/changedFields.js'
import OfflineBookingBanner from '../booking/OfflineBookingBanner.js'
import { submitBooking } from '../booking/submitBooking.js'
import EditorFooter from '../common/EditorFooter.js'
import FieldRow from '../common/FieldRow.js'
import FormField from '../common/FormField.js'
import Sheet from '../common/Sheet.js'

export default function LineEditorSheet({ event: initialEvent, line, onClose }) {
  const event = useLatestRecord('events', initialEvent)
  const replica = useReplica()
  const stock = useStock()
  const removeAction = useAsyncAction()
  const item = stock.items.get(line.itemId)
  const canEditQuantity = isLive(event) || canLowerLines(event)
  const { control, isDirty, action, createSubmitHandler } = useSchemaForm(lineFormSchema, {
    qty: String(line.qty),
    unitPrice: line.unitPrice,
    subHiredQty: line.subHiredQty > 0 ? String(line.subHiredQty) : '',
    supplier: line.supplier,
  })

  const handleSubmit = createSubmitHandler(async (values, sendRequest) => {
    const changes = pickChangedFields(line, values)
    const savedEvent = await submitBooking(replica, sendRequest, {
      request: eventRequests.patchLine(event.id, line.id, changes),
      eventId: event.id,
      buildProposedEvent: (currentEvent) => withLineChanged(currentEvent, line.id, changes),
    })
    if (savedEvent) onClose()
  })

  const handleRemove = () =>
    removeAction.runAction(async (sendRequest) => {
      await sendRequest(eventRequests.removeLine(event.id, line.id))
      onClose()
    })

  const footer = (
    <>
      {!action.error && !removeAction.error && <OfflineBookingBanner />}
      <EditorFooter
        action={action}
        onSubmit={handleSubmit}
        deleteAction={removeAction}
        deleteButtonProps={canLowerLines(event) && { title: 'Remove line', onPress: handleRemove }}
      />
    </>
  )

  const fieldProps = { control, fill: true, selectTextOnFocus: true, onSubmitEditing: handleSubmit }
  return (
    <Sheet
      title={item?.name ?? line.itemName}
      subtitle={
        item && isLive(event) && `${getFreeQuantity(stock, event, item)} more free for this event`
      }
      isDirty={isDirty}
      footer={footer}
    >
      <FieldRow>
        {canEditQuantity && (
          <FormField name="qty" label="Quantity" inputMode="numeric" autoFocus {...fieldProps} />
        )}
        <FormField name="unitPrice" label="Unit price" inputMode="decimal" {...fieldProps} />
      </FieldRow>
      {isLive(event) && (
        <FieldRow>
          <FormField
            name="subHiredQty"
            label="Of these, sub-hired"
            placeholder="0"
            inputMode="numeric"
            {...fieldProps}
          />
          <FormField name="supplier" label="Supplier" autoCapitalize="words" {...fieldProps} />
        </FieldRow>
      )}
    </Sheet>
  )
}
