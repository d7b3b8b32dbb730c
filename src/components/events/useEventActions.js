// The actions that an event offers in its current status. Each is `{ title, icon, onPress }`.
import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Copy from 'lucide-react-native/icons/copy'
import FileText from 'lucide-react-native/icons/file-text'
import History from 'lucide-react-native/icons/history'
import PackageCheck from 'lucide-react-native/icons/package-check'
import Plus from 'lucide-react-native/icons/plus'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import Theater from 'lucide-react-native/icons/theater'
import { canCheckIn } from '../../../rules/events/returns.js'
import { isLive } from '../../../rules/holds.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useHasUnsubmittedTally } from '../../hooks/useHasUnsubmittedTally.js'
import { useReplica } from '../../hooks/useReplica.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { openSheet } from '../../store/sheetStore.js'
import BackdropPickerSheet from '../backdrops/BackdropPickerSheet.js'
import ItemPickerSheet from '../booking/ItemPickerSheet.js'
import { submitReservation } from '../booking/submitBooking.js'
import { confirmAction } from '../common/dialogs.js'
import { createStatusActions } from './statusActions.js'

export function useEventActions(event) {
  const navigation = useNavigation()
  const replica = useReplica()
  const action = useAsyncAction()
  const eventId = event.id
  const hasLines = event.reservations.length > 0
  const hasTally = useHasUnsubmittedTally(eventId)
  const statusActions = createStatusActions({
    event,
    replica,
    hasTally,
    runAction: action.runNewAction,
  })

  const createLink = (title, icon, screen, params = { eventId }) => ({
    title,
    icon,
    onPress: () => navigation.navigate(screen, params),
  })
  const checkInAction = createLink('Check in returns', PackageCheck, 'CheckIn')
  const receiptAction = createLink('Generate receipt', ReceiptText, 'ReceiptPreview')
  const duplicateAction = createLink('Duplicate event', Copy, 'EventEditor', {
    sourceEventId: eventId,
  })

  const openItemPicker = () =>
    openSheet(ItemPickerSheet, {
      event,
      submitVerb: 'Reserve',
      onSubmit: (lines, sendRequest) => submitReservation(replica, sendRequest, eventId, lines),
    })

  const primaryActionsByStatus = {
    draft: hasLines ? statusActions.booked : { title: 'Choose decor', onPress: openItemPicker },
    booked: statusActions.out,
    out: statusActions.returned ?? checkInAction,
    returned: receiptAction,
    closed: duplicateAction,
    cancelled: statusActions.booked,
  }
  const primaryAction = primaryActionsByStatus[event.status]

  const menuActions = [
    isLive(event) && hasLines && createLink('Pull list', ClipboardList, 'PullList'),
    isLive(event) && createLink('Quote', FileText, 'Quote'),
    canCheckIn(event) && hasLines && checkInAction,
    event.status !== 'cancelled' && receiptAction,
    duplicateAction,
    hasLines &&
      createLink('Save as a backdrop', Theater, 'BackdropEditor', { sourceEventId: eventId }),
    createLink('History', History, 'EventHistory'),
    ...Object.values(statusActions),
  ].filter((menuAction) => menuAction !== primaryAction)

  async function removeBackdrop({ backdropId, name }) {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: 'Its pieces come off this event. Everything else stays booked.',
      confirmTitle: 'Remove',
      isDestructive: true,
    })
    if (isConfirmed) {
      action.runNewAction((sendRequest) =>
        sendRequest(eventRequests.removeBackdrop(eventId, backdropId)),
      )
    }
  }

  return {
    action,
    primaryAction,
    menuActions,
    lineActions: [
      { title: 'Add items', icon: Plus, onPress: openItemPicker },
      {
        title: 'Deploy backdrop',
        icon: Theater,
        onPress: () => openSheet(BackdropPickerSheet, { event }),
      },
    ],
    openEditor: () => navigation.navigate('EventEditor', { eventId }),
    removeBackdrop,
  }
}
