// A sheet with a small form. It stays open, with Retry, until the submit succeeds.
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import ActionButton from './ActionButton.js'
import AppText from './AppText.js'
import ErrorBanner from './ErrorBanner.js'
import FormField from './FormField.js'
import Sheet from './Sheet.js'

/** `fields` are FormField props. Closes with the result of `onSubmit(values, sendRequest)`, or true. */
export default function FormSheet({
  title,
  message,
  schema,
  defaultValues,
  fields,
  submitTitle = 'Save',
  isDestructive,
  onSubmit,
  onClose,
}) {
  const { control, isDirty, action, createSubmitHandler } = useSchemaForm(schema, defaultValues)
  const handleSubmit = createSubmitHandler(async (values, sendRequest) => {
    const result = await onSubmit(values, sendRequest)
    onClose(result ?? true)
  })
  const footer = (
    <>
      <ErrorBanner source={action} onRetry={handleSubmit} />
      <ActionButton
        variant={isDestructive ? 'destructive' : 'filled'}
        title={submitTitle}
        isPending={action.isPending}
        onPress={handleSubmit}
      />
    </>
  )
  return (
    <Sheet title={title} isDirty={isDirty} footer={footer}>
      {Boolean(message) && <AppText color="muted">{message}</AppText>}
      {fields.map((fieldProps, index) => (
        <FormField
          key={fieldProps.name}
          control={control}
          autoFocus={index === 0}
          onSubmitEditing={fieldProps.multiline ? undefined : handleSubmit}
          {...fieldProps}
        />
      ))}
    </Sheet>
  )
}
