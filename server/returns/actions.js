// Checking an event in, and settling what came back damaged or not at all.
import { lineById } from '../../rules/events/lines.js'
import {
  withCheckIn,
  withFound,
  withRepaired,
  withRepairHold,
  withWriteOff,
  writtenOffTotal,
} from '../../rules/events/returns.js'
import { changeItem } from '../catalog/itemActions.js'
import { findStockItems, items } from '../catalog/itemQueries.js'
import { eventAction } from '../events/actions.js'
import { commitEvent } from '../events/commit.js'
import { findEvent, findEventDetails } from '../events/queries.js'
import { isIdempotencyKeyUsed } from '../http/replies.js'
import { requirePhotos } from '../photos/queries.js'

export const checkIn = eventAction((event, { lines }, call) => {
  requirePhotos(
    call,
    lines.map((line) => line.damagePhotoUrl),
  )
  return withCheckIn(event, lines, call.at)
})

/** Reports whether the caller's check-in with the Idempotency-Key `query.key` was committed. */
export function getCheckInStatus(call) {
  const event = findEventDetails(call, call.params.id)
  return { eventId: event.id, isSaved: isIdempotencyKeyUsed(call, call.query.key) }
}

export const markFound = eventAction((event, units, { at }) => withFound(event, units, at))

export const holdForRepair = eventAction(withRepairHold)

export const markRepaired = eventAction(withRepaired)

function lowerQtyOwned(call, itemId, lostQty) {
  // A corrected count can reopen an event whose item has since been deleted.
  if (findStockItems(call, [itemId]).get(itemId).deletedAt) return undefined
  const item = items.find(call, itemId)
  return changeItem(call, item, { qtyOwned: Math.max(0, item.qtyOwned - lostQty) })
}

/** The response includes `changedItem`, so that a device updates the event and `qtyOwned` together. */
export function writeOff(call) {
  const units = call.body
  const event = findEvent(call, call.params.id)
  const settledEvent = withWriteOff(event, units)
  const line = lineById(event, units.reservationId)
  const lostQty = writtenOffTotal(lineById(settledEvent, line.id)) - writtenOffTotal(line)
  const changedItem = lowerQtyOwned(call, line.itemId, lostQty)
  return { ...commitEvent(call, event, settledEvent), changedItem }
}
