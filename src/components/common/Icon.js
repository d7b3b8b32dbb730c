// A decorative lucide icon. `color` is a palette key. The parent control has the accessibility label.
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'

function Icon({ source: LucideIcon, color = 'foreground', size = 22 }) {
  const palette = usePalette()
  return (
    <View aria-hidden style={styles.container}>
      <LucideIcon color={palette[color]} size={size} strokeWidth={1.9} />
    </View>
  )
}

export default memo(Icon)

const styles = StyleSheet.create({ container: { flexShrink: 0, pointerEvents: 'none' } })
