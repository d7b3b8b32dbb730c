// The one way an event is written: apply any fixes, save, and refuse a promise that can't be kept.
// A refusal rolls back the whole transaction, fixes included.
import { changesBetween } from '../../rules/events/changes.js'
import {
  applyOwnReturnFixes,
  isLineFix,
  withEarlierReturn,
  withFixes,
} from '../../rules/events/fixes.js'
import { promisedLines, shortagesOf } from '../../rules/promises.js'
import { Refusal } from '../../rules/refusal.js'
import { requireStockItems } from '../catalog/itemQueries.js'
import { recordHistory } from './historyQueries.js'
import { findEvent, saveEvent } from './queries.js'
import { stockAround, withStanding } from './stock.js'

function applyFixes(call, savedEvent, proposedEvent, { fixes, backdrop }) {
  const competingFixes = fixes.filter((fix) => !isLineFix(fix) && fix.eventId !== proposedEvent.id)
  for (const { eventId, returnDueAt } of competingFixes) {
    changeEvent(call, eventId, (competingEvent) => withEarlierReturn(competingEvent, returnDueAt))
  }
  const substituteIds = fixes.flatMap((fix) => fix.substituteId ?? [])
  const items = requireStockItems(call, substituteIds)
  const event = applyOwnReturnFixes(proposedEvent, fixes)
  return withFixes(event, fixes, { saved: savedEvent, items, backdrop })
}

/** `before` is null for a new event. `options` is `{ fixes?, backdrop? }`. */
export function commitEvent(call, before, wanted, options = {}) {
  const fixed = options.fixes ? applyFixes(call, before, wanted, options) : wanted
  const event = saveEvent(call, before, fixed)
  const stock = stockAround(call, event)

  const shortages = shortagesOf(stock, event, promisedLines(before, event, call.now))
  if (shortages.length > 0) {
    const subject =
      shortages.length === 1 ? `${shortages[0].itemName} is` : `${shortages.length} items are`
    throw new Refusal('short', `${subject} short on these dates.`, { shortages })
  }
  recordHistory(call, event.id, changesBetween(before, event))
  return withStanding(stock, event)
}

/** `change` is a rule that takes the saved event and gives the wanted one. */
export function changeEvent(call, eventId, change, options) {
  const before = findEvent(call, eventId)
  return commitEvent(call, before, change(before), options)
}
