// Lists the events that have just become short. Each row opens that event's fixes.
import { shortLinesOf } from '../../../rules/standing.js'
import { useTable } from '../../hooks/useReplica.js'
import { useStock } from '../../hooks/useStock.js'
import { openSheet } from '../../store/sheetStore.js'
import { formatDay } from '../../utils/dates.js'
import { formatShortLines } from '../../utils/eventText.js'
import { formatCount } from '../../utils/text.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import ListRow from '../common/ListRow.js'
import RowGroup from '../common/RowGroup.js'
import Sheet from '../common/Sheet.js'
import Tag from '../common/Tag.js'
import ShortLinesSheet from './ShortLinesSheet.js'

export default function AffectedEventsSheet({ eventIds, onClose }) {
  const events = useTable('events')
  const stock = useStock()
  const affectedEvents = eventIds.map((eventId) => {
    const event = events.get(eventId)
    return { event, shortLines: shortLinesOf(stock, event) }
  })
  const shortCount = affectedEvents.filter(({ shortLines }) => shortLines.length > 0).length

  function renderRow({ event, shortLines }) {
    const isShort = shortLines.length > 0
    const fixButton = (
      <ActionButton
        small
        title="Fix"
        label={`Fix ${event.name}`}
        onPress={() => openSheet(ShortLinesSheet, { eventId: event.id })}
      />
    )
    return (
      <ListRow
        key={event.id}
        title={event.name}
        subtitle={formatDay(event.startAt)}
        trailing={isShort ? fixButton : <Tag color="positive" title="Fixed" />}
      >
        {isShort && (
          <AppText variant="smallStrong" color="danger">
            {formatShortLines(shortLines)}
          </AppText>
        )}
      </ListRow>
    )
  }

  return (
    <Sheet
      title={
        shortCount > 0
          ? `This leaves ${formatCount(shortCount, 'event')} short`
          : 'Nothing is short now'
      }
      subtitle="Your change is saved. Short events stay on Home until they are fixed."
      footer={
        <ActionButton
          variant="outlined"
          title={shortCount > 0 ? 'Later' : 'Done'}
          onPress={onClose}
        />
      }
    >
      <RowGroup>{affectedEvents.map(renderRow)}</RowGroup>
    </Sheet>
  )
}
