// The step that ends a pull list: Mark out, preceded by Confirm booking for a tentative event.
import { useNavigation } from '@react-navigation/native'
import Truck from 'lucide-react-native/icons/truck'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useReplica } from '../../hooks/useReplica.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { formatCount } from '../../utils/text.js'
import Banner from '../common/Banner.js'
import { confirmAction } from '../common/dialogs.js'
import ErrorBanner from '../common/ErrorBanner.js'
import { markEventOut } from '../events/markEventOut.js'
import LargeButton from './LargeButton.js'

const BANNERS_BY_STATUS = {
  draft: { color: 'tentative', message: 'This event is tentative. Confirm it before it goes out.' },
  cancelled: { color: 'caution', message: 'This event was cancelled. Put back what was pulled.' },
}

export default function PullListFooter({ event, unpulledCount }) {
  const navigation = useNavigation()
  const replica = useReplica()
  const action = useAsyncAction()

  const confirmBooking = (sendRequest) => sendRequest(eventRequests.setStatus(event.id, 'booked'))

  const confirmIncompletePull = () =>
    confirmAction({
      title: `${formatCount(unpulledCount, 'item')} not ticked`,
      message: 'Everything on the event will count as out, ticked or not.',
      confirmTitle: 'Mark out anyway',
      cancelTitle: 'Keep pulling',
    })

  async function markOut(sendRequest) {
    if (unpulledCount > 0 && !(await confirmIncompletePull())) return
    await markEventOut(replica, sendRequest, event)
  }

  const buttonsByStatus = {
    draft: { title: 'Confirm booking', onPress: () => action.runAction(confirmBooking) },
    booked: { title: 'Mark out', icon: Truck, onPress: () => action.runAction(markOut) },
  }
  const buttonProps = buttonsByStatus[event.status] ?? { title: 'Done', onPress: navigation.goBack }

  return (
    <>
      {/* The action's own `onRetry` would use the `unpulledCount` of the failed attempt. */}
      <ErrorBanner source={action} onRetry={buttonProps.onPress} />
      {event.status in BANNERS_BY_STATUS && <Banner {...BANNERS_BY_STATUS[event.status]} />}
      <LargeButton isPending={action.isPending} {...buttonProps} />
    </>
  )
}
