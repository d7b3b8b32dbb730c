// The check-in of an event whose lines are loaded. Every change is stored in the device's tally.
import { useCallback, useState } from 'react'
import { canCheckIn } from '../../../rules/events/returns.js'
import { findScannedRow } from '../../../rules/warehouse/scans.js'
import { getCheckInTotals, getCount } from '../../../rules/warehouse/tally.js'
import { useHasUnsubmittedTally } from '../../hooks/useHasUnsubmittedTally.js'
import { useReplica } from '../../hooks/useReplica.js'
import { useTallyCounts, useTallyStore } from '../../hooks/useTally.js'
import { useWalkingOrder } from '../../hooks/useWalkingOrder.js'
import Screen from '../common/Screen.js'
import Stack from '../common/Stack.js'
import Tag from '../common/Tag.js'
import CameraToggle from '../scanning/CameraToggle.js'
import ScanPanel from '../scanning/ScanPanel.js'
import CheckInFooter from './CheckInFooter.js'
import CheckInLineCard from './CheckInLineCard.js'
import CheckInSummary from './CheckInSummary.js'
import CheckInUnavailable from './CheckInUnavailable.js'
import DiscardTallyButton from './DiscardTallyButton.js'
import GroupedList from './GroupedList.js'
import LargeButton from './LargeButton.js'
import ProgressSummary from './ProgressSummary.js'
import SearchableList from './SearchableList.js'
import { useAffectedEventsSheet } from './useAffectedEventsSheet.js'

export default function CheckInForm({ event }) {
  const { recordsStore } = useReplica()
  const { updateCounts } = useTallyStore()
  const counts = useTallyCounts(event.id)
  const hasTally = useHasUnsubmittedTally(event.id)
  const lines = useWalkingOrder(event.reservations)
  const [isCameraOpen, setIsCameraOpen] = useState(false)
  const [scannedItemId, setScannedItemId] = useState(null)
  const scannedLine = lines.find((line) => line.itemId === scannedItemId)
  const totals = getCheckInTotals(lines, counts)
  useAffectedEventsSheet(event.id)

  const changeCount = useCallback(
    (line, changes) =>
      updateCounts(event.id, (current) => ({
        ...current,
        [line.id]: { ...getCount(current, line), ...changes },
      })),
    [updateCounts, event.id],
  )

  // The camera closes, so that the counters and the keyboard fit on a phone.
  function showScannedLine(code) {
    const { row, errorMessage } = findScannedRow(code, lines, recordsStore.getState())
    if (row) {
      setScannedItemId(row.itemId)
      setIsCameraOpen(false)
    }
    return { errorMessage }
  }

  const renderRow = (line) => (
    <CheckInLineCard line={line} count={getCount(counts, line)} onChangeCount={changeCount} />
  )

  // The key clears the error of a failed Save once that tally is gone.
  const footer = <CheckInFooter key={hasTally} event={event} totals={totals} hasTally={hasTally} />

  if (!canCheckIn(event) || lines.length === 0) return <CheckInUnavailable event={event} />
  return (
    <Screen
      title="Check in"
      subtitle={event.name}
      scrollable={false}
      headerActions={<CameraToggle isOpen={isCameraOpen} onChange={setIsCameraOpen} />}
      footer={footer}
    >
      <ScanPanel isCameraOpen={isCameraOpen} onScan={showScannedLine} />
      <ProgressSummary
        completedCount={totals.qty - totals.remainingQty}
        totalCount={totals.qty}
        suffix="counted"
      >
        {hasTally && <Tag title="Not submitted" color="caution" />}
      </ProgressSummary>
      {scannedLine ? (
        <GroupedList
          key={scannedLine.id}
          rows={[scannedLine]}
          renderRow={renderRow}
          footer={
            <Stack row>
              <LargeButton
                fill
                variant="outlined"
                title="Show all items"
                onPress={() => setScannedItemId(null)}
              />
              <LargeButton
                fill
                variant="outlined"
                title="Scan the next"
                disabled={isCameraOpen}
                onPress={() => setIsCameraOpen(true)}
              />
            </Stack>
          }
        />
      ) : (
        <SearchableList
          rows={lines}
          renderRow={renderRow}
          header={<CheckInSummary totals={totals} />}
          footer={hasTally ? <DiscardTallyButton eventId={event.id} /> : null}
        />
      )}
    </Screen>
  )
}
