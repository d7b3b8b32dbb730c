// The first label sheet as a grid. Pressing a slot makes it the start position.
import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Stack from '../common/Stack.js'
import Touchable from '../common/Touchable.js'

const SLOT_GAP = 4

/** `slots` is one sheet from paginateLabels. Positions are one-based. */
export default function SheetPreview({ template, slots, startPosition, onChange }) {
  const palette = usePalette()
  const { rowCount, columnCount } = template

  function renderSlot(position) {
    const label = slots[position - 1]
    const isStart = position === startPosition
    const isSkipped = position < startPosition
    const textColor = label ? 'foreground' : 'subtle'
    const colorStyle = isSkipped
      ? { borderColor: palette.outline }
      : { borderColor: 'transparent', backgroundColor: palette[isStart ? 'accentFill' : 'raised'] }
    return (
      <Touchable
        key={position}
        role="radio"
        label={`Start at label ${position}`}
        aria-checked={isStart}
        onPress={() => onChange(position)}
        style={[styles.slot, colorStyle]}
      >
        <AppText
          variant={label ? 'smallStrong' : 'small'}
          color={isStart ? 'onAccent' : textColor}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
        >
          {isSkipped ? 'Used' : (label?.title ?? position)}
        </AppText>
      </Touchable>
    )
  }

  return (
    <Card role="radiogroup" aria-label="First label to print on" style={styles.sheet}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Stack key={rowIndex} row gap={SLOT_GAP} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) =>
            renderSlot(rowIndex * columnCount + columnIndex + 1),
          )}
        </Stack>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  sheet: { gap: SLOT_GAP, padding: 10 },
  row: { alignItems: 'stretch' },
  slot: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
})
