// Edits an event, sending only the fields that the user changed.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { withDetails } from '../../../rules/events/dates.js'
import { isOverdue } from '../../../rules/holds.js'
import { useReplica } from '../../hooks/useReplica.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { pickChangedFields } from '../../utils/changedFields.js'
import { showAffectedEvents } from '../booking/showAffectedEvents.js'
import { submitBooking } from '../booking/submitBooking.js'
import EventForm from './EventForm.js'

// The server shifts any time that a request omits, so all four are sent when one has changed.
function buildChanges(initialEvent, { leavesAt, startAt, endAt, returnDueAt, ...details }) {
  const times = { leavesAt, startAt, endAt, returnDueAt }
  const hasChangedTimes = Object.keys(pickChangedFields(initialEvent, times)).length > 0
  return { ...pickChangedFields(initialEvent, details), ...(hasChangedTimes && times) }
}

export default function ExistingEventForm({ event }) {
  const navigation = useNavigation()
  const replica = useReplica()
  // Changes are relative to the values the form opened with, so a teammate's edit is not reverted.
  const [initialEvent] = useState(event)

  async function submitChanges(values, sendRequest) {
    const changes = buildChanges(initialEvent, values)
    const wasOverdue = isOverdue(event, Date.now())
    const savedEvent = await submitBooking(replica, sendRequest, {
      request: eventRequests.patchEvent(event.id, changes),
      eventId: event.id,
      canChangeDates: event.status !== 'out',
      buildProposedEvent: (currentEvent) => withDetails(currentEvent, changes),
    })
    if (savedEvent && wasOverdue && changes.returnDueAt) {
      await showAffectedEvents(
        replica,
        savedEvent.reservations.map((line) => line.itemId),
      )
    }
    return savedEvent
  }

  return (
    <EventForm
      title="Edit event"
      initialEvent={initialEvent}
      onSubmit={submitChanges}
      onSaved={() => navigation.goBack()}
    />
  )
}
