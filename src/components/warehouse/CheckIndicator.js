// The round indicator of a checkbox. The parent control has the role and the checked state.
import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import Icon from '../common/Icon.js'

export default function CheckIndicator({ isChecked, size = 38 }) {
  const palette = usePalette()
  const colorStyle = isChecked
    ? { backgroundColor: palette.positive, borderColor: palette.positive }
    : { borderColor: palette.subtle }
  return (
    <View style={[styles.circle, { width: size, height: size }, colorStyle]}>
      {isChecked && <Icon source={Check} color="card" size={size * 0.62} />}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: 999, borderWidth: 2 },
})
