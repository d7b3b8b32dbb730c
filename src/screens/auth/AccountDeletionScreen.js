// Deletes an account from outside a workspace. On web it is the public page at /delete-account.
import AccountDeletionForm from '../../components/account/AccountDeletionForm.js'
import ActionButton from '../../components/common/ActionButton.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import { useSession } from '../../hooks/useDevice.js'
import { resetBrowserPath } from '../../services/browserPath.js'

export default function AccountDeletionScreen({ navigation }) {
  const user = useSession((session) => session.user)

  function closeScreen() {
    resetBrowserPath()
    navigation.popTo(user ? 'WorkspaceSetup' : 'SignIn')
  }

  return (
    <BrandedLayout
      title="Delete your account"
      message={user?.email ?? 'You can do it here, without the app.'}
    >
      <AccountDeletionForm onDeleted={closeScreen} />
      <ActionButton variant="link" title="Keep my account" onPress={closeScreen} />
    </BrandedLayout>
  )
}
