// The reason that an outbox entry was rejected, its typed values, and the actions that resend it.
import { useNavigation } from '@react-navigation/native'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useRecord, useRecords, useReplica } from '../../hooks/useReplica.js'
import { itemEdits } from '../../services/requests/itemRequests.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Stack from '../common/Stack.js'
import { formatTypedValues } from './describeEdit.js'

const ITEM_REFERENCES = [
  { fieldName: 'locationId', kind: 'locations', buttonTitle: 'Send without location' },
  { fieldName: 'categoryId', kind: 'categories', buttonTitle: 'Send without category' },
]

const findDanglingReference = (item, tables) =>
  ITEM_REFERENCES.find(
    ({ fieldName, kind }) => item[fieldName] && !tables[kind].has(item[fieldName]),
  )

export default function RejectedEditDetails({ entry }) {
  const navigation = useNavigation()
  const { outboxStore, enqueueEdits, syncChanges } = useReplica()
  const item = useRecord('items', entry.optimisticUpdate?.id)
  const danglingReference = useRecords((tables) => item && findDanglingReference(item, tables))
  const retryAction = useAsyncAction()
  const typedValues = formatTypedValues(entry)
  const retryTitle = danglingReference?.buttonTitle ?? 'Try again'

  async function retryEntry() {
    if (danglingReference) {
      await enqueueEdits(itemEdits.patchItem(item, { [danglingReference.fieldName]: null }))
    } else {
      await outboxStore.retryEntry(entry)
      syncChanges()
    }
  }

  return (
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
          fill={!danglingReference}
          small
          variant="outlined"
          title={retryTitle}
          label={`${retryTitle}: ${entry.label}`}
          onPress={() => retryAction.runAction(retryEntry)}
        />
      </Stack>
      <ErrorBanner source={retryAction} />
    </>
  )
}
