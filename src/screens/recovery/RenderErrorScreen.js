// Replaces the app after a render error.
import { Platform } from 'react-native'
import ActionButton from '../../components/common/ActionButton.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import ResetSessionButton from '../../components/recovery/ResetSessionButton.js'

export default function RenderErrorScreen({ onRestart }) {
  function restartApp() {
    // In a browser the URL would reopen the screen that threw.
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/')
    onRestart()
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
