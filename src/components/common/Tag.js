// A colored dot with an uppercase label, for a status or a category.
import { StyleSheet, View } from 'react-native'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import AppText from './AppText.js'
import Stack from './Stack.js'

export default function Tag({ title, color = 'accent' }) {
  const colorStyles = useColorStyles()
  return (
    <Stack row gap={5} style={styles.shrink}>
      <View style={[styles.dot, colorStyles.background[color]]} />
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
