// The nearest dates on the same weekday on which the whole order is available.
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import moment from 'moment'
import { useMemo } from 'react'
import { findAvailableTimes } from '../../../rules/events/fixOptions.js'
import { useStock } from '../../hooks/useStock.js'
import { formatDay } from '../../utils/dates.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'

const MAX_WEEK_OFFSET = 26
const MAX_SUGGESTIONS = 3

/** Returns ISO times nearest first. Adding calendar weeks keeps the local time across DST changes. */
function listWeeklyStartTimes(startAt) {
  const startTimes = []
  for (let weekOffset = 1; weekOffset <= MAX_WEEK_OFFSET; weekOffset += 1) {
    startTimes.push(moment(startAt).add(weekOffset, 'weeks').toISOString())
    startTimes.push(moment(startAt).subtract(weekOffset, 'weeks').toISOString())
  }
  return startTimes
}

export default function AlternativeDates({ conflict, onSelect }) {
  const { event, savedEvent } = conflict
  const stock = useStock()
  const suggestions = useMemo(() => {
    const startTimes = listWeeklyStartTimes(event.startAt).filter(
      (startAt) => startAt !== savedEvent?.startAt,
    )
    const reservations = event.reservations.filter((line) => stock.items.has(line.itemId))
    return findAvailableTimes(stock, { ...event, reservations }, startTimes, MAX_SUGGESTIONS).sort(
      (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt),
    )
  }, [stock, event, savedEvent])

  if (suggestions.length === 0) {
    const weekday = moment(event.startAt).format('dddd')
    return (
      <AppText variant="small" color="muted">
        {`The whole order fits on no other ${weekday} within ${MAX_WEEK_OFFSET} weeks.`}
      </AppText>
    )
  }
  return (
    <RowGroup label="The whole order fits on">
      {suggestions.map((times) => (
        <ListRow
          key={times.startAt}
          icon={CalendarCheck}
          title={`Move to ${formatDay(times.startAt)}`}
          onPress={() => onSelect(times)}
        />
      ))}
    </RowGroup>
  )
}
