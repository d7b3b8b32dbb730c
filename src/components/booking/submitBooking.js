// Sends a request that promises stock, and opens the Conflict sheet when the server reports a shortage.
import { joinLineItems } from '../../../rules/backdrops.js'
import { withAdded } from '../../../rules/events/lines.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { openSheet } from '../../store/sheetStore.js'
import { showToast } from '../../store/toastStore.js'
import ConflictSheet from './ConflictSheet.js'

/**
 * `booking` is `{ request, eventId?, buildProposedEvent, canChangeDates? }`, where
 * `buildProposedEvent(savedEvent, items)` applies the same change locally.
 * Returns the saved event, or undefined when the user cancels the Conflict sheet.
 */
export async function submitBooking(replica, sendRequest, booking) {
  const { request, eventId, buildProposedEvent, canChangeDates } = booking
  try {
    return await sendRequest(request)
  } catch (error) {
    if (error.code !== 'short') throw error
    // Fixes are computed from the replica, which may not yet contain the competing event.
    await Promise.allSettled([replica.pullChanges()])
    const { events, items } = replica.recordsStore.getState()
    const savedEvent = events.get(eventId) ?? null
    return openSheet(ConflictSheet, {
      request,
      savedEvent,
      proposedEvent: buildProposedEvent(savedEvent, items),
      initialShortages: error.details.shortages,
      canChangeDates,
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

async function submitAddition(replica, sendRequest, { request, eventId, lines }) {
  const event = await submitBooking(replica, sendRequest, {
    request,
    eventId,
    buildProposedEvent: (savedEvent, items) => withAdded(savedEvent, joinLineItems(lines, items)),
  })
  if (event) showAddedToast(event)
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
