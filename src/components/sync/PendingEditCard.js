// One outbox entry. A rejected entry also shows the reason, the typed values and its actions.
import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useRecord, useReplica } from '../../hooks/useReplica.js'
import { isRejected } from '../../store/outboxStore.js'
import { formatDateTime } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import { confirmAction } from '../common/dialogs.js'
import ErrorBanner from '../common/ErrorBanner.js'
import IconButton from '../common/IconButton.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import { formatTypedValues, summarizeEdit } from './describeEdit.js'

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
  const navigation = useNavigation()
  const { outboxStore, syncChanges } = useReplica()
  const item = useRecord('items', entry.optimisticUpdate?.id)
  const action = useAsyncAction()
  const typedValues = formatTypedValues(entry)

  async function retryEntry() {
    await outboxStore.retryEntry(entry)
    syncChanges()
  }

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
            {joinDetails(summarizeEdit(entry), formatDateTime(entry.sequence))}
          </AppText>
        </Stack>
        <IconButton
          icon={Trash}
          label={`Discard edit to ${entry.label}`}
          onPress={() => action.runAction(discardEntry)}
        />
      </Stack>
      {isRejected(entry) && (
        <>
          <AppText color="danger">{entry.errorMessage}</AppText>
          {Boolean(typedValues) && (
            <AppText variant="small" color="muted" selectable>
              {typedValues}
            </AppText>
          )}
          <Stack row>
            {item && (
              <ActionButton
                fill
                small
                variant="outlined"
                title="Fix"
                label={`Fix ${entry.label}`}
                onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
              />
            )}
            <ActionButton
              fill
              small
              variant="outlined"
              title="Try again"
              label={`Try again with ${entry.label}`}
              onPress={() => action.runAction(retryEntry)}
            />
          </Stack>
        </>
      )}
      <ErrorBanner source={action} />
    </Card>
  )
}
