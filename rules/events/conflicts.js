// Builds the `{ stock, event, savedEvent, shortages }` from which the fixes for an event are found.
import { createStock } from '../availability.js'
import { shortagesOf } from '../promises.js'
import { shortLinesOf } from '../standing.js'
import { applyOwnReturnFixes, isLineFix, withEarlierReturn, withFixes } from './fixes.js'
import { creditSavedUnits } from './fixOptions.js'

function applyEarlyReturns(events, fixes) {
  const updatedEvents = new Map(events)
  for (const { eventId, returnDueAt } of fixes.filter((fix) => !isLineFix(fix))) {
    updatedEvents.set(eventId, withEarlierReturn(updatedEvents.get(eventId), returnDueAt))
  }
  return updatedEvents
}

/**
 * For a request that the server rejected with `shortages`. The `fixes` sent with it are applied to
 * `stock` and `event`, so that the next fix is verified on top of them. `items` and `events` are Maps.
 */
export function buildRequestConflict(
  { items, events, reuseStock, now },
  { savedEvent, proposedEvent, fixes, shortages },
) {
  const updatedEvents = applyEarlyReturns(events, fixes)
  const stock = createStock({ items, events: updatedEvents.values(), reuseStock, now })
  const event = withFixes(applyOwnReturnFixes(proposedEvent, fixes), fixes, {
    saved: savedEvent,
    items,
  })
  return {
    stock,
    event,
    savedEvent,
    shortages: shortages.map((shortage) =>
      creditSavedUnits({ stock, event, savedEvent, shortage }),
    ),
  }
}

/** For the saved lines of `event` that a fact, such as a loss, has left short. */
export function buildSavedConflict(stock, event) {
  const shortLines = shortLinesOf(stock, event).map(({ line }) => line)
  const shortages = shortagesOf({ ...stock, reuseStock: true }, event, shortLines)
  return { stock, event, savedEvent: event, shortages }
}
