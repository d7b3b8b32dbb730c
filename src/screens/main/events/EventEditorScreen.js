// Edits `eventId`, duplicates `sourceEventId`, or creates an event from the other route params.
import NotFoundScreen from '../../../components/common/NotFoundScreen.js'
import DuplicateEventForm from '../../../components/eventEditor/DuplicateEventForm.js'
import ExistingEventForm from '../../../components/eventEditor/ExistingEventForm.js'
import NewEventForm from '../../../components/eventEditor/NewEventForm.js'
import { useEvent } from '../../../hooks/useEvent.js'

export default function EventEditorScreen({ route }) {
  const { eventId, sourceEventId, ...newEventParams } = route.params ?? {}
  const { event } = useEvent(eventId ?? sourceEventId)
  if (!eventId && !sourceEventId) return <NewEventForm {...newEventParams} />
  if (!event) return <NotFoundScreen recordName="event" />
  return eventId ? <ExistingEventForm event={event} /> : <DuplicateEventForm sourceEvent={event} />
}
