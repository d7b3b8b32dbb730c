// Loads an event and renders its details, as a screen or as the detail pane of the Events tab.
import { useEvent } from '../../hooks/useEvent.js'
import NotFoundScreen from '../common/NotFoundScreen.js'
import QueryPlaceholder from '../common/QueryPlaceholder.js'
import Screen from '../common/Screen.js'
import EventContent from './EventContent.js'
import EventSummary from './EventSummary.js'

export default function EventView({ eventId }) {
  const { event, linesQuery } = useEvent(eventId)
  if (!event) return <NotFoundScreen recordName="event" />
  if (event.reservations) return <EventContent event={event} />
  return (
    <Screen title="Event">
      <EventSummary event={event} />
      <QueryPlaceholder query={linesQuery} />
    </Screen>
  )
}
