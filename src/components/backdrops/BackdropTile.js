// One backdrop in the grid.
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { calculateRentalValue } from '../../../rules/backdrops.js'
import { BACKDROP_TYPE_TITLES } from '../../constants/backdropTypes.js'
import { BORDER_WIDTH, GAP } from '../../constants/sizes.js'
import { useBackdropLines } from '../../hooks/useBackdropLines.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { usePalette } from '../../hooks/usePalette.js'
import { formatCount } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import BackdropCover from './BackdropCover.js'

function describeAvailability(lines) {
  if (lines.length === 0) return { text: 'No items yet', color: 'muted' }
  const shortLineCount = lines.filter((line) => line.shortQty > 0).length
  const itemCountText = formatCount(lines.length, 'item')
  if (shortLineCount > 0) {
    return { text: `${shortLineCount} of ${itemCountText} short`, color: 'danger' }
  }
  return { text: `${itemCountText} available`, color: 'positive' }
}

function BackdropTile({ backdrop, isSelected, onSelect }) {
  const palette = usePalette()
  const formatAmount = useMoneyFormatter()
  const lines = useBackdropLines(backdrop)
  const availability = describeAvailability(lines)
  const selectedStyle = { borderWidth: BORDER_WIDTH, borderColor: palette.accentFill }
  return (
    <Card
      noPadding
      aria-current={isSelected}
      onPress={() => onSelect(backdrop.id)}
      style={[styles.card, isSelected && selectedStyle]}
    >
      <BackdropCover backdrop={backdrop} style={styles.cover} />
      <Stack gap={4} style={styles.body}>
        <Tag title={BACKDROP_TYPE_TITLES[backdrop.type]} />
        <AppText variant="section" numberOfLines={2}>
          {backdrop.name}
        </AppText>
        <Stack row wrap gap={4} style={styles.summary}>
          <AppText variant="smallStrong" color={availability.color}>
            {availability.text}
          </AppText>
          <AppText variant="section">{formatAmount(calculateRentalValue(lines))}</AppText>
        </Stack>
      </Stack>
    </Card>
  )
}

export default memo(BackdropTile)

const styles = StyleSheet.create({
  card: { flex: 1, margin: GAP / 2 },
  cover: { height: 190 },
  body: { padding: 14 },
  summary: { justifyContent: 'space-between' },
})
