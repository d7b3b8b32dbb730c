// One action for each status that an event may move to.
import Ban from 'lucide-react-native/icons/ban'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import Lock from 'lucide-react-native/icons/lock'
import PackageCheck from 'lucide-react-native/icons/package-check'
import Truck from 'lucide-react-native/icons/truck'
import Undo from 'lucide-react-native/icons/undo-2'
import { canMoveTo } from '../../../rules/events/status.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { submitBooking } from '../booking/submitBooking.js'
import { confirmAction } from '../common/dialogs.js'
import { confirmClosing } from './confirmClosing.js'
import { markEventOut } from './markEventOut.js'

const CANCEL_DISPLAY = { title: 'Cancel event', icon: Ban, color: 'danger' }

// Keyed by the current status, then by the target status.
const TRANSITION_DISPLAY = {
  draft: { booked: { title: 'Confirm booking', icon: CircleCheck }, cancelled: CANCEL_DISPLAY },
  booked: {
    out: { title: 'Mark out', icon: Truck },
    draft: { title: 'Make tentative', icon: CircleDashed },
    cancelled: CANCEL_DISPLAY,
  },
  out: {
    returned: { title: 'Mark returned', icon: PackageCheck },
    booked: { title: 'Undo mark out', icon: Undo },
  },
  returned: { closed: { title: 'Close event', icon: Lock } },
  closed: {},
  cancelled: {
    booked: { title: 'Restore as booked', icon: Undo },
    draft: { title: 'Restore as tentative', icon: CircleDashed },
  },
}

const confirmCancellation = (event) =>
  confirmAction({
    title: `Cancel ${event.name}?`,
    message:
      'Its decor becomes free for other events. You can restore it later if the decor is still free.',
    confirmTitle: 'Cancel event',
    cancelTitle: 'Keep it',
    isDestructive: true,
  })

/** Returns `{ [targetStatus]: { title, icon, onPress } }` for the transitions that are allowed now. */
export function createStatusActions({ event, replica, hasTally, runAction }) {
  function submitStatus(status, sendRequest) {
    if (status === 'out') return markEventOut(replica, sendRequest, event)
    return submitBooking(replica, sendRequest, {
      request: eventRequests.setStatus(event.id, status),
      eventId: event.id,
      buildProposedEvent: (savedEvent) => ({ ...savedEvent, status }),
    })
  }

  async function changeStatus(status) {
    if (status === 'cancelled' && !(await confirmCancellation(event))) return
    if (status === 'closed' && !(await confirmClosing(replica, event, { hasTally }))) return
    runAction((sendRequest) => submitStatus(status, sendRequest))
  }

  return Object.fromEntries(
    Object.entries(TRANSITION_DISPLAY[event.status])
      .filter(([status]) => canMoveTo(event, status))
      .map(([status, display]) => [status, { ...display, onPress: () => changeStatus(status) }]),
  )
}
