// A ListRow with the platform's switch. The whole row is its touch target.
import { Platform, Pressable, Switch } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import ListRow from './ListRow.js'

const THUMB_COLOR = '#FFFFFF'
// Keyboards and screen readers use the switch itself.
const TOUCH_ONLY_PROPS = { accessible: false, tabIndex: -1 }

export default function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const palette = usePalette()
  // The inner Pressable stops a press on the switch from also reaching the row.
  const switchControl = (
    <Pressable {...TOUCH_ONLY_PROPS}>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: palette.outline, true: palette.accentFill }}
        ios_backgroundColor={palette.outline}
        thumbColor={THUMB_COLOR}
        {...(Platform.OS === 'web' && { activeThumbColor: THUMB_COLOR })}
      />
    </Pressable>
  )
  return (
    <Pressable {...TOUCH_ONLY_PROPS} disabled={disabled} onPress={() => onChange(!value)}>
      <ListRow trailing={switchControl} {...rowProps} />
    </Pressable>
  )
}
