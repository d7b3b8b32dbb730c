// An event's status, plus tags for an overdue return and for short lines.
import { isOverdue } from '../../../rules/holds.js'
import { shortLinesOf } from '../../../rules/standing.js'
import { EVENT_STATUS_DISPLAY } from '../../constants/eventStatuses.js'
import { useStock } from '../../hooks/useStock.js'
import { formatCount } from '../../utils/text.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'

export default function EventTags({ event }) {
  const stock = useStock()
  const shortLineCount = shortLinesOf(stock, event).length
  return (
    <Stack row wrap gap={10}>
      <Tag {...EVENT_STATUS_DISPLAY[event.status]} />
      {isOverdue(event, stock.now) && <Tag color="danger" title="Overdue" />}
      {shortLineCount > 0 && (
        <Tag color="danger" title={`${formatCount(shortLineCount, 'item')} short`} />
      )}
    </Stack>
  )
}
