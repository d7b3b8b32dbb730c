// Where each checked-in item goes, in walking order.
import EventLoader from '../../../components/warehouse/EventLoader.js'
import PutAwayList from '../../../components/warehouse/PutAwayList.js'

export default function PutAwayScreen({ route }) {
  return <EventLoader eventId={route.params.eventId} title="Put away" as={PutAwayList} />
}
