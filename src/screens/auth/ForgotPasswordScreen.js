// Requests a password reset code by e-mail, or explains how to get one when the server has no SMTP.
import { emailFormSchema } from '../../../rules/schemas/accounts.js'
import { EMAIL_INPUT_PROPS } from '../../components/account/inputProps.js'
import ActionButton from '../../components/common/ActionButton.js'
import Banner from '../../components/common/Banner.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import ErrorBanner from '../../components/common/ErrorBanner.js'
import FormField from '../../components/common/FormField.js'
import { useCanSendMail } from '../../hooks/useCanSendMail.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { accountRequests } from '../../services/requests/accountRequests.js'

export default function ForgotPasswordScreen({ navigation, route }) {
  const canSendMail = useCanSendMail()
  const { form, control, action, createSubmitHandler } = useSchemaForm(emailFormSchema, {
    email: route.params.email,
  })
  const handleSubmit = createSubmitHandler(async ({ email }, sendRequest) => {
    await sendRequest(accountRequests.requestResetCode({ email }))
    navigation.navigate('ResetPassword', { email, isCodeRequested: true })
  })

  return (
    <BrandedLayout title="Forgot your password?" message="A reset code lets you choose a new one.">
      {canSendMail ? (
        <>
          <FormField
            control={control}
            {...EMAIL_INPUT_PROPS}
            enterKeyHint="send"
            onSubmitEditing={handleSubmit}
          />
          <ErrorBanner source={action} onRetry={handleSubmit} />
          <ActionButton
            title="E-mail me a code"
            isPending={action.isPending}
            onPress={handleSubmit}
          />
        </>
      ) : (
        <Banner
          title="This server can’t send e-mail"
          message="Ask whoever runs your Festoon server to give you a reset code."
        />
      )}
      <ActionButton
        variant={canSendMail ? 'outlined' : 'filled'}
        title="I have a code"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
      <ActionButton variant="link" title="Back to sign in" onPress={navigation.goBack} />
    </BrandedLayout>
  )
}
