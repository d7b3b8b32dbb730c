// Loads an event with its lines, then renders `<Content event refreshEvent />`.
import NotFoundScreen from '../common/NotFoundScreen.js'
import QueryPlaceholder from '../common/QueryPlaceholder.js'
import Screen from '../common/Screen.js'
import { useBillableEvent } from './useBillableEvent.js'

export default function BillableEventLoader({ eventId, title, as: Content }) {
  const { event, query, refreshEvent } = useBillableEvent(eventId)
  if (!event) return <NotFoundScreen recordName="event" />
  if (!event.reservations) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} />
      </Screen>
    )
  }
  return <Content key={eventId} event={event} refreshEvent={refreshEvent} />
}
