// The rows that each resolve one shortage. `onSelectFixes` receives the row's array of fixes.
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import CircleX from 'lucide-react-native/icons/circle-x'
import { useFixOptions } from '../../hooks/useFixOptions.js'
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter.js'
import { useTable } from '../../hooks/useReplica.js'
import { formatDateTime } from '../../utils/dates.js'
import Banner from '../common/Banner.js'
import ListRow from '../common/ListRow.js'
import Photo from '../common/Photo.js'
import RowGroup from '../common/RowGroup.js'
import SubHireOption from './SubHireOption.js'

function describeEarlyReturns(fixes, events) {
  const eventNames = fixes.map((fix) => events.get(fix.eventId).name).join(', ')
  const dueTime = formatDateTime(fixes[0].returnDueAt)
  if (fixes.length === 1) {
    return {
      title: `Collect early from ${eventNames}`,
      subtitle: `Its return becomes due ${dueTime}`,
    }
  }
  return {
    title: `Collect early from ${fixes.length} events`,
    subtitle: `${eventNames}: their returns become due ${dueTime}`,
  }
}

export default function FixOptionList({ conflict, shortage, disabled, onSelectFixes }) {
  const events = useTable('events')
  const formatAmount = useMoneyFormatter()
  const { similarFixes, categoryFixes, earlyReturnOptions, reduceFix, revertFix, canSubHire } =
    useFixOptions(conflict, shortage)

  function buildSubstituteRow(fix, reason) {
    const substitute = conflict.stock.items.get(fix.substituteId)
    return {
      fixes: [fix],
      title: `Use ${fix.qty} × ${substitute.name}`,
      subtitle: `${reason} · ${formatAmount(substitute.rentalPrice)} each`,
      leading: <Photo url={substitute.photoUrls[0]} size={44} />,
    }
  }

  const rows = [
    ...similarFixes.map((fix) => buildSubstituteRow(fix, 'Similar and available')),
    ...earlyReturnOptions.map((fixes) => ({
      fixes,
      icon: CalendarClock,
      ...describeEarlyReturns(fixes, events),
    })),
    reduceFix && { fixes: [reduceFix], icon: CircleMinus, title: `Reduce to ${reduceFix.qty}` },
    ...categoryFixes.map((fix) => buildSubstituteRow(fix, 'Same category')),
    revertFix && {
      fixes: [revertFix],
      icon: CircleX,
      title: revertFix.qty > 0 ? `Keep the ${revertFix.qty} already booked` : 'Remove the line',
    },
  ].filter(Boolean)

  if (rows.length === 0 && !canSubHire) {
    return (
      <Banner message="Check-in has begun for these, so finish it or fix the other event instead." />
    )
  }
  return (
    <RowGroup>
      {rows.map(({ fixes, ...rowProps }, index) => (
        <ListRow
          key={index}
          disabled={disabled}
          onPress={() => onSelectFixes(fixes)}
          {...rowProps}
        />
      ))}
      {canSubHire && (
        <SubHireOption
          conflict={conflict}
          shortage={shortage}
          disabled={disabled}
          onSelectFixes={onSelectFixes}
        />
      )}
    </RowGroup>
  )
}
