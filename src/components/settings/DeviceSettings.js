// The settings that are stored on this device only.
import { useNavigation } from '@react-navigation/native'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Compass from 'lucide-react-native/icons/compass'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import { useDevice } from '../../hooks/useDevice.js'
import { usePalette } from '../../hooks/usePalette.js'
import { useOutbox } from '../../hooks/useReplica.js'
import { saveColorScheme } from '../../store/appearanceStore.js'
import { restartWalkthrough } from '../../store/walkthroughStore.js'
import { showMenu } from '../common/dialogs.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'

const THEMES = { dark: { title: 'Dark', icon: Moon }, light: { title: 'Light', icon: Sun } }

export default function DeviceSettings() {
  const navigation = useNavigation()
  const { storage } = useDevice().services
  const currentScheme = usePalette().scheme
  const currentTheme = THEMES[currentScheme]
  const unsentCount = useOutbox((state) => state.entries.length)

  function selectTheme() {
    const options = Object.entries(THEMES).map(([scheme, theme]) => ({
      ...theme,
      isSelected: scheme === currentScheme,
      onPress: () => saveColorScheme(storage, scheme),
    }))
    showMenu('Theme', options)
  }

  function replayWalkthrough() {
    navigation.popTo('Tabs', { screen: 'Home' })
    restartWalkthrough(storage)
  }

  return (
    <RowGroup label="This device">
      <ListRow
        icon={currentTheme.icon}
        title="Theme"
        value={currentTheme.title}
        onPress={selectTheme}
      />
      <ListRow
        icon={CloudUpload}
        title="Unsent edits"
        value={unsentCount === 0 ? 'None' : String(unsentCount)}
        onPress={() => navigation.navigate('PendingEdits')}
      />
      <ListRow icon={Compass} title="Replay walkthrough" onPress={replayWalkthrough} />
    </RowGroup>
  )
}
