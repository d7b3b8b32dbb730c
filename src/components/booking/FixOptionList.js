// The rows that each apply one fix to a shortage.
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import CircleX from 'lucide-react-native/icons/circle-x'
import { useFixOptions } from '../../hooks/useFixOptions.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { useTable } from '../../hooks/useReplica.js'
import { formatDateTime } from '../../utils/dates.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import RowGroup from '../common/RowGroup.js'
import SubHireOption from './SubHireOption.js'

export default function FixOptionList({ event, savedEvent, shortage, selectedFixes, onSelectFix }) {
  const items = useTable('items')
  const events = useTable('events')
  const formatAmount = useMoneyFormatter()
  const { reduceFix, revertFix, substituteFixes, earlyReturnFixes, canSubHire } = useFixOptions({
    event,
    savedEvent,
    shortage,
    selectedFixes,
  })

  function renderSubstitute(fix) {
    const substitute = items.get(fix.substituteId)
    return (
      <ListRow
        key={substitute.id}
        title={`Use ${fix.qty} × ${substitute.name}`}
        subtitle={`Similar and free · ${formatAmount(substitute.rentalPrice)} each`}
        leading={<Photo url={substitute.photoUrls[0]} size={44} />}
        onPress={() => onSelectFix(fix)}
      />
    )
  }

  const renderEarlyReturn = (fix) => (
    <ListRow
      key={fix.eventId}
      icon={CalendarClock}
      title={`Collect early from ${events.get(fix.eventId).name}`}
      subtitle={`Its return becomes due ${formatDateTime(fix.returnDueAt)}`}
      onPress={() => onSelectFix(fix)}
    />
  )

  return (
    <RowGroup>
      {substituteFixes.map(renderSubstitute)}
      {earlyReturnFixes.map(renderEarlyReturn)}
      {reduceFix && (
        <ListRow
          icon={CircleMinus}
          title={`Reduce to ${reduceFix.qty}`}
          onPress={() => onSelectFix(reduceFix)}
        />
      )}
      {revertFix && (
        <ListRow
          icon={CircleX}
          title={revertFix.qty > 0 ? `Keep the ${revertFix.qty} already booked` : 'Remove the line'}
          onPress={() => onSelectFix(revertFix)}
        />
      )}
      {canSubHire && <SubHireOption event={event} shortage={shortage} onSelectFix={onSelectFix} />}
    </RowGroup>
  )
}
