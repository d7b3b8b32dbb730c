// A section of Home with one tile per event. Without `emptyMessage` it is hidden when empty.
import { useState } from 'react'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import CardGrid from '../common/CardGrid.js'
import TitledSection from '../common/TitledSection.js'
import EventTile from './EventTile.js'
import ShowMoreButton from './ShowMoreButton.js'

const PAGE_SIZE = 6

/** At most `tileLimit` tiles are rendered. See useDashboardLimits. */
export default function EventTileSection({
  title,
  events,
  tileLimit,
  badgeColor,
  emptyMessage,
  onPressAll,
}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  if (tileLimit === 0 || (events.length === 0 && !emptyMessage)) return null
  return (
    <TitledSection
      title={title}
      count={events.length}
      badgeColor={badgeColor}
      linkProps={onPressAll && { title: 'All', label: 'All events', onPress: onPressAll }}
    >
      {events.length === 0 ? (
        <Card>
          <AppText color="muted">{emptyMessage}</AppText>
        </Card>
      ) : (
        <CardGrid minColumnWidth={300}>
          {events.slice(0, Math.min(visibleCount, tileLimit)).map((event) => (
            <EventTile key={event.id} event={event} />
          ))}
        </CardGrid>
      )}
      <ShowMoreButton
        totalCount={events.length}
        visibleCount={visibleCount}
        onChangeVisibleCount={setVisibleCount}
      />
    </TitledSection>
  )
}
