// A decorative lucide icon. `color` is a palette key. The parent control has the accessibility label.
import { memo } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'

function Icon({ source: LucideIcon, color = 'foreground', size = 22 }) {
  const iconProps = { color: usePalette()[color], size, strokeWidth: 1.9 }
  if (Platform.OS === 'web') return <LucideIcon {...iconProps} aria-hidden style={styles.icon} />
  // A native SVG view does its own hit testing, so a parent keeps touches away from it.
  return (
    <View aria-hidden style={styles.icon}>
      <LucideIcon {...iconProps} />
    </View>
  )
}

export default memo(Icon)

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } })
