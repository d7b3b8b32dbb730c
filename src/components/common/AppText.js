// Themed text. `variant` is a key of TEXT_STYLES and `color` is a palette key.
import { StyleSheet, Text } from 'react-native'
import { PALETTES } from '../../constants/palettes.js'
import { TEXT_STYLES } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'

export default function AppText({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...props
}) {
  const colorStyle = colorStylesByScheme[usePalette().scheme][color]
  return (
    <Text
      style={[styles.text, styles[variant], colorStyle, align && { textAlign: align }, style]}
      {...props}
    />
  )
}

// Web renders a registered style as a class, which is cheaper than an inline style.
const createColorStyles = ({ scheme, ...colors }) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  )

const colorStylesByScheme = {
  dark: createColorStyles(PALETTES.dark),
  light: createColorStyles(PALETTES.light),
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // The native defaults. Without them, an unbroken word overflows its row on web.
  text: { minWidth: 0, flexShrink: 0 },
})
