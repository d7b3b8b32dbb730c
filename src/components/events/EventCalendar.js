// The month calendar with a marker on each day that has events, and the agenda's range chips.
import moment from 'moment'
import { useMemo } from 'react'
import { useEventTimeline } from '../../hooks/useEventTimeline.js'
import { useNow } from '../../hooks/useNow.js'
import { formatDay } from '../../utils/dates.js'
import { filterByPeriod } from '../../utils/agenda.js'
import { formatCount } from '../../utils/text.js'
import Chip from '../common/Chip.js'
import ChipRow from '../common/ChipRow.js'
import MonthGrid from '../common/MonthGrid.js'
import Stack from '../common/Stack.js'

const MAX_DOTS = 3

/** `range` is `{ unit: 'upcoming' }`, or `{ unit, time }` with a `unit` of 'month' or 'day'. */
export default function EventCalendar({ range, onRangeChange }) {
  const timeline = useEventTimeline()
  const now = useNow()
  const { unit, time = now } = range
  const monthEntries = useMemo(
    () =>
      filterByPeriod(timeline, time, 'month').filter(({ event }) => event.status !== 'cancelled'),
    [timeline, time],
  )

  function getDayMarker(day) {
    const dayEntries = filterByPeriod(monthEntries, day, 'day')
    const eventCount = dayEntries.length
    if (eventCount === 0) return undefined
    const isTentative = dayEntries.every(({ event }) => event.status === 'draft')
    return {
      text: eventCount > MAX_DOTS ? String(eventCount) : '•'.repeat(eventCount),
      color: isTentative ? 'tentative' : 'accent',
      label: formatCount(eventCount, isTentative ? 'tentative event' : 'event'),
    }
  }

  return (
    <Stack gap={6}>
      <MonthGrid
        month={time}
        onMonthChange={(month) => onRangeChange({ unit: 'month', time: month })}
        selectedRange={unit === 'day' ? { firstDay: time, lastDay: time } : undefined}
        onSelectDay={(day) => onRangeChange({ unit: 'day', time: day })}
        getDayMarker={getDayMarker}
      />
      <ChipRow>
        <Chip
          title="Upcoming"
          isSelected={unit === 'upcoming'}
          onPress={() => onRangeChange({ unit: 'upcoming' })}
        />
        <Chip
          title={`All of ${moment(time).format('MMMM')}`}
          isSelected={unit === 'month'}
          onPress={() => onRangeChange({ unit: 'month', time })}
        />
        {unit === 'day' && (
          <Chip
            title={formatDay(time)}
            isSelected
            onPress={() => onRangeChange({ unit: 'month', time })}
          />
        )}
      </ChipRow>
    </Stack>
  )
}
