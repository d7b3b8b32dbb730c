// Loads an event with its lines, then renders `<Content event refreshEvent />`.
import ErrorBanner from '../common/ErrorBanner.js'
import NotFoundScreen from '../common/NotFoundScreen.js'
import Screen from '../common/Screen.js'
import Skeleton from '../common/Skeleton.js'
import { useBillableEvent } from './useBillableEvent.js'

export default function BillableEventLoader({ eventId, title, as: Content }) {
  const { event, query, refreshEvent } = useBillableEvent(eventId)
  if (!event) return <NotFoundScreen recordName="event" />
  if (!event.reservations) {
    return (
      <Screen title={title}>{query.error ? <ErrorBanner source={query} /> : <Skeleton />}</Screen>
    )
  }
  return <Content key={eventId} event={event} refreshEvent={refreshEvent} />
}
