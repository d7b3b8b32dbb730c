// The footer of a sheet that saves or deletes one record: both actions' errors, then their buttons.
import ActionButton from './ActionButton.js'
import ErrorBanner from './ErrorBanner.js'
import Stack from './Stack.js'

/** Both actions come from useAsyncAction. A falsy `deleteButtonProps` omits the delete button. */
export default function EditorFooter({
  action,
  onSubmit,
  submitTitle = 'Save',
  deleteAction,
  deleteButtonProps,
}) {
  return (
    <>
      <ErrorBanner source={action} onRetry={onSubmit} />
      <ErrorBanner source={deleteAction} />
      <Stack row>
        {Boolean(deleteButtonProps) && (
          <ActionButton
            variant="destructive"
            isPending={deleteAction.isPending}
            {...deleteButtonProps}
          />
        )}
        <ActionButton fill title={submitTitle} isPending={action.isPending} onPress={onSubmit} />
      </Stack>
    </>
  )
}
