// One item on a pull list. The quantity button records a partial pull.
import { StyleSheet } from 'react-native'
import { hasPullDifference, isPulled } from '../../../rules/warehouse/pullList.js'
import { GAP, RADIUS } from '../../constants/sizes.js'
import { usePalette } from '../../hooks/usePalette.js'
import { openSheet } from '../../store/sheetStore.js'
import AppText from '../common/AppText.js'
import Touchable from '../common/Touchable.js'
import ChecklistCard from './ChecklistCard.js'
import QuantitySheet from './QuantitySheet.js'
import { LARGE_TOUCH_SIZE } from './sizes.js'
import { formatRowDifference } from './warehouseText.js'

export default function PullRow({ row, onPull }) {
  const palette = usePalette()
  const { itemName, locationPath, requiredQty, pulledQty } = row
  const difference = hasPullDifference(row) && formatRowDifference(row)

  const editPulledQty = () =>
    openSheet(QuantitySheet, {
      title: 'Pulled so far',
      itemName,
      message: `The event needs ${requiredQty}.`,
      initialQty: pulledQty || requiredQty,
      formatSubmitTitle: (qty) => `${qty} pulled`,
      onSubmit: (qty) => onPull(row, qty),
    })

  const quantityButton = (
    <Touchable
      label={`Change the number pulled of ${requiredQty}, ${itemName}`}
      onPress={editPulledQty}
      style={[styles.quantity, { backgroundColor: palette.raised }]}
    >
      <AppText variant="headline" color={isPulled(row) ? 'muted' : 'foreground'}>
        {requiredQty}
      </AppText>
    </Touchable>
  )

  return (
    <ChecklistCard
      row={row}
      label={[itemName, difference || requiredQty, locationPath].filter(Boolean).join(', ')}
      isChecked={isPulled(row)}
      onPress={() => onPull(row, isPulled(row) ? 0 : requiredQty)}
      trailing={quantityButton}
    >
      {locationPath !== '' && (
        <AppText variant="smallStrong" color={isPulled(row) ? 'subtle' : 'accent'}>
          {locationPath}
        </AppText>
      )}
      {difference && (
        <AppText variant="smallStrong" color="caution">
          {difference}
        </AppText>
      )}
    </ChecklistCard>
  )
}

const styles = StyleSheet.create({
  quantity: {
    minWidth: LARGE_TOUCH_SIZE + 8,
    minHeight: LARGE_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: GAP,
    paddingHorizontal: 8,
    borderRadius: RADIUS.field,
  },
})
