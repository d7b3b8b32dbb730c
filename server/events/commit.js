// The one way an event is written: apply any fixes, save, and refuse a promise that can't be kept.
// A refusal rolls back the whole transaction, fixes included.
import { changesBetween } from '../../rules/events/changes.js'
import { isLineFix, withEarlierReturn, withFixes } from '../../rules/events/fixes.js'
import { promisedLines, shortagesOf } from '../../rules/promises.js'
import { invalid, Refusal } from '../../rules/refusal.js'
import { requireStockItems } from '../catalog/itemQueries.js'
import { recordHistory } from './historyQueries.js'
import { findEvent, saveEvent } from './queries.js'
import { stockAround, withStanding } from './stock.js'

function applyFixes(call, saved, wanted, { fixes, backdrop }) {
  for (const { eventId, returnDueAt } of fixes.filter((fix) => !isLineFix(fix))) {
    if (eventId === wanted.id) throw invalid('fixes', 'An event can’t make room for itself.')
    changeEvent(call, eventId, (rival) => withEarlierReturn(rival, returnDueAt))
  }
  const items = requireStockItems(
    call,
    fixes.flatMap((fix) => fix.substituteId ?? []),
  )
  return withFixes(wanted, fixes, { saved, items, backdrop })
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
