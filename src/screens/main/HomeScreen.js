// The Home tab.
import Screen from '../../components/common/Screen.js'

export default function HomeScreen() {
  return <Screen isTabRoot title="Home" />
}
