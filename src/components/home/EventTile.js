// An event on Home: its photos, status and total, with a shortcut to its next step.
import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import PackageCheck from 'lucide-react-native/icons/package-check'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { isOverdue } from '../../../rules/holds.js'
import { useHasUnsubmittedTally } from '../../hooks/useHasUnsubmittedTally.js'
import { useNow } from '../../hooks/useNow.js'
import { usePalette } from '../../hooks/usePalette.js'
import { useWorkspace } from '../../hooks/useReplica.js'
import { formatRelativeDay, formatTimeOfDay } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import { formatEventTotal } from '../../utils/totalText.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Card from '../common/Card.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import Touchable from '../common/Touchable.js'
import EventCover from '../events/EventCover.js'
import EventTags from '../events/EventTags.js'

const SHORTCUTS_BY_STATUS = {
  booked: {
    title: 'Pull list',
    labelPrefix: 'Pull list for',
    icon: ClipboardList,
    screen: 'PullList',
  },
  out: { title: 'Check in', labelPrefix: 'Check in', icon: PackageCheck, screen: 'CheckIn' },
  returned: {
    title: 'Receipt',
    labelPrefix: 'Receipt for',
    icon: ReceiptText,
    screen: 'ReceiptPreview',
  },
}

function formatKeyTime(event, now) {
  const formatRelativeTime = (time) => `${formatRelativeDay(time, now)}, ${formatTimeOfDay(time)}`
  const isAwaitingReturn = event.status === 'out' && Date.parse(event.endAt) <= now
  if (isAwaitingReturn) return `Due back: ${formatRelativeTime(event.returnDueAt)}`
  const isAwaitingSetUp = event.status === 'booked' && event.leavesAt !== null
  if (isAwaitingSetUp) return `Leaves: ${formatRelativeTime(event.leavesAt)}`
  return formatRelativeTime(event.startAt)
}

function formatTileTotal(event, workspace) {
  const { value, isRefund } = formatEventTotal(event, workspace)
  return isRefund ? `${value} refund` : value
}

function EventTile({ event }) {
  const navigation = useNavigation()
  const palette = usePalette()
  const now = useNow()
  const workspace = useWorkspace()
  const hasUnsubmittedTally = useHasUnsubmittedTally(event.id)
  const params = { eventId: event.id }
  const shortcut = event.reservations?.length === 0 ? undefined : SHORTCUTS_BY_STATUS[event.status]

  return (
    <Card noPadding style={styles.grow}>
      <Touchable onPress={() => navigation.navigate('Event', params)} style={styles.grow}>
        <EventCover event={event} height={112} />
        <Stack gap={4} style={styles.body}>
          <AppText variant="section" numberOfLines={2}>
            {event.name}
          </AppText>
          <AppText variant="small" color="muted" numberOfLines={1}>
            {joinDetails(event.clientName, event.venue)}
          </AppText>
          <EventTags event={event} />
          {hasUnsubmittedTally && <Tag color="caution" title="Count not submitted" />}
        </Stack>
        <View style={[styles.datePill, { backgroundColor: palette.card }]}>
          <AppText variant="smallStrong" color={isOverdue(event, now) ? 'danger' : 'foreground'}>
            {formatKeyTime(event, now)}
          </AppText>
        </View>
      </Touchable>
      <Stack row wrap style={styles.footer}>
        <AppText variant="section" style={styles.grow}>
          {event.reservations && formatTileTotal(event, workspace)}
        </AppText>
        {shortcut && (
          <ActionButton
            small
            variant="outlined"
            icon={shortcut.icon}
            title={shortcut.title}
            label={`${shortcut.labelPrefix} ${event.name}`}
            onPress={() => navigation.navigate(shortcut.screen, params)}
          />
        )}
      </Stack>
    </Card>
  )
}

export default memo(EventTile)

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  body: { paddingHorizontal: 14, paddingTop: 12 },
  datePill: {
    position: 'absolute',
    top: 10,
    left: 10,
    marginRight: 10,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 14,
  },
  footer: {
    minHeight: 60,
    alignContent: 'center',
    paddingHorizontal: 14,
    paddingTop: 4,
    paddingBottom: 12,
  },
})
