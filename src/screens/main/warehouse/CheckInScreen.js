// Return check-in: counts an event's units as returned, damaged or missing.
import CheckInForm from '../../../components/warehouse/CheckInForm.js'
import EventLoader from '../../../components/warehouse/EventLoader.js'
import { useTallyState } from '../../../hooks/useTally.js'

export default function CheckInScreen({ route }) {
  const areTalliesLoaded = useTallyState((state) => state.isLoaded)
  return (
    <EventLoader
      eventId={route.params.eventId}
      title="Check in"
      isLoading={!areTalliesLoaded}
      as={CheckInForm}
    />
  )
}
