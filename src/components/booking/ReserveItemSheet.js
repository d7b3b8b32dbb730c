// Reserves a quantity of one item for an event that the user selects.
import { useState } from 'react'
import { getFreeQuantity } from '../../../rules/events/freeQuantity.js'
import { useRecord, useReplica } from '../../hooks/useReplica.js'
import { useStock } from '../../hooks/useStock.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Sheet from '../common/Sheet.js'
import Stepper from '../common/Stepper.js'
import Tag from '../common/Tag.js'
import EventPickerSheet from './EventPickerSheet.js'
import { submitReservation } from './submitBooking.js'

export default function ReserveItemSheet({ itemId, onCreateEvent, onClose }) {
  const replica = useReplica()
  const stock = useStock()
  const item = useRecord('items', itemId)
  const [qty, setQty] = useState(1)
  if (!item) return <Sheet title="This item was deleted" />

  function renderAvailability(event) {
    const freeQty = getFreeQuantity(stock, event, item)
    if (freeQty >= qty) return <Tag color="positive" title={`${freeQty} free`} />
    return <Tag color="danger" title={`${freeQty} free, ${qty - freeQty} short`} />
  }

  return (
    <EventPickerSheet
      title="Reserve for event"
      subtitle={item.name}
      renderAvailability={renderAvailability}
      onSelect={(event, sendRequest) =>
        submitReservation(replica, sendRequest, event.id, [{ itemId, qty }])
      }
      onCreateEvent={(times) => onCreateEvent({ ...times, itemId, qty })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          title="How many?"
          trailing={<Stepper label="Quantity" min={1} value={qty} onChange={setQty} />}
        />
      </RowGroup>
    </EventPickerSheet>
  )
}
