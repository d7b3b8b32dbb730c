// Shown while a screen's code downloads, and with Retry when the download has failed.
import CloudOff from 'lucide-react-native/icons/cloud-off'
import ActionButton from '../common/ActionButton.js'
import EmptyView from '../common/EmptyView.js'
import PlaceholderCards from '../common/PlaceholderCards.js'
import Screen from '../common/Screen.js'

export default function ScreenPlaceholder({ title, isTabRoot, hasFailed, onRetry }) {
  return (
    <Screen title={title} isTabRoot={isTabRoot}>
      {hasFailed ? (
        <EmptyView
          icon={CloudOff}
          title="This screen didn’t load"
          message="Check your connection, then try again."
        >
          <ActionButton title="Retry" onPress={onRetry} />
        </EmptyView>
      ) : (
        <PlaceholderCards />
      )}
    </Screen>
  )
}
