// A colored dot with an uppercase label, for a status or a category.
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from './AppText.js'
import Stack from './Stack.js'

export default function Tag({ title, color = 'accent' }) {
  const palette = usePalette()
  return (
    <Stack row gap={5} style={styles.shrink}>
      <View style={[styles.dot, { backgroundColor: palette[color] }]} />
      <AppText variant="label" color={color} numberOfLines={1} style={styles.shrink}>
        {title}
      </AppText>
    </Stack>
  )
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
  shrink: { flexShrink: 1 },
})
