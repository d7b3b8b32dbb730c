// Creates an account.
import { signUpSchema } from '../../../rules/schemas/accounts.js'
import CredentialsForm from '../../components/account/CredentialsForm.js'
import ActionButton from '../../components/common/ActionButton.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import { sessionRequests } from '../../services/requests/sessionRequests.js'

export default function SignUpScreen({ navigation }) {
  return (
    <BrandedLayout
      title="Create your account"
      message="Then start a workspace, or join your team’s."
    >
      <CredentialsForm
        schema={signUpSchema}
        buildRequest={sessionRequests.signUp}
        submitTitle="Sign up"
        passwordProps={{ isNew: true }}
      />
      <ActionButton variant="link" title="I already have an account" onPress={navigation.goBack} />
    </BrandedLayout>
  )
}
