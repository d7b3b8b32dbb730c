// An event's pull list. `event.pulled` maps an item id to the owned units taken off the shelf.
// The first pull gives every line a key, so a line without a key was added after pulling began.
import { ownQty } from '../holds.js'
import { LIMITS } from '../limits.js'
import { invalid } from '../refusal.js'

export const hasPulledUnits = (pulled) => Object.values(pulled).some((qty) => qty > 0)

const createInitialPulled = (event) =>
  Object.fromEntries(event.reservations.map((line) => [line.itemId, 0]))

/** Accepts any status and any item, because an offline tick may arrive after the event changed. */
export function setPulledQty(event, { itemId, qty }) {
  const currentPulled = hasPulledUnits(event.pulled) ? event.pulled : createInitialPulled(event)
  const pulled = { ...currentPulled, [itemId]: qty }
  if (Object.keys(pulled).length > LIMITS.pulledItems) {
    throw invalid('itemId', `A pull list holds at most ${LIMITS.pulledItems} items.`)
  }
  return { ...event, pulled: hasPulledUnits(pulled) ? pulled : {} }
}

/** Returns `{ itemId, itemName, requiredQty, pulledQty, isLateAddition }` for each item. */
export function listPullRows(event) {
  const linesByItemId = new Map(event.reservations.map((line) => [line.itemId, line]))
  const itemIds = new Set([...linesByItemId.keys(), ...Object.keys(event.pulled)])
  const hasInitialKeys = hasPulledUnits(event.pulled) && !event.isFirstPullUnsent
  return [...itemIds]
    .map((itemId) => {
      const line = linesByItemId.get(itemId)
      return {
        itemId,
        itemName: line?.itemName ?? 'Deleted item',
        requiredQty: line && event.status !== 'cancelled' ? ownQty(line) : 0,
        pulledQty: event.pulled[itemId] ?? 0,
        isLateAddition: hasInitialKeys && !(itemId in event.pulled),
      }
    })
    .filter((row) => row.requiredQty > 0 || row.pulledQty > 0)
}

export const isPulled = (row) => row.pulledQty === row.requiredQty

/** True when a row needs action beyond the ordinary first pull. */
export const hasPullDifference = (row) =>
  (row.pulledQty > 0 || row.isLateAddition) && !isPulled(row)

export const listSubHiredLines = (event) =>
  event.status === 'cancelled' ? [] : event.reservations.filter((line) => line.subHiredQty > 0)
