// The Events tab.
import Screen from '../../../components/common/Screen.js'

export default function EventsScreen() {
  return <Screen isTabRoot title="Events" />
}
