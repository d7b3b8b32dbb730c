// A month calendar of an item's reserved quantities, and the events of the selected day.
import { useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useState } from 'react'
import { eventsHolding, holdsDuring, totalHeld } from '../../../../rules/availability.js'
import { isOverdue } from '../../../../rules/holds.js'
import { isRetired } from '../../../../rules/items.js'
import { FOREVER } from '../../../../rules/time.js'
import { useStock } from '../../../hooks/useStock.js'
import { formatDay, formatDayRange, getStartOfDay, getTodayWindow } from '../../../utils/dates.js'
import { getDefaultEventTimes } from '../../../utils/eventTimes.js'
import { joinDetails } from '../../../utils/text.js'
import AdaptiveListRow from '../../common/AdaptiveListRow.js'
import AppText from '../../common/AppText.js'
import ListRow from '../../common/ListRow.js'
import MonthGrid from '../../common/MonthGrid.js'
import RowGroup from '../../common/RowGroup.js'
import TitledSection from '../../common/TitledSection.js'
import { describeAvailability } from '../describeAvailability.js'

// Missing and in-repair units are held indefinitely, so they are listed apart from the calendar.
const CALENDAR_HOLD_REASONS = ['reserved', 'turnaround']

const getDayWindow = (day, now) =>
  day === getStartOfDay(now) ? getTodayWindow(now) : { from: day, until: getStartOfDay(day, 1) }

function getHoldNote(event, window, now) {
  if (isOverdue(event, now)) return 'Overdue'
  if (event.status === 'draft') return 'Tentative'
  const isCheckedIn = event.status === 'returned' || event.status === 'closed'
  return isCheckedIn || Date.parse(event.returnDueAt) <= window.from ? 'Turnaround' : null
}

export default function ReservationCalendar({ item, initialDay }) {
  const navigation = useNavigation()
  const stock = useStock()
  const [month, setMonth] = useState(initialDay)
  const [selectedDay, setSelectedDay] = useState(initialDay)
  const selectedRange = { firstDay: selectedDay, lastDay: selectedDay }
  const selectedWindow = getDayWindow(selectedDay, stock.now)
  const availability = describeAvailability(stock, item, selectedWindow)

  const getCalendarHolds = (window) =>
    holdsDuring(stock, item.id, window).filter((hold) =>
      CALENDAR_HOLD_REASONS.includes(hold.reason),
    )

  const dayEvents = eventsHolding(getCalendarHolds(selectedWindow))
  const [nextEvent] = eventsHolding(
    getCalendarHolds({ from: selectedWindow.until, until: FOREVER }),
  )

  function showNextEvent() {
    const day = getStartOfDay(nextEvent.startAt)
    setMonth(day)
    setSelectedDay(day)
  }

  function getDayMarker(day) {
    const window = getDayWindow(day, stock.now)
    const reservedQty = totalHeld(getCalendarHolds(window))
    if (reservedQty === 0) return null
    const { availableQty, text } = describeAvailability(stock, item, window)
    return {
      text: `×${reservedQty}`,
      color: availableQty > 0 ? 'accent' : 'danger',
      label: `${reservedQty} reserved, ${text}`,
    }
  }

  const startEvent = () =>
    navigation.navigate('EventEditor', {
      ...getDefaultEventTimes(selectedRange, stock.now),
      itemId: item.id,
    })

  return (
    <TitledSection title="Reservations">
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        selectedRange={selectedRange}
        onSelectDay={setSelectedDay}
        getDayMarker={getDayMarker}
      />
      <RowGroup>
        <AdaptiveListRow
          accessible
          title={formatDay(selectedDay)}
          trailing={
            <AppText variant="strong" color={availability.color}>
              {availability.text}
            </AppText>
          }
        />
        {dayEvents.map((event) => (
          <ListRow
            key={event.id}
            title={event.name}
            subtitle={joinDetails(
              getHoldNote(event, selectedWindow, stock.now),
              formatDayRange(event.startAt, event.returnDueAt),
            )}
            value={`× ${event.qty}`}
            onPress={() => navigation.navigate('Event', { eventId: event.id })}
          />
        ))}
        {dayEvents.length === 0 && nextEvent && (
          <ListRow
            title="Next reservation"
            value={formatDay(nextEvent.startAt)}
            onPress={showNextEvent}
          />
        )}
        {!isRetired(item) && (
          <ListRow
            icon={CalendarPlus}
            color="accent"
            title="New event on this day"
            hasChevron={false}
            onPress={startEvent}
          />
        )}
      </RowGroup>
    </TitledSection>
  )
}
