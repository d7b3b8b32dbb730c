// A drawing of a small spreadsheet, which shows the shape that an import expects.
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'

const COLUMN_WEIGHTS = [3.1, 1.3, 1.9, 2.6]
const HEADERS = ['Item', 'Qty', 'Price', 'Where']
const EXAMPLE_ROWS = [
  ['Moon arch', '2', '150.00', 'A1-S2-B3'],
  ['Chiffon drape', '24', '12.50', 'A2-S1'],
  ['Bud vase', '60', '4.00', 'Garage'],
]

export default function ExampleSheet() {
  const palette = usePalette()

  const renderCells = (cells, textProps) =>
    cells.map((cell, index) => (
      <View
        key={HEADERS[index]}
        style={[
          styles.cell,
          index > 0 && styles.innerCell,
          { flex: COLUMN_WEIGHTS[index], borderColor: palette.separator },
        ]}
      >
        <AppText numberOfLines={1} maxFontSizeMultiplier={1} {...textProps}>
          {cell}
        </AppText>
      </View>
    ))

  return (
    <Card
      noPadding
      accessible
      role="img"
      aria-label="An example sheet, with one item in each row and columns for its name, quantity, price and location"
    >
      <View style={[styles.row, { backgroundColor: palette.raised }]}>
        {renderCells(HEADERS, { variant: 'label', color: 'accent' })}
      </View>
      {EXAMPLE_ROWS.map((cells) => (
        <View
          key={cells[0]}
          style={[styles.row, styles.dataRow, { borderColor: palette.separator }]}
        >
          {renderCells(cells, { variant: 'small', color: 'muted' })}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  dataRow: { borderTopWidth: 1 },
  cell: { paddingLeft: 12, paddingVertical: 10 },
  innerCell: { borderLeftWidth: 1 },
})
