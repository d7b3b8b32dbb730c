// The workspace's invite code, with buttons to copy and share it.
import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet } from 'react-native'
import { formatInvitation } from '../../../rules/invitation.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useDevice } from '../../hooks/useDevice.js'
import { useWorkspace } from '../../hooks/useReplica.js'
import { canShareText, shareText } from '../../services/textSharing.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import { copyText } from '../common/copyText.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Stack from '../common/Stack.js'

export default function InviteCodeCard() {
  const { serverUrl } = useDevice().services.backendClient
  const workspace = useWorkspace()
  const action = useAsyncAction()

  const copyCode = () =>
    copyText(workspace.inviteCode, { noun: 'code', successMessage: 'Invite code copied.' })

  function shareInvitation() {
    const invitation = formatInvitation(workspace, serverUrl)
    if (canShareText()) return shareText(invitation)
    return copyText(invitation, {
      noun: 'code',
      successMessage: 'Invite copied. Paste it into a message.',
    })
  }

  return (
    <>
      <Card>
        <Stack gap={6} style={styles.codeBlock}>
          <AppText variant="label" color="subtle" align="center">
            Invite code
          </AppText>
          <AppText
            selectable
            variant="title"
            color="accent"
            align="center"
            maxFontSizeMultiplier={1.15}
            style={styles.code}
          >
            {workspace.inviteCode}
          </AppText>
          <AppText variant="small" color="muted" align="center">
            Anyone with this code can join as a Member, and see your catalog, events and receipts.
          </AppText>
        </Stack>
        <Stack row>
          <ActionButton
            fill
            variant="outlined"
            icon={Copy}
            title="Copy code"
            onPress={() => action.runAction(copyCode)}
          />
          <ActionButton
            fill
            icon={Share}
            title="Share invite"
            onPress={() => action.runAction(shareInvitation)}
          />
        </Stack>
      </Card>
      <ErrorBanner source={action} />
    </>
  )
}

const styles = StyleSheet.create({
  codeBlock: { paddingVertical: 8 },
  code: { fontSize: 32, lineHeight: 40, letterSpacing: 4 },
})
