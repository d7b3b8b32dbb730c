// Counting units back in, and settling those that are missing or damaged.
import { ownUnits, uncountedQty } from '../holds.js'
import { LIMITS } from '../limits.js'
import { invalid, Refusal } from '../refusal.js'
import { lineById, replaceLine } from './lines.js'
import { isAllCounted } from './status.js'

const wrongCount = (line, problem) => new Refusal('wrong_count', `${line.itemName}: ${problem}`)

// Each intake starts its own turnaround. A negative `qty` is subtracted from the newest intakes.
function adjustIntakes(intakes, qty, at) {
  if (qty > 0) return [...intakes, { at, qty }]
  let remainingQty = intakes.reduce((sum, intake) => sum + intake.qty, qty)
  const keptIntakes = []
  for (const intake of intakes) {
    if (remainingQty <= 0) break
    keptIntakes.push({ ...intake, qty: Math.min(intake.qty, remainingQty) })
    remainingQty -= intake.qty
  }
  return keptIntakes
}

/** How many more of a line's damaged units can be held for repair. Sub-hired ones can't. */
export function repairableQty(line) {
  const { away, back } = ownUnits(line)
  return Math.min(line.damagedQty - line.repairQty - line.scrappedQty, away + back)
}

function heldForRepair(line, qty) {
  if (qty > repairableQty(line)) {
    throw wrongCount(line, `only ${repairableQty(line)} damaged can be held for repair.`)
  }
  return { ...line, repairQty: line.repairQty + qty }
}

function reported(line, { damageNote = '', damagePhotoUrl = null }, at) {
  if (!damageNote && !damagePhotoUrl) return line
  if (line.damageReports.length >= LIMITS.damageReportsPerLine) {
    throw invalid('damageNote', `A line holds at most ${LIMITS.damageReportsPerLine} damage notes.`)
  }
  const report = { at, note: damageNote, photoUrl: damagePhotoUrl }
  return { ...line, damageReports: [...line.damageReports, report] }
}

function counted(line, count, at) {
  const { returnedQty = 0, damagedQty = 0, missingQty = 0, repairQty = 0 } = count
  const next = {
    ...line,
    returnedQty: line.returnedQty + returnedQty,
    damagedQty: line.damagedQty + damagedQty,
    missingQty: line.missingQty + missingQty,
  }
  if (Math.min(next.returnedQty, next.damagedQty, next.missingQty) < 0) {
    throw wrongCount(line, 'a count can’t go below zero.')
  }
  if (uncountedQty(next) < 0) {
    throw wrongCount(line, `only ${uncountedQty(line)} of ${line.qty} left to count.`)
  }
  if (next.missingQty < line.writtenOffQty || next.damagedQty < line.scrappedQty) {
    throw wrongCount(line, 'units that were written off can’t be counted again.')
  }
  next.repairQty = Math.min(line.repairQty, next.damagedQty - line.scrappedQty)
  next.intakes = adjustIntakes(line.intakes, returnedQty + damagedQty, at)
  return reported(heldForRepair(next, repairQty), count, at)
}

export const canCheckIn = (event) => event.status === 'out' || event.status === 'returned'

/** Counts add to what is saved, so two people can count one event at once. */
export function withCheckIn(event, counts, at) {
  for (const { reservationId } of counts) lineById(event, reservationId)
  if (!canCheckIn(event)) {
    throw new Refusal('wrong_status', 'Only an event that is out can be checked in.')
  }
  const next = counts.reduce(
    (rest, count) => replaceLine(rest, counted(lineById(rest, count.reservationId), count, at)),
    event,
  )
  return { ...next, checkedInAt: at, status: isAllCounted(next) ? 'returned' : 'out' }
}

export function withFound(event, { reservationId, qty }, at) {
  const line = lineById(event, reservationId)
  const missing = line.missingQty - line.writtenOffQty
  if (qty > missing) throw wrongCount(line, `only ${missing} missing.`)
  const found = counted(line, { missingQty: -qty, returnedQty: qty }, at)
  return { ...replaceLine(event, found), checkedInAt: at }
}

export const withRepairHold = (event, { reservationId, qty }) =>
  replaceLine(event, heldForRepair(lineById(event, reservationId), qty))

export function withRepaired(event, { reservationId, qty }) {
  const line = lineById(event, reservationId)
  if (qty > line.repairQty) throw wrongCount(line, `only ${line.repairQty} in repair.`)
  return replaceLine(event, { ...line, repairQty: line.repairQty - qty })
}

/** Own units that a line has taken out of the quantity owned. */
export const writtenOffTotal = (line) => line.writtenOffQty + line.scrappedQty

export function withWriteOff(event, { reservationId, from, qty: asked }) {
  const line = lineById(event, reservationId)
  const open = ownUnits(line)[from]
  const qty = asked ?? open
  if (open === 0) throw wrongCount(line, 'none of your own units are left to write off.')
  if (qty > open) throw wrongCount(line, `only ${open} can be written off.`)
  const changes =
    from === 'missing'
      ? { writtenOffQty: line.writtenOffQty + qty }
      : { repairQty: line.repairQty - qty, scrappedQty: line.scrappedQty + qty }
  return replaceLine(event, { ...line, ...changes })
}
