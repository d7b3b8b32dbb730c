// Creates an event. `itemId` or `backdropId` books that decor in the same request.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { joinLineItems } from '../../../rules/backdrops.js'
import { withAdded } from '../../../rules/events/lines.js'
import { newEvent } from '../../../rules/events/newEvent.js'
import { useNow } from '../../hooks/useNow.js'
import { useRecord, useReplica } from '../../hooks/useReplica.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { getStartOfDay } from '../../utils/dates.js'
import { getDefaultEventTimes } from '../../utils/eventTimes.js'
import BackdropCover from '../backdrops/BackdropCover.js'
import { submitBooking } from '../booking/submitBooking.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import RowGroup from '../common/RowGroup.js'
import Stepper from '../common/Stepper.js'
import EventForm from './EventForm.js'

export default function NewEventForm({ startAt, endAt, itemId, qty: initialQty, backdropId }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const now = useNow()
  const tomorrow = getStartOfDay(now, 1)
  const item = useRecord('items', itemId)
  const backdrop = useRecord('backdrops', backdropId)
  // Route params are strings when they come from a link.
  const [qty, setQty] = useState(Number(initialQty) || 1)
  const hasValidTimes = Date.parse(startAt) < Date.parse(endAt)
  const times = hasValidTimes
    ? { startAt, endAt }
    : getDefaultEventTimes({ firstDay: tomorrow, lastDay: tomorrow }, now)

  function submitEvent(values, sendRequest) {
    const lines = item ? [{ itemId, qty }] : []
    return submitBooking(replica, sendRequest, {
      request: eventRequests.addEvent({ ...values, lines, backdropId: backdrop?.id }),
      canChangeDates: true,
      buildProposedEvent: (savedEvent, items) =>
        withAdded(newEvent(values), joinLineItems(backdrop?.lines ?? lines, items)),
    })
  }

  return (
    <EventForm
      title="New event"
      initialEvent={newEvent({ name: '', clientName: '', ...times })}
      onSubmit={submitEvent}
      onSaved={(event) => navigation.replace('Event', { eventId: event.id })}
    >
      {item && (
        <RowGroup label="Reserves">
          <ListRow
            title={item.name}
            leading={<Photo url={item.photoUrls[0]} size={44} />}
            trailing={<Stepper label="Quantity" min={1} value={qty} onChange={setQty} />}
          />
        </RowGroup>
      )}
      {backdrop && (
        <RowGroup label="Deploys">
          <ListRow
            title={backdrop.name}
            leading={<BackdropCover backdrop={backdrop} size={44} />}
          />
        </RowGroup>
      )}
    </EventForm>
  )
}
