// Adding to, lowering and removing an event's lines. Each function returns a new event.
import { isLive, uncountedQty } from '../holds.js'
import { LIMITS } from '../limits.js'
import { invalid, notFound, Refusal } from '../refusal.js'

export const newLine = (item) => ({
  itemId: item.id,
  itemName: item.name,
  qty: 0,
  unitPrice: item.rentalPrice,
  shares: [],
  subHiredQty: 0,
  supplier: '',
  returnedQty: 0,
  damagedQty: 0,
  missingQty: 0,
  writtenOffQty: 0,
  repairQty: 0,
  scrappedQty: 0,
  intakes: [],
  damageReports: [],
})

export const lineForItem = (event, itemId) =>
  event.reservations.find((line) => line.itemId === itemId)

export function lineById(event, reservationId) {
  const line = event.reservations.find(({ id }) => id === reservationId)
  if (!line) throw notFound('line')
  return line
}

export const replaceLine = (event, changed) => ({
  ...event,
  reservations: event.reservations.map((line) => (line.itemId === changed.itemId ? changed : line)),
})

/** Units on a line that came with no backdrop. */
export const looseQty = (line) => line.shares.reduce((rest, share) => rest - share.qty, line.qty)

export const canLowerLines = (event) => ['draft', 'booked', 'cancelled'].includes(event.status)

export const canChangeSubHire = (line) => uncountedQty(line) === line.qty

function requireRaisable(event) {
  if (!isLive(event)) {
    throw new Refusal('wrong_status', `A ${event.status} event can’t take more items.`)
  }
}

export function requireLowerable(event) {
  if (!canLowerLines(event)) {
    throw new Refusal('wrong_status', 'These items have gone out, so check them in instead.')
  }
}

function raised(line, qty, backdrop) {
  if (line.qty + qty > LIMITS.quantity) {
    throw invalid('qty', `A line holds at most ${LIMITS.quantity} units.`)
  }
  if (!backdrop) return { ...line, qty: line.qty + qty }
  const earlier = line.shares.find((share) => share.backdropId === backdrop.id)
  const share = { backdropId: backdrop.id, name: backdrop.name, qty: qty + (earlier?.qty ?? 0) }
  const shares = [...line.shares.filter((other) => other !== earlier), share]
  return { ...line, qty: line.qty + qty, shares }
}

/** `additions` are `{ item, qty }`. An item that is already on the event is summed. */
export function withAdded(event, additions, backdrop) {
  requireRaisable(event)
  const lines = new Map(event.reservations.map((line) => [line.itemId, line]))
  for (const { item, qty } of additions) {
    lines.set(item.id, raised(lines.get(item.id) ?? newLine(item), qty, backdrop))
  }
  if (lines.size > LIMITS.lines) {
    throw invalid('lines', `An event holds at most ${LIMITS.lines} different items.`)
  }
  const confirms = event.status === 'draft' && !event.keptTentative && additions.length > 0
  return { ...event, status: confirms ? 'booked' : event.status, reservations: [...lines.values()] }
}

// The oldest shares are filled first, so loose units go first and then the newest share.
function sharesWithin(shares, qty) {
  let room = qty
  return shares
    .map((share) => {
      const kept = Math.max(0, Math.min(share.qty, room))
      room -= kept
      return { ...share, qty: kept }
    })
    .filter((share) => share.qty > 0)
}

/** Takes `by` units off a line, from `backdropId`'s share if given. At zero the line goes. */
export function withLowered(event, line, by, backdropId) {
  const qty = line.qty - by
  if (qty <= 0) {
    return { ...event, reservations: event.reservations.filter((other) => other !== line) }
  }
  const shares = line.shares.map((share) =>
    share.backdropId === backdropId ? { ...share, qty: share.qty - by } : share,
  )
  const subHiredQty = Math.min(line.subHiredQty, qty)
  return replaceLine(event, { ...line, qty, subHiredQty, shares: sharesWithin(shares, qty) })
}

export function withoutLine(event, reservationId) {
  const line = lineById(event, reservationId)
  requireLowerable(event)
  return withLowered(event, line, line.qty)
}

export function withoutBackdrop(event, backdropId) {
  const shareOf = (line) => line.shares.find((share) => share.backdropId === backdropId)
  const lines = event.reservations.filter(shareOf)
  if (lines.length === 0) throw notFound('backdrop')
  requireLowerable(event)
  return lines.reduce((rest, line) => withLowered(rest, line, shareOf(line).qty, backdropId), event)
}

export function withSubHire(event, line, subHiredQty, supplier = line.supplier) {
  if (subHiredQty > line.qty) {
    throw invalid('subHiredQty', 'You can’t sub-hire more than the line’s quantity.')
  }
  if (subHiredQty !== line.subHiredQty && !canChangeSubHire(line)) {
    throw new Refusal('wrong_status', 'A sub-hire can’t change once its check-in has begun.')
  }
  return replaceLine(event, { ...line, subHiredQty, supplier: subHiredQty > 0 ? supplier : '' })
}

export function withLineChanged(event, reservationId, changes) {
  const line = lineById(event, reservationId)
  const { qty = line.qty, unitPrice = line.unitPrice } = changes
  if (qty > line.qty) requireRaisable(event)
  if (qty < line.qty) requireLowerable(event)
  const resized = { ...line, qty, unitPrice, shares: sharesWithin(line.shares, qty) }
  const { subHiredQty = Math.min(line.subHiredQty, qty), supplier } = changes
  return withSubHire(event, resized, subHiredQty, supplier)
}

/** Like `withAdded`, where each addition may say that `subHiredQty` of it comes from a `supplier`. */
export function withReserved(event, additions) {
  return additions
    .filter(({ subHiredQty }) => subHiredQty > 0)
    .reduce(
      (rest, { item, subHiredQty, supplier }) => {
        const line = lineForItem(rest, item.id)
        return withSubHire(rest, line, line.subHiredQty + subHiredQty, supplier)
      },
      withAdded(event, additions),
    )
}

/** True when `event` is not cancelled and has at least the quantities of its `earlierVersion`. */
export const includesReservations = (event, earlierVersion) =>
  event.status !== 'cancelled' &&
  event.reservations !== null &&
  earlierVersion.reservations.every(({ itemId, qty }) => lineForItem(event, itemId)?.qty >= qty)
