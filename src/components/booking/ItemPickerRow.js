// One item in ItemPickerSheet. `qty` is undefined until the item is first selected.
import Plus from 'lucide-react-native/icons/plus'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { getFreeQuantity } from '../../../rules/events/freeQuantity.js'
import { lineForItem } from '../../../rules/events/lines.js'
import { isRetired } from '../../../rules/items.js'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { useStock } from '../../hooks/useStock.js'
import { joinDetails } from '../../utils/text.js'
import AdaptiveListRow from '../common/AdaptiveListRow.js'
import AppText from '../common/AppText.js'
import IconButton from '../common/IconButton.js'
import Photo from '../common/Photo.js'
import Stepper from '../common/Stepper.js'

function describeStock(stock, event, item, qty = 0) {
  if (isRetired(item)) return { text: 'Retired', color: 'subtle' }
  if (!event) return { text: `${item.qtyOwned} owned`, color: 'muted' }
  const freeQty = getFreeQuantity(stock, event, item)
  if (qty > freeQty) return { text: `${freeQty} free, ${qty - freeQty} short`, color: 'danger' }
  return { text: `${freeQty} free`, color: freeQty > 0 ? 'positive' : 'danger' }
}

function ItemPickerRow({ item, matchedSynonym, event, qty, onChangeQty }) {
  const formatAmount = useMoneyFormatter()
  const stockText = describeStock(useStock(), event, item, qty)
  const bookedQty = event && lineForItem(event, item.id)?.qty
  const subtitle = joinDetails(
    formatAmount(item.rentalPrice),
    bookedQty && `${bookedQty} booked`,
    matchedSynonym && `Matches “${matchedSynonym}”`,
  )
  const quantityControl =
    qty === undefined ? (
      <IconButton
        icon={Plus}
        label={`Add ${item.name}`}
        disabled={isRetired(item)}
        onPress={() => onChangeQty(item.id, 1)}
      />
    ) : (
      <Stepper
        key={item.id}
        label={`${item.name} quantity`}
        value={qty}
        onChange={(value) => onChangeQty(item.id, value)}
      />
    )

  return (
    <AdaptiveListRow
      title={item.name}
      subtitle={subtitle}
      leading={<Photo url={item.photoUrls[0]} size={56} />}
      trailing={quantityControl}
      isTrailingNarrow={qty === undefined}
      style={styles.row}
    >
      <AppText variant="smallStrong" color={stockText.color}>
        {stockText.text}
      </AppText>
    </AdaptiveListRow>
  )
}

export default memo(ItemPickerRow)

const styles = StyleSheet.create({ row: { paddingHorizontal: FORM_PADDING, paddingVertical: 8 } })
