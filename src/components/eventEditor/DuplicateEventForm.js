// Copies an event, with its lines and prices, to a new date.
import { useNavigation } from '@react-navigation/native'
import { movedTimes } from '../../../rules/events/dates.js'
import { copyOfEvent } from '../../../rules/events/newEvent.js'
import { useNow } from '../../hooks/useNow.js'
import { useReplica } from '../../hooks/useReplica.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { getNextWeeklyStart } from '../../utils/eventTimes.js'
import { submitBooking } from '../booking/submitBooking.js'
import Banner from '../common/Banner.js'
import EventForm from './EventForm.js'

export default function DuplicateEventForm({ sourceEvent }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const startAt = getNextWeeklyStart(sourceEvent.startAt, useNow())

  const submitDuplicate = (values, sendRequest) =>
    submitBooking(replica, sendRequest, {
      request: eventRequests.duplicateEvent(sourceEvent.id, values),
      canChangeDates: true,
      buildProposedEvent: () => copyOfEvent(sourceEvent, values),
    })

  return (
    <EventForm
      title="Duplicate event"
      initialEvent={{ ...sourceEvent, ...movedTimes(sourceEvent, { startAt }) }}
      onSubmit={submitDuplicate}
      onSaved={(event) => navigation.replace('Event', { eventId: event.id })}
    >
      <Banner
        message={`The copy books the same decor at the same prices as ${sourceEvent.name}.`}
      />
    </EventForm>
  )
}
