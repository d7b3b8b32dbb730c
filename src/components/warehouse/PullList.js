// The pull list of an event whose lines are loaded. Ticks go through the outbox, so they work offline.
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Printer from 'lucide-react-native/icons/printer'
import { useState } from 'react'
import { plannedStart } from '../../../rules/holds.js'
import { isPulled } from '../../../rules/warehouse/pullList.js'
import { findScannedRow } from '../../../rules/warehouse/scans.js'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { usePullRows } from '../../hooks/usePullRows.js'
import { useReplica, useWorkspace } from '../../hooks/useReplica.js'
import { printDocument } from '../../services/printing.js'
import { buildPullEdit } from '../../services/requests/warehouseRequests.js'
import { showToast } from '../../store/toastStore.js'
import { formatDateTime } from '../../utils/dates.js'
import { getPaperSize } from '../../utils/paperSize.js'
import AppText from '../common/AppText.js'
import Banner from '../common/Banner.js'
import EmptyView from '../common/EmptyView.js'
import ErrorBanner from '../common/ErrorBanner.js'
import IconButton from '../common/IconButton.js'
import Screen from '../common/Screen.js'
import Tag from '../common/Tag.js'
import CameraToggle from '../scanning/CameraToggle.js'
import ScanPanel from '../scanning/ScanPanel.js'
import GroupedList from './GroupedList.js'
import OpenEventButton from './OpenEventButton.js'
import ProgressSummary from './ProgressSummary.js'
import { buildPullListDocument } from './pullListDocument.js'
import PullListFooter from './PullListFooter.js'
import PullRow from './PullRow.js'
import { LARGE_TOUCH_SIZE } from './sizes.js'
import SubHiredLines from './SubHiredLines.js'
import { formatPullDifferences, formatPullScan } from './warehouseText.js'

export default function PullList({ event }) {
  const replica = useReplica()
  const businessName = useWorkspace().name
  const rows = usePullRows(event)
  const printAction = useAsyncAction()
  const [isCameraOpen, setIsCameraOpen] = useState(false)
  const pulledCount = rows.filter(isPulled).length
  const differences = formatPullDifferences(rows)

  const pullRow = (row, qty) =>
    replica.enqueueEdits(buildPullEdit(event, row, qty)).catch((error) => showToast(error.message))

  const printList = () =>
    printDocument(buildPullListDocument({ event, rows, businessName, paper: getPaperSize() }))

  function pullScannedRow(code) {
    const { row, errorMessage } = findScannedRow(code, rows, replica.recordsStore.getState())
    if (!row) return { errorMessage }
    if (!isPulled(row)) pullRow(row, row.requiredQty)
    return { successMessage: formatPullScan(row) }
  }

  if (rows.length === 0 && (event.reservations.length === 0 || event.status === 'cancelled')) {
    const message =
      event.status === 'cancelled' ? 'This event was cancelled.' : 'Add items to the event first.'
    return (
      <Screen title="Pull list" subtitle={event.name}>
        <EmptyView icon={ClipboardList} title="Nothing to pull" message={message}>
          <OpenEventButton eventId={event.id} />
        </EmptyView>
      </Screen>
    )
  }

  const headerActions = (
    <>
      <IconButton
        icon={Printer}
        size={LARGE_TOUCH_SIZE}
        label="Print"
        onPress={() => printAction.runAction(printList)}
      />
      <CameraToggle isOpen={isCameraOpen} onChange={setIsCameraOpen} />
    </>
  )
  const footer = (
    <>
      <ErrorBanner source={printAction} />
      {/* The key clears the error of a request whose response was lost, once its result syncs. */}
      <PullListFooter key={event.status} event={event} unpulledCount={rows.length - pulledCount} />
    </>
  )

  return (
    <Screen
      title="Pull list"
      subtitle={event.name}
      scrollable={false}
      headerActions={headerActions}
      footer={footer}
    >
      <ScanPanel isCameraOpen={isCameraOpen} onScan={pullScannedRow} />
      <ProgressSummary completedCount={pulledCount} totalCount={rows.length} suffix="ticked">
        {event.status === 'out' ? (
          <Tag title="This event is out" color="positive" />
        ) : (
          <AppText variant="small" color="muted">
            Needed {formatDateTime(plannedStart(event))}
          </AppText>
        )}
      </ProgressSummary>
      <GroupedList
        rows={rows}
        renderRow={(row) => <PullRow row={row} onPull={pullRow} />}
        header={
          differences ? (
            <Banner
              color="caution"
              title="The load doesn’t match the order"
              message={differences}
            />
          ) : null
        }
        footer={<SubHiredLines event={event} />}
      />
    </Screen>
  )
}
