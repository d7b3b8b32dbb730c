// One event as a full screen.
import EventView from '../../../components/events/EventView.js'

export default function EventScreen({ route }) {
  const { eventId } = route.params
  return <EventView key={eventId} eventId={eventId} />
}
