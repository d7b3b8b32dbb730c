// Deletes an item after confirmation, or lists the events that block the deletion.
import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash-2'
import { listBackdropsWithItem } from '../../../../rules/backdrops.js'
import { isLive } from '../../../../rules/holds.js'
import { findDeletionBlockers } from '../../../../rules/items.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useReplica } from '../../../hooks/useReplica.js'
import { itemRequests } from '../../../services/requests/itemRequests.js'
import { openSheet } from '../../../store/sheetStore.js'
import { showToast } from '../../../store/toastStore.js'
import { formatDayRange } from '../../../utils/dates.js'
import { formatCount } from '../../../utils/text.js'
import ActionButton from '../../common/ActionButton.js'
import AppText from '../../common/AppText.js'
import { confirmAction } from '../../common/dialogs.js'
import ErrorBanner from '../../common/ErrorBanner.js'
import ListRow from '../../common/ListRow.js'
import RowGroup from '../../common/RowGroup.js'
import Sheet from '../../common/Sheet.js'

const MAX_LISTED_EVENTS = 20

function BlockingEventsSheet({ events, onClose }) {
  const sortedEvents = [...events].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
  const hiddenCount = events.length - MAX_LISTED_EVENTS
  return (
    <Sheet title="This item can’t be deleted yet">
      <AppText color="muted">
        Take it off these events, or check it in and settle any units that are missing or in repair.
      </AppText>
      <RowGroup footnote={hiddenCount > 0 && `And ${formatCount(hiddenCount, 'later event')}.`}>
        {sortedEvents.slice(0, MAX_LISTED_EVENTS).map((event) => (
          <ListRow
            key={event.id}
            title={event.name}
            subtitle={
              isLive(event)
                ? formatDayRange(event.startAt, event.endAt)
                : 'Units missing or in repair'
            }
            onPress={() => onClose(event.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

function confirmDeletion(item, backdrops) {
  const backdropNames = listBackdropsWithItem(backdrops, item.id).map(
    (backdrop) => `“${backdrop.name}”`,
  )
  const backdropNote =
    backdropNames.length > 0
      ? `It will leave ${formatCount(backdropNames.length, 'backdrop')}: ${backdropNames.join(', ')}. `
      : ''
  return confirmAction({
    title: `Delete ${item.name}?`,
    message: `${backdropNote}Past events and receipts keep its name. This can’t be undone.`,
    confirmTitle: 'Delete',
    isDestructive: true,
  })
}

export default function DeleteItemButton({ item, onDeleted }) {
  const navigation = useNavigation()
  const { recordsStore } = useReplica()
  const deleteAction = useAsyncAction()

  async function deleteItem(sendRequest) {
    await sendRequest(itemRequests.deleteItem(item.id))
    showToast(`${item.name} was deleted.`)
    onDeleted()
  }

  async function requestDeletion() {
    const { events, backdrops } = recordsStore.getState()
    const blockingEvents = findDeletionBlockers([...events.values()], item.id)
    if (blockingEvents.length > 0) {
      const eventId = await openSheet(BlockingEventsSheet, { events: blockingEvents })
      if (eventId) navigation.navigate('Event', { eventId })
    } else if (await confirmDeletion(item, backdrops)) {
      await deleteAction.runAction(deleteItem)
    }
  }

  return (
    <>
      <ErrorBanner source={deleteAction} />
      <ActionButton
        variant="destructive"
        title="Delete item"
        icon={Trash}
        isPending={deleteAction.isPending}
        onPress={requestDeletion}
      />
    </>
  )
}
