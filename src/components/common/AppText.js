// Themed text. `variant` is a key of TEXT_STYLES and `color` is a palette key.
import { StyleSheet, Text } from 'react-native'
import { TEXT_STYLES } from '../../constants/sizes.js'
import { useColorStyles } from '../../hooks/useColorStyles.js'

export default function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...props
}) {
  const colorStyle = useColorStyles().text[color]
  return (
    <Text
      style={[styles.text, styles[variant], colorStyle, align && { textAlign: align }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // The native defaults. Without them, an unbroken word overflows its row on web.
  text: { minWidth: 0, flexShrink: 0 },
})
