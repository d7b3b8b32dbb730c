// What each write does to an event in the model, or why it is refused. Each changes its arguments.
import { byId, countIn, lineOf, uncounted } from './counting.js'

export class Refused extends Error {}

export function refuseIf(condition, why) {
  if (condition) throw new Refused(why)
}

export const isIn = (event, ...statuses) => statuses.includes(event.status)

export function move(event, times) {
  const byStart = (times.startAt ?? event.startAt) - event.startAt
  const byEnd = (times.endAt ?? event.endAt + byStart) - event.endAt
  if (event.leavesAt !== null) event.leavesAt += byStart
  event.startAt += byStart
  event.endAt += byEnd
  event.returnDueAt += byEnd
  Object.assign(event, times)
  refuseIf(event.leavesAt !== null && event.leavesAt > event.startAt, 'leaves after the start')
  refuseIf(event.endAt <= event.startAt || event.returnDueAt < event.endAt, 'times out of order')
}

export const blankLine = (itemId) => ({
  itemId,
  // One entry for each unit: the backdrop that brought it, or null. The last is dropped first.
  sources: [],
  qty: 0,
  subHired: 0,
  returned: 0,
  damaged: 0,
  missing: 0,
  writtenOff: 0,
  inRepair: 0,
  scrapped: 0,
  cameBackAt: [],
})

export function raise(event, itemId, qty, backdropId = null) {
  refuseIf(!isIn(event, 'draft', 'booked', 'out'), 'takes no more')
  if (!lineOf(event, itemId)) event.lines.push(blankLine(itemId))
  const line = lineOf(event, itemId)
  const rank = (source) => (source === null ? 2 : Number(source === backdropId))
  line.sources = [...line.sources, ...Array(qty).fill(backdropId)].sort((a, b) => rank(a) - rank(b))
  line.qty += qty
}

export function add(model, event, itemId, qty, backdropId) {
  refuseIf(byId(model.items, itemId).deleted, 'deleted item')
  raise(event, itemId, qty, backdropId)
}

/** `saved` is the event before this write. Units that it sent out can't be taken off. */
export function lower(event, saved, itemId, by, backdropId) {
  const line = lineOf(event, itemId)
  refuseIf(!line || by < 0 || by > line.qty, 'not that many on the line')
  const sentOut = isIn(event, 'out', 'returned', 'closed') ? (lineOf(saved, itemId)?.qty ?? 0) : 0
  refuseIf(line.qty - by < sentOut, 'gone out')
  for (let n = 0; n < by; n++) line.sources.splice(line.sources.lastIndexOf(backdropId), 1)
  line.qty -= by
  line.subHired = Math.min(line.subHired, line.qty)
  event.lines = event.lines.filter(({ qty }) => qty > 0)
}

export function subHire(event, itemId, total) {
  const line = lineOf(event, itemId)
  refuseIf(total > line.qty, 'more sub-hired than booked')
  refuseIf(total !== line.subHired && uncounted(line) < line.qty, 'check-in has begun')
  line.subHired = total
}

export function setStatus(model, event, status) {
  const allowed = {
    draft: isIn(event, 'booked', 'cancelled'),
    booked: isIn(event, 'draft', 'cancelled') || (isIn(event, 'out') && !event.checkedIn),
    out: isIn(event, 'booked'),
    returned: isIn(event, 'out') && !event.lines.some(uncounted),
    closed: isIn(event, 'returned'),
    cancelled: isIn(event, 'draft', 'booked'),
  }
  event.tentative = status === 'draft'
  if (status === event.status) return
  refuseIf(!allowed[status], `${event.status} to ${status}`)
  if (status === 'out') event.outAt = model.now
  if (status === 'booked') event.outAt = null
  event.status = status
}

export function holdForRepair(model, event, itemId, qty) {
  const line = lineOf(event, itemId)
  line.inRepair += qty
  refuseIf(line.inRepair + line.scrapped > line.damaged, 'not that many damaged')
  refuseIf(countIn('repair', model, event, itemId) < line.inRepair, 'those are the supplier’s')
}

function count(model, line, { returnedQty = 0, damagedQty = 0, missingQty = 0 }) {
  line.returned += returnedQty
  line.damaged += damagedQty
  line.missing += missingQty
  refuseIf(line.returned < 0 || uncounted(line) < 0, 'count out of range')
  refuseIf(line.missing < line.writtenOff || line.damaged < line.scrapped, 'already written off')
  line.inRepair = Math.min(line.inRepair, line.damaged - line.scrapped)
  while (line.cameBackAt.length < line.returned + line.damaged) line.cameBackAt.push(model.now)
  line.cameBackAt.length = line.returned + line.damaged
}

export function checkIn(model, event, counts) {
  refuseIf(!isIn(event, 'out', 'returned'), 'not out')
  for (const { itemId, repairQty = 0, ...counted } of counts) {
    count(model, lineOf(event, itemId), counted)
    holdForRepair(model, event, itemId, repairQty)
  }
  event.checkedIn = true
  event.status = event.lines.some(uncounted) ? 'out' : 'returned'
}

export const find = (model, event, itemId, qty) =>
  count(model, lineOf(event, itemId), { missingQty: -qty, returnedQty: qty })

export function repair(model, event, itemId, qty) {
  const line = lineOf(event, itemId)
  refuseIf(qty > line.inRepair, 'not that many in repair')
  line.inRepair -= qty
}

export function writeOff(model, event, itemId, from, asked) {
  const line = lineOf(event, itemId)
  const open = countIn(from, model, event, itemId)
  const qty = asked ?? open
  refuseIf(qty === 0 || qty > open, 'not that many to write off')
  if (from === 'missing') line.writtenOff += qty
  else Object.assign(line, { inRepair: line.inRepair - qty, scrapped: line.scrapped + qty })
  const item = byId(model.items, itemId)
  item.qtyOwned = Math.max(0, item.qtyOwned - qty)
}
