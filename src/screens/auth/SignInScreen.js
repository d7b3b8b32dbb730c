// Signs in with an e-mail address and a password.
import { signInSchema } from '../../../rules/schemas/accounts.js'
import CredentialsForm from '../../components/account/CredentialsForm.js'
import ActionButton from '../../components/common/ActionButton.js'
import Banner from '../../components/common/Banner.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import { useSession } from '../../hooks/useDevice.js'
import { sessionRequests } from '../../services/requests/sessionRequests.js'

export default function SignInScreen({ navigation }) {
  const expiredEmail = useSession((session) => session.expiredEmail)
  return (
    <BrandedLayout
      title="Every piece, every date"
      message="Keep your decor, book it once, and bill for it."
    >
      {Boolean(expiredEmail) && (
        <Banner message="Your session has ended. Sign in again, and any unsent edits will go out." />
      )}
      <CredentialsForm
        schema={signInSchema}
        buildRequest={sessionRequests.signIn}
        submitTitle="Sign in"
        initialEmail={expiredEmail ?? ''}
        onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
      />
      <ActionButton
        variant="outlined"
        title="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </BrandedLayout>
  )
}
