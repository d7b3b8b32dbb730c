// Creates a workspace, or joins one with an invite code.
import { useState } from 'react'
import { joinSchema, newWorkspaceSchema } from '../../../rules/schemas/workspace.js'
import ActionButton from '../../components/common/ActionButton.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import ErrorBanner from '../../components/common/ErrorBanner.js'
import FormField from '../../components/common/FormField.js'
import { useDevice } from '../../hooks/useDevice.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { sessionRequests } from '../../services/requests/sessionRequests.js'

const CREATE_MODE = {
  title: 'Start your workspace',
  message: 'You will be its Owner, and can invite your team.',
  schema: newWorkspaceSchema,
  fieldProps: { name: 'name', label: 'Business name', autoCapitalize: 'words' },
  buildRequest: sessionRequests.createWorkspace,
  submitTitle: 'Create workspace',
  switchModeTitle: 'Join with an invite code',
}

const JOIN_MODE = {
  title: 'Join your team',
  message: 'The Owner finds the invite code in Settings.',
  schema: joinSchema,
  fieldProps: {
    name: 'inviteCode',
    label: 'Invite code',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  buildRequest: sessionRequests.joinWorkspace,
  submitTitle: 'Join workspace',
  switchModeTitle: 'Start a new workspace',
}

function WorkspaceForm({ mode }) {
  const { schema, fieldProps, buildRequest, submitTitle } = mode
  const { refreshAccount } = useDevice()
  const { control, action, createSubmitHandler } = useSchemaForm(schema, { [fieldProps.name]: '' })
  const handleSubmit = createSubmitHandler(async (values, sendRequest) => {
    try {
      await sendRequest(buildRequest(values))
    } finally {
      // Also runs after an error: the account may have joined a workspace on another device.
      await refreshAccount({ isNewMember: true })
    }
  })
  return (
    <>
      <FormField control={control} onSubmitEditing={handleSubmit} {...fieldProps} />
      <ErrorBanner source={action} onRetry={handleSubmit} />
      <ActionButton title={submitTitle} isPending={action.isPending} onPress={handleSubmit} />
    </>
  )
}

export default function WorkspaceSetupScreen() {
  const { signOut } = useDevice()
  const [mode, setMode] = useState(CREATE_MODE)
  return (
    <BrandedLayout title={mode.title} message={mode.message}>
      <WorkspaceForm key={mode.title} mode={mode} />
      <ActionButton
        variant="outlined"
        title={mode.switchModeTitle}
        onPress={() => setMode(mode === CREATE_MODE ? JOIN_MODE : CREATE_MODE)}
      />
      <ActionButton variant="link" title="Sign out" onPress={signOut} />
    </BrandedLayout>
  )
}
