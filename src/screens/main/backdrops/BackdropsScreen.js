// The Backdrops tab.
import Screen from '../../../components/common/Screen.js'

export default function BackdropsScreen() {
  return <Screen isTabRoot title="Backdrops" />
}
