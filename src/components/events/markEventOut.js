// Marks an event out, then reports any events that an early departure has left short.
import { plannedStart } from '../../../rules/holds.js'
import { eventRequests } from '../../services/requests/eventRequests.js'
import { showToast } from '../../store/toastStore.js'
import { showAffectedEvents } from '../booking/showAffectedEvents.js'

export async function markEventOut(replica, sendRequest, event) {
  const outEvent = await sendRequest(eventRequests.setStatus(event.id, 'out'))
  showToast(`${event.name} is out.`)
  const hasLeftEarly = Date.parse(outEvent.outAt) < plannedStart(outEvent)
  if (hasLeftEarly) {
    await showAffectedEvents(
      replica,
      outEvent.reservations.map((line) => line.itemId),
    )
  }
}
