// The presentation of each incident kind, and the sheet flow that resolves an incident.
import { warehouseRequests } from '../../services/requests/warehouseRequests.js'
import { openSheet } from '../../store/sheetStore.js'
import { showToast } from '../../store/toastStore.js'
import { showAffectedEvents } from '../booking/showAffectedEvents.js'
import IncidentSheet from './IncidentSheet.js'

const MARK_FOUND = {
  title: 'Found',
  message: 'They count as returned, and can be booked again.',
  formatSubmitTitle: (qty) => `Mark ${qty} found`,
  successMessage: 'Marked found',
  buildRequest: warehouseRequests.markFound,
}

const MARK_REPAIRED = {
  title: 'Repaired',
  message: 'They can be booked again straight away.',
  formatSubmitTitle: (qty) => `Mark ${qty} repaired`,
  successMessage: 'Marked repaired',
  buildRequest: warehouseRequests.markRepaired,
}

const HOLD_FOR_REPAIR = {
  title: 'Hold for repair',
  message: 'They can’t be booked until they are marked repaired.',
  formatSubmitTitle: (qty) => `Hold ${qty} for repair`,
  successMessage: 'Held for repair',
  buildRequest: warehouseRequests.holdForRepair,
  reducesStock: true,
}

export const WRITE_OFF = {
  title: 'Write off',
  message: 'This lowers the quantity you own, and can’t be undone.',
  formatSubmitTitle: (qty) => `Write off ${qty}`,
  successMessage: 'Written off',
  buildRequest: warehouseRequests.writeOff,
  reducesStock: true,
  isDestructive: true,
}

// The key order is the order of the groups on screen.
export const INCIDENT_KINDS = {
  missing: { title: 'Missing', suffix: 'missing', color: 'danger', resolution: MARK_FOUND },
  repair: { title: 'In repair', suffix: 'in repair', color: 'caution', resolution: MARK_REPAIRED },
  damaged: {
    title: 'Damaged but in use',
    suffix: 'damaged',
    color: 'muted',
    resolution: HOLD_FOR_REPAIR,
  },
}

/** Asks for a quantity, then sends the request of `resolution`. */
export async function resolveIncident(replica, incident, resolution) {
  const { event, line } = incident
  const { buildRequest, successMessage, reducesStock, ...sheetProps } = resolution
  const isSaved = await openSheet(IncidentSheet, {
    ...sheetProps,
    incident,
    onSubmit: (qty, sendRequest) =>
      sendRequest(buildRequest(event.id, { reservationId: line.id, qty }, incident.kind)),
  })
  if (!isSaved) return
  showToast(successMessage)
  if (reducesStock) await showAffectedEvents(replica, [line.itemId])
}
