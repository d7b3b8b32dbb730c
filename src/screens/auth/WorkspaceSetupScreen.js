// Creates a workspace, or joins one with an invite code.
import { useState } from 'react'
import {
  DEFAULT_CURRENCY,
  joinSchema,
  newWorkspaceSchema,
} from '../../../rules/schemas/workspace.js'
import { CODE_INPUT_PROPS } from '../../components/account/inputProps.js'
import ActionButton from '../../components/common/ActionButton.js'
import AppText from '../../components/common/AppText.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import ErrorBanner from '../../components/common/ErrorBanner.js'
import FormField from '../../components/common/FormField.js'
import Stack from '../../components/common/Stack.js'
import CurrencyField from '../../components/settings/CurrencyField.js'
import UnsentWorkBanner from '../../components/sync/UnsentWorkBanner.js'
import { useDevice, useSession } from '../../hooks/useDevice.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { resetBrowserPath } from '../../services/browserPath.js'
import { sessionRequests } from '../../services/requests/sessionRequests.js'

const MEMBERSHIP_END_NOTICES = {
  removed: {
    title: 'You were removed from your workspace',
    message: 'To come back, ask the Owner for the new invite code.',
  },
  workspace_deleted: {
    title: 'Your workspace was deleted',
    message: 'Its Owner deleted it, with all its records. You still have your account.',
  },
}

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
  fieldProps: { name: 'inviteCode', label: 'Invite code', ...CODE_INPUT_PROPS },
  buildRequest: sessionRequests.joinWorkspace,
  submitTitle: 'Join workspace',
  switchModeTitle: 'Start a new workspace',
}

function WorkspaceForm({ mode }) {
  const { schema, fieldProps, buildRequest, submitTitle } = mode
  const { refreshAccount } = useDevice()
  const { control, action, createSubmitHandler } = useSchemaForm(schema, {
    [fieldProps.name]: '',
    currency: DEFAULT_CURRENCY,
  })
  const handleSubmit = createSubmitHandler(async (values, sendRequest) => {
    resetBrowserPath()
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
      {mode === CREATE_MODE && <FormField control={control} as={CurrencyField} name="currency" />}
      <ErrorBanner source={action} onRetry={handleSubmit} />
      <ActionButton title={submitTitle} isPending={action.isPending} onPress={handleSubmit} />
    </>
  )
}

export default function WorkspaceSetupScreen({ navigation }) {
  const { signOut } = useDevice()
  const user = useSession((session) => session.user)
  const notice = MEMBERSHIP_END_NOTICES[user.membershipEndReason]
  const initialMode = user.membershipEndReason === 'removed' ? JOIN_MODE : CREATE_MODE
  const [mode, setMode] = useState(initialMode)
  // The notice replaces the heading, so that the form fits on a small phone.
  const heading = notice && mode === initialMode ? notice : mode
  return (
    <BrandedLayout title={heading.title} message={heading.message}>
      <UnsentWorkBanner user={user} />
      <WorkspaceForm key={mode.title} mode={mode} />
      <ActionButton
        variant="outlined"
        title={mode.switchModeTitle}
        onPress={() => setMode(mode === CREATE_MODE ? JOIN_MODE : CREATE_MODE)}
      />
      <Stack gap={0}>
        <AppText variant="small" color="subtle" align="center">
          Signed in as {user.email}
        </AppText>
        <Stack row>
          <ActionButton fill variant="link" title="Sign out" onPress={signOut} />
          <ActionButton
            fill
            variant="link"
            title="Delete account"
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </Stack>
      </Stack>
    </BrandedLayout>
  )
}
