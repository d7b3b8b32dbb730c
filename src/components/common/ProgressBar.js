// A determinate progress bar. `progress` ranges from 0 to 1.
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'

export default function ProgressBar({ progress, label, color = 'accentFill', style }) {
  const palette = usePalette()
  const percent = Math.round(Math.min(1, progress) * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.separator }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[color] }]} />
    </View>
  )
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } })
