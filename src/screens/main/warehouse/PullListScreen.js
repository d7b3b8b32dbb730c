// The items to take off the shelves for an event, in walking order.
import EventLoader from '../../../components/warehouse/EventLoader.js'
import PullList from '../../../components/warehouse/PullList.js'

export default function PullListScreen({ route }) {
  return <EventLoader eventId={route.params.eventId} title="Pull list" as={PullList} />
}
