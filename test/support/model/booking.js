// How the model takes a write to an event: apply it and its fixes, then judge what it promises.
import {
  byId,
  countIn,
  freeDuring,
  heldDuring,
  isLate,
  lineOf,
  spanOf,
  unitsOf,
  unitsOn,
} from './counting.js'
import { add, isIn, lower, move, Refused, refuseIf, subHire } from './eventWrites.js'

function applyFix(model, event, saved, fix, backdropId) {
  const line = lineOf(event, fix.itemId)
  refuseIf(fix.type !== 'returnEarly' && !line, 'no such line')
  if (fix.type === 'reduce') lower(event, saved, fix.itemId, line.qty - fix.qty, backdropId)
  if (fix.type === 'subHire') subHire(event, fix.itemId, line.subHired + fix.qty)
  if (fix.type === 'substitute') {
    lower(event, saved, fix.itemId, fix.qty, backdropId)
    add(model, event, fix.substituteId, fix.qty, backdropId)
  }
  if (fix.type === 'returnEarly') {
    const rival = byId(model.events, fix.eventId)
    refuseIf(!isIn(rival, 'draft', 'booked', 'out'), 'returnEarly requires a live event')
    if (fix.returnDueAt < rival.returnDueAt) move(rival, { returnDueAt: fix.returnDueAt })
  }
}

function promisesMore(model, saved, event, { itemId, qty, subHired }) {
  const was = saved && !isIn(saved, 'cancelled') && lineOf(saved, itemId)
  if (!was || qty - subHired > was.qty - was.subHired) return true
  const leavesSooner = (event.leavesAt ?? event.startAt) < spanOf(model, saved, itemId).from
  return leavesSooner || (event.returnDueAt > saved.returnDueAt && !isLate(model, saved))
}

function shortage(model, event, { itemId, qty }) {
  const span = spanOf(model, event, itemId)
  const lacking = unitsOn(model, event, itemId).length - freeDuring(model, itemId, span, event)
  const shortBy = Math.min(lacking, countIn('away', model, event, itemId))
  if (shortBy <= 0) return []
  const rivals = heldDuring(unitsOf(model, itemId, event), span).map((unit) => unit.event.id)
  return { itemId, requested: qty, available: qty - shortBy, rivalUnits: rivals.sort() }
}

/** Runs `change` on the event, which is already in the model. A new one has no id yet. */
export function book(model, event, change, { fixes = [], backdropId } = {}) {
  const saved = event.id ? structuredClone(event) : null
  change()
  for (const fix of fixes) applyFix(model, event, saved, fix, backdropId)
  if (isIn(event, 'draft') && !event.tentative && event.lines.length > 0) event.status = 'booked'

  const shortages = event.lines
    .filter((line) => promisesMore(model, saved, event, line))
    .flatMap((line) => shortage(model, event, line))
  if (shortages.length > 0) throw Object.assign(new Refused('short'), { shortages })
}
