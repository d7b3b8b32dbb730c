// Confirms closing an event, which cannot be undone, and names what is still unsettled.
import { listEventIncidents, sumIncidentQty } from '../../../rules/warehouse/incidents.js'
import { formatCount } from '../../utils/text.js'
import { formatEventTotal } from '../../utils/totalText.js'
import { confirmAction } from '../common/dialogs.js'

function describeMissingReceipt(event, workspace, receipts) {
  const isBilled = [...receipts.values()].some(
    ({ eventId, kind, status }) => eventId === event.id && kind === 'rental' && status === 'issued',
  )
  if (isBilled) return null
  const { value, isRefund } = formatEventTotal(event, workspace)
  return `It has no receipt for its ${value}${isRefund ? ' refund' : ''} yet. You can still save one afterwards.`
}

function describeMissingUnits(event) {
  const missingQty = sumIncidentQty(listEventIncidents(event), 'missing')
  if (missingQty === 0) return null
  return `Its ${formatCount(missingQty, 'missing unit')} can still be marked found or written off.`
}

export function confirmClosing(replica, event, { hasTally }) {
  const { workspaces, receipts } = replica.recordsStore.getState()
  const paragraphs = [
    'A closed event can’t be reopened, and its return count can’t be corrected.',
    hasTally && 'The count on this device that you haven’t submitted can no longer be saved.',
    describeMissingReceipt(event, workspaces.get(replica.workspaceId), receipts),
    describeMissingUnits(event),
  ]
  return confirmAction({
    title: `Close ${event.name}?`,
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmTitle: 'Close event',
    cancelTitle: 'Keep it open',
    isDestructive: true,
  })
}
