// A non-virtualized grid with as many columns of `minColumnWidth` as fit. Use VirtualList for long lists.
import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { CONTENT_WIDTHS, GAP } from '../../constants/sizes.js'

export default function CardGrid({ minColumnWidth, children }) {
  const { fontScale } = useWindowDimensions()
  const cellWidth = minColumnWidth * Math.max(1, fontScale) + GAP
  const columnStyle = [styles.column, { flexBasis: cellWidth }]
  // Empty cells keep the cards of an incomplete last row at the column width, without measuring.
  const fillerCount = Math.floor(CONTENT_WIDTHS.wide / cellWidth) - 1
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[columnStyle, styles.cell]}>
          {child}
        </View>
      ))}
      {Array.from({ length: fillerCount }, (_, index) => (
        <View key={index} style={columnStyle} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  column: { flexGrow: 1, flexShrink: 1, paddingHorizontal: GAP / 2 },
  cell: { paddingVertical: GAP / 2 },
})
