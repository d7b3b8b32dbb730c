// The row of key numbers below a detail screen's title.
import { StyleSheet } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from './AppText.js'
import Card from './Card.js'
import Stack from './Stack.js'

/** `stats` is an array of `{ label, value, color? }`. */
export default function StatsCard({ stats }) {
  const palette = usePalette()
  return (
    <Card noPadding style={styles.card}>
      {stats.map(({ label, value, color }) => (
        <Stack
          key={label}
          gap={2}
          accessible
          style={[styles.cell, { borderColor: palette.separator }]}
        >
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
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14, paddingVertical: 14 },
  // The negative margin moves the separator of each row's first cell outside the card, which clips it.
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    marginLeft: -1,
    paddingHorizontal: 8,
    borderLeftWidth: 1,
  },
})
