// Sends a request that promises stock, and opens the Conflict sheet when the server reports a shortage.
import { joinLineItems } from '../../../rules/backdrops.js'
import { buildRequestConflict } from '../../../rules/events/conflicts.js'
import { withAdded } from '../../../rules/events/lines.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { openSheet } from '../../store/sheetStore.js'
import { showToast } from '../../store/toastStore.js'
import ConflictSheet from './ConflictSheet.js'

async function loadConflict(replica, { eventId, buildProposedEvent }, shortages, fixes) {
  // Fixes are computed from the replica, which may not yet contain the competing event.
  await Promise.allSettled([replica.pullChanges()])
  const { events, items, workspaces } = replica.recordsStore.getState()
  const { reuseStock } = workspaces.get(replica.workspaceId)
  const savedEvent = events.get(eventId) ?? null
  return buildRequestConflict(
    { items, events, reuseStock, now: Date.now() },
    { savedEvent, proposedEvent: buildProposedEvent(savedEvent, items), fixes, shortages },
  )
}

/**
 * `booking` is `{ request, eventId?, buildProposedEvent, canChangeDates?, onConflict? }`, where
 * `buildProposedEvent(savedEvent, items)` applies the same change locally.
 * Returns the saved event, or undefined when the user cancels the Conflict sheet.
 */
export async function submitBooking(replica, sendRequest, booking) {
  const { request, canChangeDates, onConflict } = booking
  try {
    return await sendRequest(request)
  } catch (error) {
    if (error.code !== 'short') throw error
    onConflict?.()
    return openSheet(ConflictSheet, {
      request,
      canChangeDates,
      initialConflict: await loadConflict(replica, booking, error.details.shortages, []),
      loadConflict: (shortages, fixes) => loadConflict(replica, booking, shortages, fixes),
    })
  }
}

function showAddedToast(event) {
  const overdueEvent = event.warnings[0]?.events[0]
  const warning = overdueEvent
    ? ` It depends on decor that is overdue from ${overdueEvent.name}.`
    : ''
  showToast(`Saved to ${event.name}.${warning}`)
}

const countUnits = (event) => event.reservations.reduce((sum, line) => sum + line.qty, 0)

async function submitAddition(replica, sendRequest, { request, eventId, lines }) {
  const previousEvent = replica.recordsStore.getState().events.get(eventId)
  let hadConflict = false
  const event = await submitBooking(replica, sendRequest, {
    request,
    eventId,
    buildProposedEvent: (savedEvent, items) => withAdded(savedEvent, joinLineItems(lines, items)),
    onConflict() {
      hadConflict = true
    },
  })
  if (!event) return undefined
  // The fixes in the Conflict sheet may have dropped everything that was being added.
  if (!hadConflict || countUnits(event) !== countUnits(previousEvent)) showAddedToast(event)
  return event
}

/** `lines` is an array of `{ itemId, qty }`. */
export const submitReservation = (replica, sendRequest, eventId, lines) =>
  submitAddition(replica, sendRequest, {
    request: eventRequests.reserveItems(eventId, lines),
    eventId,
    lines,
  })

export const submitDeployment = (replica, sendRequest, eventId, backdrop) =>
  submitAddition(replica, sendRequest, {
    request: eventRequests.deployBackdrop(eventId, backdrop.id),
    eventId,
    lines: backdrop.lines,
  })
