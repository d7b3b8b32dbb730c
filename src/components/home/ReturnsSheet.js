// Lists the events that are out, by return time. Selecting one closes the sheet with its id.
import PackageCheck from 'lucide-react-native/icons/package-check'
import { isOverdue } from '../../../rules/holds.js'
import { useNow } from '../../hooks/useNow.js'
import { useTable } from '../../hooks/useReplica.js'
import { formatDateTime } from '../../utils/dates.js'
import EmptyView from '../common/EmptyView.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Sheet from '../common/Sheet.js'
import Tag from '../common/Tag.js'

export default function ReturnsSheet({ onClose }) {
  const now = useNow()
  const outEvents = [...useTable('events').values()]
    .filter((event) => event.status === 'out')
    .sort((a, b) => Date.parse(a.returnDueAt) - Date.parse(b.returnDueAt))

  return (
    <Sheet title="Check in a return">
      {outEvents.length === 0 ? (
        <EmptyView
          icon={PackageCheck}
          title="Nothing is out"
          message="Mark an event out when its decor leaves the warehouse, and it is listed here."
        />
      ) : (
        <RowGroup>
          {outEvents.map((event) => (
            <ListRow
              key={event.id}
              title={event.name}
              subtitle={`Due back ${formatDateTime(event.returnDueAt)}`}
              onPress={() => onClose(event.id)}
            >
              {isOverdue(event, now) && <Tag color="danger" title="Overdue" />}
            </ListRow>
          ))}
        </RowGroup>
      )}
    </Sheet>
  )
}
