// The round indicator of a checkbox. The parent control has the role and the checked state.
import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import Icon from './Icon.js'

const VARIANTS = {
  selection: { size: 26, fillColor: 'accentFill', checkColor: 'onAccent' },
  task: { size: 38, fillColor: 'positive', checkColor: 'card' },
  result: { size: 68, fillColor: 'positive', checkColor: 'card' },
}

/** `variant` is 'selection' for a chosen row, 'task' for a checklist or 'result' for a success screen. */
export default function CheckIndicator({ isChecked, variant = 'selection', style }) {
  const palette = usePalette()
  const { size, fillColor, checkColor } = VARIANTS[variant]
  const colorStyle = isChecked
    ? { backgroundColor: palette[fillColor], borderColor: palette[fillColor] }
    : { backgroundColor: palette.card, borderColor: palette.subtle }
  return (
    <View style={[styles.circle, { width: size, height: size }, colorStyle, style]}>
      {isChecked && <Icon source={Check} color={checkColor} size={size * 0.62} />}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: 999, borderWidth: 2 },
})
