// A backdrop's cover, name and notes, and how many sets are free on the selected dates.
import { StyleSheet } from 'react-native'
import { countFreeSets } from '../../../rules/backdrops.js'
import { BACKDROP_TYPE_TITLES } from '../../constants/backdropTypes.js'
import { COVER_PHOTO_HEIGHTS, GUTTER, RADIUS } from '../../constants/sizes.js'
import { useAvailabilityWindow } from '../../hooks/useAvailabilityWindow.js'
import { useLayout } from '../../hooks/useLayout.js'
import AvailabilityNote from '../catalog/AvailabilityNote.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Stack from '../common/Stack.js'
import StatsCard from '../common/StatsCard.js'
import Tag from '../common/Tag.js'
import BackdropCover from './BackdropCover.js'

function buildStats(lines, isCustomWindow) {
  const freeSetCount = countFreeSets(lines)
  return [
    { label: 'Items', value: lines.length },
    { label: 'Pieces', value: lines.reduce((sum, { qty }) => sum + qty, 0) },
    {
      label: isCustomWindow ? 'Sets free' : 'Sets free today',
      value: freeSetCount,
      color: freeSetCount > 0 ? 'positive' : 'danger',
    },
  ]
}

/** `lines` come from useBackdropLines. */
export default function BackdropSummary({ backdrop, lines }) {
  const coverHeight = COVER_PHOTO_HEIGHTS[useLayout().isTablet ? 'tablet' : 'phone']
  const { isCustom } = useAvailabilityWindow()
  return (
    <Stack gap={GUTTER}>
      <BackdropCover
        backdrop={backdrop}
        isFullSize
        isHiddenIfEmpty
        style={[styles.cover, { height: coverHeight }]}
      />
      <Stack gap={4}>
        <Tag title={BACKDROP_TYPE_TITLES[backdrop.type]} />
        <AppText variant="title" role="heading" aria-level={2}>
          {backdrop.name}
        </AppText>
        {Boolean(backdrop.notes) && <AppText color="muted">{backdrop.notes}</AppText>}
      </Stack>
      {lines.length > 0 ? (
        <StatsCard stats={buildStats(lines, isCustom)} />
      ) : (
        <Card>
          <AppText color="muted">This set has no items yet.</AppText>
        </Card>
      )}
      <AvailabilityNote backdropId={lines.length > 0 ? backdrop.id : undefined} />
    </Stack>
  )
}

const styles = StyleSheet.create({ cover: { borderRadius: RADIUS.card } })
