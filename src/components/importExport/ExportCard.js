// One export, with the button that downloads and shares it.
import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share'
import moment from 'moment'
import { Platform, StyleSheet, View } from 'react-native'
import { RADIUS } from '../../constants/sizes.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useDevice, useSession } from '../../hooks/useDevice.js'
import { usePalette } from '../../hooks/usePalette.js'
import { downloadFile, shareFile } from '../../services/fileDownloads.js'
import { sessionRequests } from '../../services/requests/sessionRequests.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import ErrorBanner from '../common/ErrorBanner.js'
import Icon from '../common/Icon.js'
import Stack from '../common/Stack.js'

/** `file` is `{ name, extension, query? }`, the parts of its path under /exports. */
export default function ExportCard({ icon, title, subtitle, description, file, buttonProps }) {
  const palette = usePalette()
  const { serverUrl } = useDevice().services.backendClient
  const token = useSession((session) => session.token)
  const downloadAction = useAsyncAction()
  // A separate action, so that the spinner stops while the share sheet is open.
  const shareAction = useAsyncAction()

  async function exportFile(sendRequest) {
    const { name, extension, query = '' } = file
    // A download bypasses the backend client, which detects an expired session or a lost connection.
    await sendRequest(sessionRequests.getAccount())
    const url = `${serverUrl}/api/v1/exports/${name}.${extension}${query}`
    const fileName = `festoon-${name}-${moment().format('YYYY-MM-DD')}.${extension}`
    const uri = await downloadFile({ url, token, fileName })
    shareAction.runAction(() => shareFile(uri, fileName))
  }

  return (
    <Card>
      <Stack row>
        <View style={[styles.iconBackground, { backgroundColor: palette.raised }]}>
          <Icon source={icon} color="accent" size={24} />
        </View>
        <Stack fill gap={2}>
          <AppText variant="section" role="heading" aria-level={2}>
            {title}
          </AppText>
          <AppText variant="small" color="subtle">
            {subtitle}
          </AppText>
        </Stack>
      </Stack>
      <AppText color="muted">{description}</AppText>
      <ErrorBanner source={downloadAction.error ? downloadAction : shareAction} />
      <ActionButton
        icon={Platform.OS === 'web' ? Download : Share}
        isPending={downloadAction.isPending}
        onPress={() => downloadAction.runAction(exportFile)}
        {...buttonProps}
      />
    </Card>
  )
}

const styles = StyleSheet.create({ iconBackground: { padding: 12, borderRadius: RADIUS.field } })
