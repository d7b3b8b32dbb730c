// Renders `Content` with an event once its lines are available, or a loading or not-found screen.
import { useEvent } from '../../hooks/useEvent.js'
import NotFoundScreen from '../common/NotFoundScreen.js'
import QueryPlaceholder from '../common/QueryPlaceholder.js'
import Screen from '../common/Screen.js'

export default function EventLoader({ eventId, title, isLoading, as: Content }) {
  const { event, linesQuery } = useEvent(eventId)
  if (!event) return <NotFoundScreen recordName="event" />
  if (event.reservations && !isLoading) return <Content key={event.id} event={event} />
  return (
    <Screen title={title} subtitle={event.name}>
      <QueryPlaceholder query={linesQuery} />
    </Screen>
  )
}
