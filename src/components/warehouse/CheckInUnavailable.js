// Explains why an event has nothing to count, and offers the next step.
import PackageCheck from 'lucide-react-native/icons/package-check'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useHasUnsubmittedTally } from '../../hooks/useHasUnsubmittedTally.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import Banner from '../common/Banner.js'
import EmptyView from '../common/EmptyView.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Screen from '../common/Screen.js'
import DiscardTallyButton from './DiscardTallyButton.js'
import LargeButton from './LargeButton.js'
import OpenEventButton from './OpenEventButton.js'

const NOT_OUT = { title: 'Nothing has gone out yet', message: 'Mark the event out first.' }
const NO_LINES = { title: 'Nothing to count', message: 'This event went out with no items.' }
const TEXT_BY_STATUS = {
  draft: NOT_OUT,
  booked: NOT_OUT,
  out: NO_LINES,
  returned: NO_LINES,
  closed: { title: 'This event is closed', message: 'Every unit has been accounted for.' },
  cancelled: { title: 'This event was cancelled', message: 'Nothing went out.' },
}

export default function CheckInUnavailable({ event }) {
  const hasTally = useHasUnsubmittedTally(event.id)
  const action = useAsyncAction()
  const markReturned = (sendRequest) => sendRequest(eventRequests.setStatus(event.id, 'returned'))

  return (
    <Screen title="Check in" subtitle={event.name}>
      <ErrorBanner source={action} />
      {hasTally && (
        <Banner
          color="caution"
          title="Not submitted"
          message="The event has changed since you counted, so your count can’t be saved now."
        />
      )}
      <EmptyView icon={PackageCheck} {...TEXT_BY_STATUS[event.status]}>
        {event.status === 'out' ? (
          <LargeButton
            title="Mark returned"
            isPending={action.isPending}
            onPress={() => action.runAction(markReturned)}
          />
        ) : (
          <OpenEventButton eventId={event.id} />
        )}
        {hasTally && <DiscardTallyButton eventId={event.id} />}
      </EmptyView>
    </Screen>
  )
}
