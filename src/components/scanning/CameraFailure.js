// Explains why the camera did not start, and what to do about it.
import CameraOff from 'lucide-react-native/icons/camera-off'
import { Linking, Platform, StyleSheet } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'
import AppText from '../common/AppText.js'
import Icon from '../common/Icon.js'
import Stack from '../common/Stack.js'
import LargeButton from '../warehouse/LargeButton.js'

const TEXT_BY_FAILURE = {
  denied: {
    title: 'Festoon can’t use the camera',
    message: Platform.select({
      web: 'It needs your permission to read labels. Allow the camera in your browser’s settings for this site.',
      default: 'It needs your permission to read labels. Allow the camera in Settings.',
    }),
  },
  insecure: {
    title: 'The camera needs a secure address',
    message:
      'Browsers allow it only on addresses that start with https. Use the phone app or a handheld scanner instead.',
  },
  notFound: { title: 'No camera found', message: 'Connect one, or use a handheld scanner.' },
  unavailable: {
    title: 'The camera didn’t start',
    message: 'Close any other app that is using it, then try again.',
  },
}

export default function CameraFailure({ failure, onRetry }) {
  const { title, message } = TEXT_BY_FAILURE[failure]
  return (
    <Stack role="alert" gap={8} style={styles.container}>
      <Icon source={CameraOff} color="accent" size={30} />
      <AppText variant="section" align="center">
        {title}
      </AppText>
      <AppText variant="small" color="muted" align="center">
        {message}
      </AppText>
      <Stack row wrap style={styles.buttons}>
        {failure === 'denied' && Platform.OS !== 'web' && (
          <LargeButton
            variant="outlined"
            title="Open Settings"
            onPress={() => Linking.openSettings()}
          />
        )}
        {failure !== 'insecure' && (
          <LargeButton variant="outlined" title="Try again" onPress={onRetry} />
        )}
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  container: { maxWidth: 400, alignItems: 'center', padding: GUTTER },
  buttons: { justifyContent: 'center', marginTop: 4 },
})
