// An event's pull list. `event.pulled` maps an item id to the owned units taken off the shelf.
import { ownQty } from '../holds.js'
import { LIMITS } from '../limits.js'
import { invalid } from '../refusal.js'

/** Accepts any status and any item, because an offline tick may arrive after the event changed. */
export function setPulledQty(event, { itemId, qty }) {
  const pulled = { ...event.pulled, [itemId]: qty }
  if (qty === 0) delete pulled[itemId]
  if (Object.keys(pulled).length > LIMITS.pulledItems) {
    throw invalid('itemId', `A pull list holds at most ${LIMITS.pulledItems} items.`)
  }
  return { ...event, pulled }
}

/** Returns `{ itemId, itemName, requiredQty, pulledQty }` for each item to pull or to put back. */
export function listPullRows(event) {
  const linesByItemId = new Map(event.reservations.map((line) => [line.itemId, line]))
  const itemIds = new Set([...linesByItemId.keys(), ...Object.keys(event.pulled)])
  return [...itemIds]
    .map((itemId) => {
      const line = linesByItemId.get(itemId)
      return {
        itemId,
        itemName: line?.itemName ?? 'Deleted item',
        requiredQty: line && event.status !== 'cancelled' ? ownQty(line) : 0,
        pulledQty: event.pulled[itemId] ?? 0,
      }
    })
    .filter((row) => row.requiredQty > 0 || row.pulledQty > 0)
}

export const isPulled = (row) => row.pulledQty === row.requiredQty

/** True when units were pulled, but not the quantity that the event now requires. */
export const hasPullDifference = (row) => row.pulledQty > 0 && !isPulled(row)

export const listSubHiredLines = (event) =>
  event.status === 'cancelled' ? [] : event.reservations.filter((line) => line.subHiredQty > 0)
