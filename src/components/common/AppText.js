// Themed text. `variant` is a key of TEXT_STYLES and `color` is a palette key.
import { Text } from 'react-native'
import { TEXT_STYLES } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'

export default function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...props
}) {
  const palette = usePalette()
  return (
    <Text
      style={[TEXT_STYLES[variant], { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  )
}
