// One line in the backdrop editor: its quantity, its position and its removal.
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Trash from 'lucide-react-native/icons/trash-2'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import IconButton from '../common/IconButton.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import Stack from '../common/Stack.js'
import Stepper from '../common/Stepper.js'

function swapLines(lines, firstIndex, secondIndex) {
  const swappedLines = [...lines]
  swappedLines[firstIndex] = lines[secondIndex]
  swappedLines[secondIndex] = lines[firstIndex]
  return swappedLines
}

/** `onUpdateLines` takes a function from the current lines to the new lines. */
function BackdropLineEditor({ item, qty, index, isLast, onUpdateLines }) {
  const formatAmount = useMoneyFormatter()
  const { id: itemId, name } = item
  const setQuantity = (nextQty) =>
    onUpdateLines((lines) =>
      lines.map((line) => (line.itemId === itemId ? { itemId, qty: nextQty } : line)),
    )
  const moveLine = (offset) => onUpdateLines((lines) => swapLines(lines, index, index + offset))
  const removeLine = () => onUpdateLines((lines) => lines.filter((line) => line.itemId !== itemId))

  return (
    <>
      <ListRow
        title={name}
        subtitle={`${formatAmount(item.rentalPrice)} each · ${item.qtyOwned} owned`}
        leading={<Photo url={item.photoUrls[0]} size={44} />}
      />
      <Stack row wrap gap={0} style={styles.controls}>
        <Stepper label={`${name} quantity`} min={1} value={qty} onChange={setQuantity} />
        <Stack row gap={0}>
          <IconButton
            variant="plain"
            icon={ArrowUp}
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => moveLine(-1)}
          />
          <IconButton
            variant="plain"
            icon={ArrowDown}
            label={`Move ${name} down`}
            disabled={isLast}
            onPress={() => moveLine(1)}
          />
          <IconButton variant="plain" icon={Trash} label={`Remove ${name}`} onPress={removeLine} />
        </Stack>
      </Stack>
    </>
  )
}

export default memo(BackdropLineEditor)

const styles = StyleSheet.create({
  controls: {
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: 6,
    paddingBottom: 10,
  },
})
