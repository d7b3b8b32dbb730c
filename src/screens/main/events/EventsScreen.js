// The Events tab: search, the month calendar and the agenda.
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '../../../components/common/ActionButton.js'
import EmptyView from '../../../components/common/EmptyView.js'
import IconButton from '../../../components/common/IconButton.js'
import Screen from '../../../components/common/Screen.js'
import SearchField from '../../../components/common/SearchField.js'
import SplitView from '../../../components/common/SplitView.js'
import VirtualList from '../../../components/common/VirtualList.js'
import AgendaRow from '../../../components/events/AgendaRow.js'
import EventCalendar from '../../../components/events/EventCalendar.js'
import EventView from '../../../components/events/EventView.js'
import SyncRefreshControl from '../../../components/sync/SyncRefreshControl.js'
import { GAP, GUTTER } from '../../../constants/sizes.js'
import { useDetailSelection } from '../../../hooks/useDetailSelection.js'
import { useEventTimeline } from '../../../hooks/useEventTimeline.js'
import { useNow } from '../../../hooks/useNow.js'
import { getHintTargetRef } from '../../../store/hintTargetStore.js'
import { searchTimeline, selectAgendaEvents } from '../../../utils/agenda.js'
import { getDefaultEventTimes } from '../../../utils/eventTimes.js'

const NO_SELECTION = {
  icon: CalendarDays,
  title: 'Choose an event',
  message: 'Its decor and next steps show here.',
}

export default function EventsScreen({ navigation }) {
  const timeline = useEventTimeline()
  const now = useNow()
  const { selectedId, selectRecord } = useDetailSelection('Event', 'eventId')
  const [query, setQuery] = useState('')
  const [range, setRange] = useState({ unit: 'upcoming' })
  const isSearching = query.trim() !== ''

  const events = useMemo(
    () =>
      isSearching ? searchTimeline(timeline, query, now) : selectAgendaEvents(timeline, range, now),
    [timeline, isSearching, query, range, now],
  )

  function openEditor() {
    const dayRange = { firstDay: range.time, lastDay: range.time }
    const params = range.unit === 'day' ? getDefaultEventTimes(dayRange, now) : undefined
    navigation.navigate('EventEditor', params)
  }

  const emptyState = isSearching ? (
    <EmptyView icon={SearchX} title="No events match" message="Try its name, client or venue." />
  ) : (
    <EmptyView icon={CalendarDays} title={timeline.length > 0 ? 'Nothing booked' : 'No events yet'}>
      <ActionButton title="Add an event" onPress={openEditor} />
    </EmptyView>
  )

  const list = (
    <Screen
      isTabRoot
      title="Events"
      scrollable={false}
      headerActions={
        <IconButton
          ref={getHintTargetRef('newEvent')}
          variant="filled"
          icon={Plus}
          label="New event"
          onPress={openEditor}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          label="Search events"
          placeholder="Name, client or venue"
          onSearch={setQuery}
        />
      </View>
      <VirtualList
        key={query}
        data={events}
        extraData={selectedId}
        keyExtractor={(event) => event.id}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          isSearching ? null : <EventCalendar range={range} onRangeChange={setRange} />
        }
        ListHeaderComponentStyle={styles.calendar}
        ListEmptyComponent={emptyState}
        renderItem={({ item: event }) => (
          <AgendaRow event={event} isSelected={event.id === selectedId} onSelect={selectRecord} />
        )}
      />
    </Screen>
  )

  return (
    <SplitView
      list={list}
      detail={selectedId && <EventView key={selectedId} eventId={selectedId} />}
      emptyViewProps={timeline.length > 0 ? NO_SELECTION : undefined}
    />
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  listContent: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  calendar: { paddingBottom: 6 },
})
