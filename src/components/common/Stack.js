// A flex container with an even `gap`: a column by default, or a vertically centered `row`.
import { StyleSheet, View } from 'react-native'
import { GAP } from '../../constants/sizes.js'

export default function Stack({ row, wrap, fill, gap = GAP, style, ...props }) {
  return (
    <View
      style={[
        row && styles.row,
        wrap && styles.wrap,
        fill && styles.fill,
        gapStyles[gap] ?? { gap },
        style,
      ]}
      {...props}
    />
  )
}

// Web renders a StyleSheet style as a class, which is cheaper than an inline style.
const COMMON_GAPS = [0, 2, 4, 5, 6, 8, 10, 12, 16]
const gapStyles = StyleSheet.create(Object.fromEntries(COMMON_GAPS.map((gap) => [gap, { gap }])))

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
})
