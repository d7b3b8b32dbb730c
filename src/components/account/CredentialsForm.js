// The form that starts a session, shared by sign-in, sign-up and password reset.
import { useDevice } from '../../hooks/useDevice.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import ActionButton from '../common/ActionButton.js'
import ErrorBanner from '../common/ErrorBanner.js'
import FormField from '../common/FormField.js'
import { CODE_INPUT_PROPS, EMAIL_INPUT_PROPS } from './inputProps.js'
import PasswordField from './PasswordField.js'

/** `onForgotPassword(email)` adds a link, and receives the address typed so far. */
export default function CredentialsForm({
  schema,
  buildRequest,
  submitTitle,
  initialEmail = '',
  hasResetCode,
  passwordProps,
  onForgotPassword,
}) {
  const { startSession } = useDevice()
  const { form, control, action, createSubmitHandler } = useSchemaForm(schema, {
    email: initialEmail,
    code: '',
    password: '',
  })
  const handleSubmit = createSubmitHandler(async (values, sendRequest) =>
    startSession(await sendRequest(buildRequest(values))),
  )
  return (
    <>
      <FormField
        control={control}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus(hasResetCode ? 'code' : 'password')}
      />
      {hasResetCode && (
        <FormField
          control={control}
          name="code"
          label="Reset code"
          {...CODE_INPUT_PROPS}
          autoComplete="one-time-code"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormField
        control={control}
        as={PasswordField}
        name="password"
        label="Password"
        onSubmitEditing={handleSubmit}
        {...passwordProps}
      />
      <ErrorBanner source={action} onRetry={handleSubmit} />
      <ActionButton title={submitTitle} isPending={action.isPending} onPress={handleSubmit} />
      {onForgotPassword && (
        <ActionButton
          variant="link"
          title="Forgot password"
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
      )}
    </>
  )
}
