// Selects an event that can take more items. Selecting a row submits immediately.
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { isLive } from '../../../rules/holds.js'
import { FORM_PADDING } from '../../constants/sizes.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useAvailabilityWindow } from '../../hooks/useAvailabilityWindow.js'
import { useEventTimeline } from '../../hooks/useEventTimeline.js'
import { useNow } from '../../hooks/useNow.js'
import { searchTimeline } from '../../utils/agenda.js'
import { formatDayRange } from '../../utils/dates.js'
import { joinDetails } from '../../utils/text.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import EmptyView from '../common/EmptyView.js'
import ListRow from '../common/ListRow.js'
import SearchField from '../common/SearchField.js'
import Stack from '../common/Stack.js'
import VirtualList from '../common/VirtualList.js'
import DateBadge from '../events/DateBadge.js'
import BookingSheet from './BookingSheet.js'
import { confirmRepeats } from './confirmRepeats.js'

const NO_EVENTS = {
  icon: CalendarDays,
  title: 'No open events',
  message: 'Start a new event to book this.',
}
const NO_MATCHES = {
  icon: SearchX,
  title: 'No events match',
  message: 'Try another name, client or venue.',
}

/**
 * Closes when `onSelect(event, sendRequest)` returns a truthy value. `renderAvailability(event)`
 * renders each row's status, and `children` are rendered above the list.
 * `onCreateEvent(times)` receives `{ startAt, endAt }` when DateRangeChip has a date selected.
 */
export default function EventPickerSheet({
  title,
  subtitle,
  renderAvailability,
  onSelect,
  onCreateEvent,
  onClose,
  children,
}) {
  const action = useAsyncAction()
  const timeline = useEventTimeline()
  const now = useNow()
  const { isCustom, eventTimes } = useAvailabilityWindow()
  const [query, setQuery] = useState('')

  const events = useMemo(() => {
    const openEntries = timeline.filter(({ event }) => isLive(event))
    return searchTimeline(openEntries, query, now)
  }, [timeline, now, query])

  const selectEvent = (event) =>
    action.runAction(async (sendRequest) => {
      const result = await onSelect(event, confirmRepeats(sendRequest))
      if (result) onClose(result)
    })

  function handleCreateEvent() {
    onClose()
    onCreateEvent(isCustom ? eventTimes : {})
  }

  const renderEvent = ({ item: event }) => (
    <ListRow
      title={event.name}
      leading={<DateBadge time={event.startAt} />}
      disabled={action.isPending}
      onPress={() => selectEvent(event)}
      style={styles.gutter}
    >
      <AppText variant="small" color="muted" numberOfLines={2}>
        {joinDetails(formatDayRange(event.startAt, event.endAt), event.clientName)}
      </AppText>
      {renderAvailability(event)}
    </ListRow>
  )

  // The header scrolls with the rows, which large text or a banner would otherwise leave no room for.
  const header = (
    <Stack style={[styles.gutter, styles.header]}>
      {children}
      <SearchField label="Find an event" onSearch={setQuery} />
    </Stack>
  )

  const footer = (
    <ActionButton
      variant="outlined"
      icon={Plus}
      title="Start a new event"
      onPress={handleCreateEvent}
    />
  )

  return (
    <BookingSheet
      action={action}
      title={title}
      subtitle={subtitle}
      scrollable={false}
      footer={footer}
    >
      <VirtualList
        data={events}
        extraData={action.isPending}
        keyExtractor={(event) => event.id}
        renderItem={renderEvent}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyView {...(query ? NO_MATCHES : NO_EVENTS)} />}
      />
    </BookingSheet>
  )
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: FORM_PADDING },
  header: { paddingBottom: 6 },
})
