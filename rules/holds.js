// What a reservation keeps off the shelf, and for how long. Windows are half-open: [from, until).
import { DAY, FOREVER, HOUR } from './time.js'

const LIVE_STATUSES = new Set(['draft', 'booked', 'out'])

export const isLive = (event) => LIVE_STATUSES.has(event.status)

export const isOverdue = (event, now) =>
  event.status === 'out' && now > Date.parse(event.returnDueAt)

export const uncountedQty = (line) =>
  line.qty - line.returnedQty - line.damagedQty - line.missingQty

export const ownQty = (line) => line.qty - line.subHiredQty

/** Missing units count against a line's sub-hired part first. */
export const getSupplierMissingQty = (line) => Math.min(line.missingQty, line.subHiredQty)

/**
 * Where the business's own units on a line are. Counted units are put down to the supplier first,
 * so that a unit is never promised while it may still be at the venue.
 */
export function ownUnits(line) {
  const lost = Math.max(line.missingQty - getSupplierMissingQty(line), line.writtenOffQty)
  const sound = Math.max(0, ownQty(line) - lost - line.repairQty - line.scrappedQty)
  const away = Math.min(uncountedQty(line), sound)
  return { away, back: sound - away, missing: lost - line.writtenOffQty, repair: line.repairQty }
}

export const plannedStart = (event) => Date.parse(event.leavesAt ?? event.startAt)

export const holdStart = (event) =>
  event.outAt ? Math.min(plannedStart(event), Date.parse(event.outAt)) : plannedStart(event)

/** When an event has its decor, before any turnaround. */
export const eventWindow = (event, now) => ({
  from: holdStart(event),
  until: isOverdue(event, now) ? now + DAY : Date.parse(event.returnDueAt),
})

export const getTurnaroundMs = (item) => item.turnaroundHours * HOUR

export const withTurnaround = ({ from, until }, item) => ({
  from,
  until: until + getTurnaroundMs(item),
})

/** Each hold is `{ event, reason, qty, from, until }`. No unit is in two of them. */
export function holdsOf({ event, window, line, item }) {
  if (event.status === 'cancelled') return []
  const units = ownUnits(line)
  const holds = []
  const add = (reason, qty, { from, until }) => {
    if (qty > 0 && until > from) holds.push({ event, reason, qty, from, until })
  }

  add('reserved', units.away, withTurnaround(window, item))
  add('missing', units.missing, { from: window.from, until: FOREVER })
  add('repair', units.repair, { from: window.from, until: FOREVER })
  line.intakes.reduceRight((resting, intake) => {
    const at = Date.parse(intake.at)
    add('turnaround', Math.min(resting, intake.qty), withTurnaround({ from: at, until: at }, item))
    return resting - intake.qty
  }, units.back)
  return holds
}

/** Units that are back on the shelf hold nothing, even on the dates when they were away. */
export const stillHeld = (holds, now) =>
  holds.filter((hold) => hold.reason !== 'turnaround' || hold.until > now)

/** The latest moment at which an event can hold anything, before turnaround; null if it can't. */
export function holdEnd(event) {
  if (event.status === 'cancelled' || event.reservations.length === 0) return null
  if (event.status === 'out' || event.reservations.some(awaitsDecision)) return FOREVER
  return Date.parse(isLive(event) ? event.returnDueAt : event.checkedInAt)
}

/** Whether a line has own units that are missing or in repair. */
export function awaitsDecision(line) {
  const { missing, repair } = ownUnits(line)
  return missing + repair > 0
}
