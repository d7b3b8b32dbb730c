// Explains account deletion and confirms it with the password. It also works while signed out.
import { signInSchema } from '../../../rules/schemas/accounts.js'
import { useDevice, useSession } from '../../hooks/useDevice.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { resetBrowserPath } from '../../services/browserPath.js'
import { accountRequests } from '../../services/requests/accountRequests.js'
import { showToast } from '../../store/toastStore.js'
import ActionButton from '../common/ActionButton.js'
import { confirmAction } from '../common/dialogs.js'
import ErrorBanner from '../common/ErrorBanner.js'
import FormField from '../common/FormField.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import { EMAIL_INPUT_PROPS } from './inputProps.js'
import PasswordField from './PasswordField.js'

/** Returns false when the user declines to delete the workspace that they own. */
async function deleteAccount(credentials, sendRequest) {
  try {
    await sendRequest(accountRequests.deleteAccount(credentials))
  } catch (error) {
    if (error.code !== 'owns_workspace') throw error
    const shouldDeleteWorkspace = await confirmAction({
      title: 'Delete your workspace too?',
      message: error.message,
      confirmTitle: 'Delete both',
      isDestructive: true,
    })
    if (!shouldDeleteWorkspace) return false
    await sendRequest(accountRequests.deleteAccount({ ...credentials, shouldDeleteWorkspace }))
  }
  return true
}

/** `onDeleted` is called only without a session; otherwise signing out replaces the screen. */
export default function AccountDeletionForm({ onDeleted }) {
  const { signOut } = useDevice()
  const user = useSession((session) => session.user)
  const { control, action, createSubmitHandler } = useSchemaForm(signInSchema, {
    email: user?.email ?? '',
    password: '',
  })
  const handleSubmit = createSubmitHandler(async (credentials, sendRequest) => {
    const isDeleted = await deleteAccount(credentials, sendRequest)
    if (!isDeleted) return
    resetBrowserPath()
    if (user) await signOut({ shouldDiscardOutbox: true })
    else onDeleted()
    showToast('Your account was deleted.')
  })

  return (
    <>
      <RowGroup>
        <ListRow
          title="What is deleted"
          subtitle="Your e-mail address, password and reminder settings, at once and for good. If you are the only person in your workspace, its records and photos go too."
        />
        <ListRow
          title="What stays"
          subtitle="A team keeps the items and events you worked on, without your address. The server’s backups hold a copy until they are replaced."
        />
      </RowGroup>
      {!user && <FormField control={control} {...EMAIL_INPUT_PROPS} />}
      <FormField
        control={control}
        as={PasswordField}
        name="password"
        label="Password"
        onSubmitEditing={handleSubmit}
      />
      <ErrorBanner source={action} onRetry={handleSubmit} />
      <ActionButton
        variant="destructive"
        title="Delete my account"
        isPending={action.isPending}
        onPress={handleSubmit}
      />
    </>
  )
}
