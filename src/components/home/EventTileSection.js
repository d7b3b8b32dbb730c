// A section of Home with one tile per event. Without `emptyMessage` it is hidden when empty.
import { useState } from 'react'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import CardGrid from '../common/CardGrid.js'
import Section from '../common/Section.js'
import EventTile from './EventTile.js'

const PAGE_SIZE = 6

export default function EventTileSection({ title, events, badgeColor, emptyMessage, onPressAll }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  const hiddenCount = events.length - visibleCount
  if (events.length === 0 && !emptyMessage) return null
  return (
    <Section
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
          {events.slice(0, visibleCount).map((event) => (
            <EventTile key={event.id} event={event} />
          ))}
        </CardGrid>
      )}
      {hiddenCount > 0 && (
        <ActionButton
          variant="link"
          title={`Show more (${hiddenCount})`}
          onPress={() => setVisibleCount(visibleCount * 3)}
        />
      )}
    </Section>
  )
}
