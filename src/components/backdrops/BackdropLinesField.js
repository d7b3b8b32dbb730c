// Edits a backdrop's ordered lines. `value` is an array of `{ itemId, qty }`.
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash-2'
import { StyleSheet, View } from 'react-native'
import { calculateRentalValue, joinLineItems, mergeLines } from '../../../rules/backdrops.js'
import { useIsInitialRender } from '../../hooks/useIsInitialRender.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { useTable } from '../../hooks/useReplica.js'
import { openSheet } from '../../store/sheetStore.js'
import ItemPickerSheet from '../booking/ItemPickerSheet.js'
import ActionButton from '../common/ActionButton.js'
import FieldContainer from '../common/FieldContainer.js'
import IconButton from '../common/IconButton.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import RowGroup from '../common/RowGroup.js'
import Stack from '../common/Stack.js'
import Stepper from '../common/Stepper.js'

// The remaining lines are outside the viewport, so they mount in a background render.
const INITIAL_LINE_COUNT = 4

function swapLines(lines, firstIndex, secondIndex) {
  const swappedLines = [...lines]
  swappedLines[firstIndex] = lines[secondIndex]
  swappedLines[secondIndex] = lines[firstIndex]
  return swappedLines
}

export default function BackdropLinesField({ value, onChange, error }) {
  const items = useTable('items')
  const formatAmount = useMoneyFormatter()
  const renderedCount = useIsInitialRender() ? INITIAL_LINE_COUNT : Infinity
  const lines = value.filter(({ itemId }) => items.has(itemId))
  const rentalValue = formatAmount(calculateRentalValue(joinLineItems(lines, items)))

  async function addItems() {
    const addedLines = await openSheet(ItemPickerSheet, {
      submitVerb: 'Add',
      onSubmit: (selectedLines) => selectedLines,
    })
    if (addedLines) onChange(mergeLines([...lines, ...addedLines]))
  }

  function renderLine(line, index) {
    const { name, photoUrls, rentalPrice, qtyOwned } = items.get(line.itemId)
    const setQuantity = (qty) =>
      onChange(lines.map((other) => (other === line ? { ...line, qty } : other)))
    return (
      <View key={line.itemId}>
        <ListRow
          title={name}
          subtitle={`${formatAmount(rentalPrice)} each · ${qtyOwned} owned`}
          leading={<Photo url={photoUrls[0]} size={44} />}
        />
        <Stack row wrap gap={0} style={styles.controls}>
          <Stepper label={`${name} quantity`} min={1} value={line.qty} onChange={setQuantity} />
          <Stack row gap={0}>
            <IconButton
              variant="plain"
              icon={ArrowUp}
              label={`Move ${name} up`}
              disabled={index === 0}
              onPress={() => onChange(swapLines(lines, index, index - 1))}
            />
            <IconButton
              variant="plain"
              icon={ArrowDown}
              label={`Move ${name} down`}
              disabled={index === lines.length - 1}
              onPress={() => onChange(swapLines(lines, index, index + 1))}
            />
            <IconButton
              variant="plain"
              icon={Trash}
              label={`Remove ${name}`}
              onPress={() => onChange(lines.filter((other) => other !== line))}
            />
          </Stack>
        </Stack>
      </View>
    )
  }

  return (
    <FieldContainer
      label="Items"
      error={error}
      hint={lines.length > 0 && `Rental value ${rentalValue}`}
    >
      {lines.length > 0 && <RowGroup>{lines.slice(0, renderedCount).map(renderLine)}</RowGroup>}
      <ActionButton variant="outlined" icon={Plus} title="Add items" onPress={addItems} />
    </FieldContainer>
  )
}

const styles = StyleSheet.create({
  controls: {
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: 6,
    paddingBottom: 10,
  },
})
