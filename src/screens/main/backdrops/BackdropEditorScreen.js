// Edits `backdropId`, or creates a backdrop, optionally from the lines of `sourceEventId`.
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { backdropFormSchema } from '../../../../rules/schemas/backdropForm.js'
import BackdropLinesField from '../../../components/backdrops/BackdropLinesField.js'
import BackdropTypeField from '../../../components/backdrops/BackdropTypeField.js'
import { confirmAction } from '../../../components/common/dialogs.js'
import ActionButton from '../../../components/common/ActionButton.js'
import ErrorBanner from '../../../components/common/ErrorBanner.js'
import FormField from '../../../components/common/FormField.js'
import FormScreen from '../../../components/common/FormScreen.js'
import NotFoundScreen from '../../../components/common/NotFoundScreen.js'
import PhotoField from '../../../components/common/PhotoField.js'
import { useUnsavedChangesGuard } from '../../../components/common/useUnsavedChangesGuard.js'
import { useAsyncAction } from '../../../hooks/useAsyncAction.js'
import { useRecord, useTable } from '../../../hooks/useReplica.js'
import { useSchemaForm } from '../../../hooks/useSchemaForm.js'
import { backdropRequests } from '../../../services/requests/backdropRequests.js'
import { pickChangedFields } from '../../../utils/changedFields.js'

const BLANK_BACKDROP = { name: '', type: 'arch', coverUrl: null, notes: '' }

const toRequestLines = (lines, items) =>
  lines.filter(({ itemId }) => items.has(itemId)).map(({ itemId, qty }) => ({ itemId, qty }))

function getInitialValues(backdrop, sourceEvent, items) {
  const { name, type, coverUrl, notes } = backdrop ?? BLANK_BACKDROP
  const lines = toRequestLines(backdrop?.lines ?? sourceEvent?.reservations ?? [], items)
  return { name, type, coverUrl, notes, lines }
}

export default function BackdropEditorScreen({ navigation, route }) {
  const { backdropId, sourceEventId } = route.params ?? {}
  const backdrop = useRecord('backdrops', backdropId)
  const sourceEvent = useRecord('events', sourceEventId)
  const items = useTable('items')
  const [initialValues] = useState(() => getInitialValues(backdrop, sourceEvent, items))
  const { control, isDirty, action, createSubmitHandler } = useSchemaForm(
    backdropFormSchema,
    initialValues,
  )
  const deleteAction = useAsyncAction()
  const disableGuard = useUnsavedChangesGuard(isDirty)
  if (backdropId && !backdrop) return <NotFoundScreen recordName="backdrop" />

  const handleSubmit = createSubmitHandler(async (formValues, sendRequest) => {
    const values = { ...formValues, lines: toRequestLines(formValues.lines, items) }
    const request = backdrop
      ? backdropRequests.patchBackdrop(backdropId, pickChangedFields(initialValues, values))
      : backdropRequests.addBackdrop(values)
    const savedBackdrop = await sendRequest(request)
    disableGuard()
    if (backdrop) navigation.goBack()
    else navigation.replace('Backdrop', { backdropId: savedBackdrop.id })
  })

  async function deleteBackdrop() {
    const isConfirmed = await confirmAction({
      title: `Delete ${backdrop.name}?`,
      message: 'Its items stay in the catalog, and on the events that it was deployed to.',
      confirmTitle: 'Delete',
      isDestructive: true,
    })
    if (!isConfirmed) return
    deleteAction.runAction(async (sendRequest) => {
      await sendRequest(backdropRequests.deleteBackdrop(backdropId))
      disableGuard()
      navigation.popTo('Tabs', { screen: 'Backdrops' })
    })
  }

  return (
    <FormScreen
      title={backdrop ? 'Edit backdrop' : 'New backdrop'}
      action={action}
      onSubmit={handleSubmit}
    >
      <FormField control={control} name="name" label="Name" />
      <FormField control={control} name="type" as={BackdropTypeField} />
      <FormField control={control} name="coverUrl" as={PhotoField} label="Cover photo" />
      <FormField control={control} name="lines" as={BackdropLinesField} />
      <FormField control={control} name="notes" label="Notes" multiline />
      <ErrorBanner source={deleteAction} />
      {backdrop && (
        <ActionButton
          variant="destructive"
          icon={Trash}
          title="Delete backdrop"
          isPending={deleteAction.isPending}
          onPress={deleteBackdrop}
        />
      )}
    </FormScreen>
  )
}
