// The earlier return time, if any, at which an event's decor is back before the next event needs it.
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useMemo } from 'react'
import { findOwnReturnTime } from '../../../rules/events/earlyReturns.js'
import { formatDateTime } from '../../utils/dates.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'

export default function OwnReturnOption({ conflict, onSelect }) {
  const returnDueAt = useMemo(() => findOwnReturnTime(conflict), [conflict])
  if (!returnDueAt) return null
  return (
    <RowGroup label="It all fits with an earlier return">
      <ListRow
        icon={CalendarClock}
        title={`Bring it back by ${formatDateTime(returnDueAt)}`}
        subtitle={`Instead of ${formatDateTime(conflict.event.returnDueAt)}`}
        onPress={() => onSelect(returnDueAt)}
      />
    </RowGroup>
  )
}
