// A ListRow with the platform's switch.
import { Platform, Switch } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import ListRow from './ListRow.js'

const THUMB_COLOR = '#FFFFFF'

export default function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const palette = usePalette()
  const switchControl = (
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
  )
  return <ListRow trailing={switchControl} {...rowProps} />
}
