// The fallback action of a recovery screen: it signs out, which clears the cache and retains the outbox.
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useDevice } from '../../hooks/useDevice.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Stack from '../common/Stack.js'

export default function ResetSessionButton({ onReset }) {
  const { signOut } = useDevice()
  const resetAction = useAsyncAction()

  async function resetSession() {
    await signOut()
    onReset()
  }

  return (
    <Stack>
      <ErrorBanner source={resetAction} />
      <ActionButton
        variant="outlined"
        title="Sign in again"
        isPending={resetAction.isPending}
        onPress={() => resetAction.runAction(resetSession)}
      />
      <AppText variant="small" color="subtle" align="center">
        If this keeps happening, signing in again fetches your workspace afresh. It needs a
        connection, and keeps your unsent edits.
      </AppText>
    </Stack>
  )
}
