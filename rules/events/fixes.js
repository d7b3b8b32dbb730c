// Applies the Conflict sheet's choices to a change that would otherwise be short.
import { invalid, notFound, Refusal } from '../refusal.js'
import { withDetails } from './dates.js'
import { lineForItem, requireLowerable, withAdded, withLowered, withSubHire } from './lines.js'
import { isLive } from '../holds.js'

function lowerLine(event, line, removedQty, { saved, backdrop }) {
  if (removedQty < 0 || removedQty > line.qty) {
    throw invalid('qty', 'That is more than the line holds.')
  }
  // Units that this change adds can be removed in any status.
  const savedLine = saved && lineForItem(saved, line.itemId)
  if (savedLine && line.qty - removedQty < savedLine.qty) requireLowerable(event)
  return withLowered(event, line, removedQty, backdrop?.id)
}

const LINE_FIXES = {
  reduce: (event, line, fix, context) => lowerLine(event, line, line.qty - fix.qty, context),
  substitute: (event, line, fix, context) =>
    withAdded(
      lowerLine(event, line, fix.qty, context),
      [{ item: context.items.get(fix.substituteId), qty: fix.qty }],
      context.backdrop,
    ),
  subHire: (event, line, fix) => withSubHire(event, line, line.subHiredQty + fix.qty, fix.supplier),
}

export const isLineFix = (fix) => fix.type in LINE_FIXES

/**
 * `context` is `{ saved, items, backdrop? }`: the event before the change (null if new), the
 * substitutes by id, and the backdrop being deployed.
 */
export function withFixes(event, fixes, context) {
  const fixed = fixes.filter(isLineFix).reduce((rest, fix) => {
    const line = lineForItem(rest, fix.itemId)
    if (!line) throw notFound('line')
    return LINE_FIXES[fix.type](rest, line, fix, context)
  }, event)
  // Dropping all that was added books nothing, so the event stays a draft.
  const { status = 'draft', reservations = [] } = context.saved ?? {}
  const booksNothing =
    event.reservations.length > reservations.length && fixed.reservations.length === 0
  return booksNothing ? { ...fixed, status } : fixed
}

/** Returns `event` with the `returnEarly` fixes that name its own id applied. */
export function applyOwnReturnFixes(event, fixes) {
  let updatedEvent = event
  for (const fix of fixes) {
    if (!isLineFix(fix) && fix.eventId === event.id)
      updatedEvent = withEarlierReturn(updatedEvent, fix.returnDueAt)
  }
  return updatedEvent
}

/** Applies a `returnEarly` fix. A `returnDueAt` that is not earlier leaves `event` unchanged. */
export function withEarlierReturn(event, returnDueAt) {
  if (!isLive(event)) throw new Refusal('wrong_status', `That event is already ${event.status}.`)
  if (Date.parse(returnDueAt) >= Date.parse(event.returnDueAt)) return event
  return withDetails(event, { returnDueAt })
}
