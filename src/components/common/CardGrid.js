// A non-virtualized grid with as many columns of `minColumnWidth` as fit. Use VirtualList for long lists.
import { Children, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GAP } from '../../constants/sizes.js'

export default function CardGrid({ minColumnWidth = 320, children }) {
  const [gridWidth, setGridWidth] = useState(0)
  const columnCount = Math.max(1, Math.floor(gridWidth / (minColumnWidth + GAP)))
  // Rounded down, so that the columns never sum to more than 100% and wrap.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%`

  function handleLayout({ nativeEvent }) {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setGridWidth(nativeEvent.layout.width)
  }

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width: cellWidth }]}>
          {child}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
})
