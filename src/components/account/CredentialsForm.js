// The e-mail and password form shared by sign-in and sign-up.
import { useDevice } from '../../hooks/useDevice.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import ActionButton from '../common/ActionButton.js'
import ErrorBanner from '../common/ErrorBanner.js'
import FormField from '../common/FormField.js'

export default function CredentialsForm({
  schema,
  buildRequest,
  submitTitle,
  initialEmail = '',
  passwordProps,
}) {
  const { startSession } = useDevice()
  const { form, control, action, createSubmitHandler } = useSchemaForm(schema, {
    email: initialEmail,
    password: '',
  })
  const handleSubmit = createSubmitHandler(async (values, sendRequest) =>
    startSession(await sendRequest(buildRequest(values))),
  )
  return (
    <>
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={handleSubmit}
        {...passwordProps}
      />
      <ErrorBanner source={action} onRetry={handleSubmit} />
      <ActionButton title={submitTitle} isPending={action.isPending} onPress={handleSubmit} />
    </>
  )
}
