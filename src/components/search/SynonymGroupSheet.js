// Adds a synonym group, or edits or deletes the one with `groupId`.
import { useState } from 'react'
import { typedSynonymSchema } from '../../../rules/search/typedTerms.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { synonymRequests } from '../../services/requests/synonymRequests.js'
import { showToast } from '../../store/toastStore.js'
import { confirmAction } from '../common/dialogs.js'
import EditorFooter from '../common/EditorFooter.js'
import FormField from '../common/FormField.js'
import Sheet from '../common/Sheet.js'

export default function SynonymGroupSheet({ groupId, initialText, onClose }) {
  const { control, isDirty, action, createSubmitHandler } = useSchemaForm(typedSynonymSchema, {
    terms: initialText,
  })
  const deleteAction = useAsyncAction()
  // The caret starts after `initialText`. The selection is uncontrolled once it changes.
  const [selection, setSelection] = useState({ start: initialText.length, end: initialText.length })

  const handleSave = createSubmitHandler(async (values, sendRequest) => {
    await sendRequest(
      groupId ? synonymRequests.patchGroup(groupId, values) : synonymRequests.addGroup(values),
    )
    showToast('Group saved.')
    onClose()
  })

  async function deleteGroup() {
    const isConfirmed = await confirmAction({
      title: 'Delete this group?',
      message: 'These words will no longer find each other, for anyone on your team.',
      confirmTitle: 'Delete group',
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteAction.runAction(async (sendRequest) => {
      await sendRequest(synonymRequests.deleteGroup(groupId))
      onClose()
    })
  }

  const footer = (
    <EditorFooter
      action={action}
      onSubmit={handleSave}
      deleteAction={deleteAction}
      deleteButtonProps={groupId && { fill: true, title: 'Delete', onPress: deleteGroup }}
    />
  )

  return (
    <Sheet title={groupId ? 'Edit group' : 'New group'} isDirty={isDirty} footer={footer}>
      <FormField
        control={control}
        name="terms"
        label="Words that mean the same"
        placeholder="plinth, riser, display block"
        hint="Separate them with commas. Searching for one finds the others."
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        autoCapitalize="none"
        autoFocus
        multiline
      />
    </Sheet>
  )
}
