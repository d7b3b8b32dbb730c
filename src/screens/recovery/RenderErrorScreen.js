// Replaces the app after a render error.
import { Platform } from 'react-native'
import ActionButton from '../../components/common/ActionButton.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import ResetSessionButton from '../../components/recovery/ResetSessionButton.js'

export default function RenderErrorScreen({ onRestart }) {
  function restartApp() {
    // Loading the root URL leaves the screen that threw, and retries a bundle that failed to download.
    if (Platform.OS === 'web') window.location.replace('/')
    else onRestart()
  }

  return (
    <BrandedLayout
      title="Something went wrong"
      message="Festoon couldn’t show that screen. Everything you saved is safe, including edits that haven’t been sent."
    >
      <ActionButton title="Reopen Festoon" onPress={restartApp} />
      <ResetSessionButton onReset={restartApp} />
    </BrandedLayout>
  )
}
