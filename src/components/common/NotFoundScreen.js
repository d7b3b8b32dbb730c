// Shown when a screen's record is not in the replica. `recordName` is a noun such as "event".
import SearchX from 'lucide-react-native/icons/search-x'
import EmptyView from './EmptyView.js'
import Screen from './Screen.js'

export default function NotFoundScreen({ recordName }) {
  return (
    <Screen title="Not found">
      <EmptyView
        icon={SearchX}
        title={`This ${recordName} isn’t here`}
        message="It was deleted, or it belongs to another workspace."
      />
    </Screen>
  )
}
