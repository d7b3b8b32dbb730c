// The check-in of an event whose lines are loaded. Every change is stored in the device's tally.
import { useCallback } from 'react'
import { canCheckIn } from '../../../rules/events/returns.js'
import { getCheckInTotals, getCount } from '../../../rules/warehouse/tally.js'
import { useHasUnsubmittedTally } from '../../hooks/useHasUnsubmittedTally.js'
import { useTallyCounts, useTallyStore } from '../../hooks/useTally.js'
import { useWalkingOrder } from '../../hooks/useWalkingOrder.js'
import Screen from '../common/Screen.js'
import Tag from '../common/Tag.js'
import CheckInFooter from './CheckInFooter.js'
import CheckInLineCard from './CheckInLineCard.js'
import CheckInSummary from './CheckInSummary.js'
import CheckInUnavailable from './CheckInUnavailable.js'
import DiscardTallyButton from './DiscardTallyButton.js'
import GroupedList from './GroupedList.js'
import ProgressSummary from './ProgressSummary.js'

export default function CheckInForm({ event }) {
  const { updateCounts } = useTallyStore()
  const counts = useTallyCounts(event.id)
  const hasTally = useHasUnsubmittedTally(event.id)
  const lines = useWalkingOrder(event.reservations)
  const totals = getCheckInTotals(lines, counts)

  const changeCount = useCallback(
    (lineId, count) => updateCounts(event.id, (current) => ({ ...current, [lineId]: count })),
    [updateCounts, event.id],
  )

  if (!canCheckIn(event) || lines.length === 0) return <CheckInUnavailable event={event} />
  return (
    <Screen
      title="Check in"
      subtitle={event.name}
      scrollable={false}
      footer={<CheckInFooter event={event} totals={totals} hasTally={hasTally} />}
    >
      <ProgressSummary
        completedCount={totals.qty - totals.remainingQty}
        totalCount={totals.qty}
        suffix="counted"
      >
        {hasTally && <Tag title="Not submitted" color="caution" />}
      </ProgressSummary>
      <GroupedList
        rows={lines}
        renderRow={(line) => (
          <CheckInLineCard line={line} count={getCount(counts, line)} onChangeCount={changeCount} />
        )}
        header={
          <CheckInSummary totals={totals} isReturned={event.status === 'returned' && !hasTally} />
        }
        footer={hasTally ? <DiscardTallyButton eventId={event.id} /> : null}
      />
    </Screen>
  )
}
