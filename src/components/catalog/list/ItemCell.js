// One search result, as a row or as a grid tile. Availability is computed here, per visible cell.
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallow } from 'zustand/shallow'
import { pathOf } from '../../../../rules/locations.js'
import { BORDER_WIDTH, GAP } from '../../../constants/sizes.js'
import { useColorStyles } from '../../../hooks/useColorStyles.js'
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter.js'
import { useTable } from '../../../hooks/useReplica.js'
import { useStock } from '../../../hooks/useStock.js'
import { joinDetails } from '../../../utils/text.js'
import AppText from '../../common/AppText.js'
import Card from '../../common/Card.js'
import CheckIndicator from '../../common/CheckIndicator.js'
import Photo from '../../common/Photo.js'
import Stack from '../../common/Stack.js'
import Tag from '../../common/Tag.js'
import { describeAvailability } from '../describeAvailability.js'

const THUMBNAIL_SIZE = 68

export const getMinCellHeight = (isGrid) => (isGrid ? 200 : 90)

/** `isChecked` is undefined outside multi-select. `isActive` marks the item in the detail pane. */
function ItemCell({
  itemId,
  matchedSynonym,
  window,
  isGrid,
  isActive,
  isChecked,
  isUpdateDeferred,
  onOpen,
  onToggle,
}) {
  const colorStyles = useColorStyles()
  const stock = useStock()
  const locations = useTable('locations')
  const formatAmount = useMoneyFormatter()
  const item = stock.items.get(itemId)
  if (!item) return null
  if (isUpdateDeferred) return <View style={{ height: getMinCellHeight(isGrid) }} />

  const isSelecting = isChecked !== undefined
  const availability = describeAvailability(stock, item, window)
  const price = formatAmount(item.rentalPrice)
  const details = joinDetails(`${item.qtyOwned} owned`, pathOf(locations, item.locationId))
  const synonymNote = matchedSynonym && `Related word: ${matchedSynonym}`
  const pendingNote = item.isPending && 'Not sent yet'
  const labelParts = [item.name, details, synonymNote, pendingNote, availability.text, price]

  return (
    <Card
      noPadding
      role={isSelecting ? 'checkbox' : 'button'}
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isChecked}
      aria-current={isActive}
      onPress={() => (isSelecting ? onToggle(itemId) : onOpen(itemId))}
      onLongPress={() => onToggle(itemId)}
      style={[
        isGrid ? styles.tile : styles.row,
        colorStyles.border[(isChecked ?? isActive) ? 'accentFill' : 'card'],
      ]}
    >
      <Photo
        url={item.photoUrls[0]}
        size={isGrid ? undefined : THUMBNAIL_SIZE}
        style={isGrid && styles.tilePhoto}
      />
      <Stack gap={2} style={isGrid ? styles.tileText : styles.rowText}>
        <AppText variant="strong" numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText variant="small" color="muted" numberOfLines={1}>
          {details}
        </AppText>
        {Boolean(synonymNote) && (
          <AppText variant="small" color="accent" numberOfLines={1}>
            {synonymNote}
          </AppText>
        )}
        {Boolean(pendingNote) && <Tag title={pendingNote} color="caution" />}
        <Stack row wrap gap={2} style={styles.figures}>
          <AppText variant="smallStrong" color={availability.color}>
            {availability.text}
          </AppText>
          <AppText variant="smallStrong">{price}</AppText>
        </Stack>
      </Stack>
      {isSelecting && <CheckIndicator isChecked={isChecked} style={isGrid && styles.tileCheck} />}
    </Card>
  )
}

// While `isUpdateDeferred` is set, a new cell is blank and a recycled one keeps its previous item.
const arePropsEqual = (props, nextProps) => nextProps.isUpdateDeferred || shallow(props, nextProps)

export default memo(ItemCell, arePropsEqual)

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    marginHorizontal: GAP / 2,
    marginBottom: 8,
    padding: 6,
    paddingRight: GAP,
    borderWidth: BORDER_WIDTH,
  },
  rowText: { flex: 1, minWidth: 0 },
  tile: { flexGrow: 1, marginHorizontal: GAP / 2, marginBottom: GAP, borderWidth: BORDER_WIDTH },
  tilePhoto: { aspectRatio: 8 / 7 },
  tileText: { flexGrow: 1, padding: 9 },
  tileCheck: { position: 'absolute', top: 8, right: 8 },
  figures: { justifyContent: 'space-between', marginTop: 'auto' },
})
