// One outbox entry, with a button that discards it.
import Trash from 'lucide-react-native/icons/trash-2'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useReplica } from '../../hooks/useReplica.js'
import { isRejected } from '../../store/outboxStore.js'
import { formatDateTime } from '../../utils/dates.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import { confirmAction } from '../common/dialogs.js'
import ErrorBanner from '../common/ErrorBanner.js'
import IconButton from '../common/IconButton.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import { summarizeEdit } from './describeEdit.js'
import RejectedEditDetails from './RejectedEditDetails.js'

const confirmDiscardEntry = ({ label, optimisticUpdate }) =>
  confirmAction({
    title: 'Discard this edit?',
    message: optimisticUpdate?.isNew
      ? `${label} is only on this device. It will be removed, with any later edits to it.`
      : `${label} goes back to what the rest of your team sees.`,
    confirmTitle: 'Discard',
    cancelTitle: 'Keep',
    isDestructive: true,
  })

export default function PendingEditCard({ entry }) {
  const { outboxStore, syncChanges } = useReplica()
  const action = useAsyncAction()

  async function discardEntry() {
    if (!(await confirmDiscardEntry(entry))) return
    await outboxStore.discardEntry(entry)
    syncChanges()
  }

  return (
    <Card>
      <Stack row>
        <Stack fill gap={3}>
          {isRejected(entry) ? (
            <Tag title="Not accepted" color="danger" />
          ) : (
            <Tag title="Waiting" color="subtle" />
          )}
          <AppText variant="strong">{entry.label}</AppText>
          <AppText variant="small" color="muted">
            {summarizeEdit(entry)}
          </AppText>
          <AppText variant="small" color="subtle">
            {formatDateTime(entry.sequence)}
          </AppText>
        </Stack>
        <IconButton
          icon={Trash}
          label={`Discard edit to ${entry.label}`}
          onPress={() => action.runAction(discardEntry)}
        />
      </Stack>
      {isRejected(entry) && <RejectedEditDetails entry={entry} />}
      <ErrorBanner source={action} />
    </Card>
  )
}
