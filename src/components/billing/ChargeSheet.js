// Adds, edits or removes one charge. `onEdit({ previous, next }, sendRequest)` applies the change.
import { chargeFormSchema } from '../../../rules/schemas/receiptForms.js'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import Chip from '../common/Chip.js'
import ChipRow from '../common/ChipRow.js'
import EditorFooter from '../common/EditorFooter.js'
import FieldRow from '../common/FieldRow.js'
import FormField from '../common/FormField.js'
import Sheet from '../common/Sheet.js'

/** `suggestions` are `{ name, unitPrice }` presets for a new charge. */
export default function ChargeSheet({ title, charge, suggestions = [], onEdit, onClose }) {
  const { form, control, isDirty, action, createSubmitHandler } = useSchemaForm(chargeFormSchema, {
    name: charge?.name ?? '',
    qty: String(charge?.qty ?? 1),
    unitPrice: charge?.unitPrice ?? '',
  })
  const removeAction = useAsyncAction()

  async function submitEdit(next, sendRequest) {
    await onEdit({ previous: charge, next }, sendRequest)
    onClose()
  }

  function applySuggestion({ name, unitPrice }) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted }
    form.setValue('name', name, options)
    form.setValue('unitPrice', unitPrice, options)
  }

  const handleSubmit = createSubmitHandler(submitEdit)
  const handleRemove = () =>
    removeAction.runAction((sendRequest) => submitEdit(undefined, sendRequest))
  const fieldProps = { control, enterKeyHint: 'done', onSubmitEditing: handleSubmit }
  const numberProps = { ...fieldProps, fill: true, selectTextOnFocus: true }
  const footer = (
    <EditorFooter
      action={action}
      onSubmit={handleSubmit}
      submitTitle={charge ? 'Update' : 'Add'}
      deleteAction={removeAction}
      deleteButtonProps={charge && { title: 'Remove', onPress: handleRemove }}
    />
  )

  return (
    <Sheet title={title} isDirty={isDirty} footer={footer}>
      {suggestions.length > 0 && (
        <ChipRow gutter={FORM_PADDING}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              role="button"
              title={suggestion.name}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <FormField name="name" label="Description" {...fieldProps} />
      <FieldRow>
        <FormField name="qty" label="Quantity" inputMode="numeric" {...numberProps} />
        <FormField name="unitPrice" label="Price each" inputMode="decimal" {...numberProps} />
      </FieldRow>
    </Sheet>
  )
}
