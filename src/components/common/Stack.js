// A flex container with an even `gap`: a column by default, or a vertically centered `row`.
import { StyleSheet, View } from 'react-native'
import { GAP } from '../../constants/sizes.js'

export default function Stack({ row, wrap, fill, gap = GAP, style, ...props }) {
  return (
    <View
      style={[row && styles.row, wrap && styles.wrap, fill && styles.fill, { gap }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
})
