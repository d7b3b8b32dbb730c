// The row of key numbers below a detail screen's title.
import { StyleSheet } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from './AppText.js'
import Card from './Card.js'
import Stack from './Stack.js'

/** `stats` is an array of `{ label, value, color? }`. */
export default function StatsCard({ stats }) {
  const palette = usePalette()
  const separatorStyle = { borderLeftWidth: 1, borderColor: palette.separator }
  return (
    <Card noPadding style={styles.card}>
      {stats.map(({ label, value, color }, index) => (
        <Stack key={label} gap={2} accessible style={[styles.cell, index > 0 && separatorStyle]}>
          <AppText variant="headline" color={color} align="center">
            {value}
          </AppText>
          <AppText variant="label" color="subtle" align="center">
            {label}
          </AppText>
        </Stack>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14 },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '26%', paddingHorizontal: 8 },
})
