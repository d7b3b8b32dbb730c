// Sets a new password with a reset code, and signs in.
import { passwordResetSchema, RESET_CODE_TTL_MINUTES } from '../../../rules/schemas/accounts.js'
import CredentialsForm from '../../components/account/CredentialsForm.js'
import ActionButton from '../../components/common/ActionButton.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import { accountRequests } from '../../services/requests/accountRequests.js'

export default function ResetPasswordScreen({ navigation, route }) {
  const { email, isCodeRequested } = route.params
  const introduction = isCodeRequested
    ? 'If you have an account, a code is on its way.'
    : 'Enter the code you were given.'
  return (
    <BrandedLayout
      title="Choose a new password"
      message={`${introduction}\nIt works for ${RESET_CODE_TTL_MINUTES} minutes.`}
    >
      <CredentialsForm
        schema={passwordResetSchema}
        buildRequest={accountRequests.resetPassword}
        submitTitle="Save and sign in"
        initialEmail={email}
        hasResetCode
        passwordProps={{ label: 'New password', isNew: true }}
      />
      <ActionButton variant="link" title="I need a new code" onPress={navigation.goBack} />
    </BrandedLayout>
  )
}
