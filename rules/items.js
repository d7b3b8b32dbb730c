// Rules for retiring, changing and deleting an item.
import { awaitsDecision, isLive } from './holds.js'

export const isRetired = (item) => item.qtyOwned === 0

/** Returns the `events` that reserve `itemId`, or have units of it missing or in repair. */
export const findDeletionBlockers = (events, itemId) =>
  events.filter((event) =>
    event.reservations?.some(
      (line) => line.itemId === itemId && (isLive(event) || awaitsDecision(line)),
    ),
  )

/** True when applying `changes` to `item` can leave an existing reservation short. */
export const reducesAvailability = (item, changes) =>
  changes.qtyOwned < item.qtyOwned || changes.turnaroundHours > item.turnaroundHours
