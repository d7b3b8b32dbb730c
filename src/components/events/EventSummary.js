// An event's photos, title, times, venue, client and notes. `children` are rendered below the title.
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPin from 'lucide-react-native/icons/map-pin'
import PackageCheck from 'lucide-react-native/icons/package-check'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import Truck from 'lucide-react-native/icons/truck'
import User from 'lucide-react-native/icons/user'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { GUTTER, RADIUS } from '../../constants/sizes.js'
import { useLayout } from '../../hooks/useLayout.js'
import { formatDateTime, formatDateTimeRange } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Icon from '../common/Icon.js'
import Stack from '../common/Stack.js'
import EventCover from './EventCover.js'
import EventTags from './EventTags.js'

// Scaled with the font, so that an icon stays level with the first line of its text.
const ICON_SIZE = 20

const listDetails = (event) =>
  [
    { key: 'times', icon: CalendarDays, text: formatDateTimeRange(event.startAt, event.endAt) },
    {
      key: 'leaves',
      icon: Truck,
      text: event.leavesAt && `Leaves ${formatDateTime(event.leavesAt)}`,
    },
    { key: 'return', icon: PackageCheck, text: `Due back ${formatDateTime(event.returnDueAt)}` },
    { key: 'client', icon: User, text: joinDetails(event.clientName, event.clientContact) },
    { key: 'venue', icon: MapPin, text: event.venue },
    { key: 'notes', icon: StickyNote, text: event.notes },
  ].filter((detail) => detail.text)

export default function EventSummary({ event, children }) {
  const { isTablet } = useLayout()
  const { fontScale } = useWindowDimensions()
  return (
    <Stack gap={GUTTER}>
      <EventCover
        event={event}
        height={isTablet ? 180 : 120}
        isHiddenIfEmpty
        style={styles.cover}
      />
      <Stack gap={4}>
        <EventTags event={event} />
        <AppText variant="title" role="heading" aria-level={2}>
          {event.name}
        </AppText>
      </Stack>
      {children}
      <Card style={styles.details}>
        {listDetails(event).map(({ key, icon, text }) => (
          <Stack key={key} row style={styles.detailRow}>
            <Icon source={icon} color="subtle" size={ICON_SIZE * fontScale} />
            <AppText selectable style={styles.detailText}>
              {text}
            </AppText>
          </Stack>
        ))}
      </Card>
    </Stack>
  )
}

const styles = StyleSheet.create({
  cover: { borderRadius: RADIUS.card, overflow: 'hidden' },
  details: { gap: 10 },
  detailRow: { alignItems: 'flex-start' },
  detailText: { flex: 1 },
})
