// Shown when device storage or the keychain cannot be read at start.
import ActionButton from '../../components/common/ActionButton.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'
import ResetSessionButton from '../../components/recovery/ResetSessionButton.js'

export default function StartupErrorScreen({ onRetry }) {
  return (
    <BrandedLayout
      title="Festoon can’t read its data"
      message="Nothing has been deleted. Check that this device is unlocked and has free space, then try again."
    >
      <ActionButton title="Try again" onPress={onRetry} />
      <ResetSessionButton onReset={onRetry} />
    </BrandedLayout>
  )
}
