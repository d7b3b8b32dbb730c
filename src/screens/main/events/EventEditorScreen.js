// Edits `eventId`, duplicates `sourceEventId`, or creates an event from the other route params.
import NotFoundScreen from '../../../components/common/NotFoundScreen.js'
import QueryPlaceholder from '../../../components/common/QueryPlaceholder.js'
import Screen from '../../../components/common/Screen.js'
import DuplicateEventForm from '../../../components/eventEditor/DuplicateEventForm.js'
import ExistingEventForm from '../../../components/eventEditor/ExistingEventForm.js'
import NewEventForm from '../../../components/eventEditor/NewEventForm.js'
import { useEvent } from '../../../hooks/useEvent.js'

export default function EventEditorScreen({ route }) {
  const { eventId, sourceEventId, ...newEventParams } = route.params ?? {}
  const { event, linesQuery } = useEvent(eventId ?? sourceEventId)
  if (!eventId && !sourceEventId) return <NewEventForm {...newEventParams} />
  if (!event) return <NotFoundScreen recordName="event" />
  if (eventId) return <ExistingEventForm event={event} />
  if (event.reservations) return <DuplicateEventForm sourceEvent={event} />
  return (
    <Screen title="Duplicate event">
      <QueryPlaceholder query={linesQuery} />
    </Screen>
  )
}
