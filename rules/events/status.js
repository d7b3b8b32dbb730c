// The moves that people can make between event statuses.
import { uncountedQty } from '../holds.js'
import { Refusal } from '../refusal.js'

export const EVENT_STATUSES = ['draft', 'booked', 'out', 'returned', 'closed', 'cancelled']

export const isAllCounted = (event) => event.reservations.every((line) => uncountedQty(line) === 0)

const MOVES = {
  draft: {
    from: ['booked', 'cancelled'],
    otherwise: 'Only a booked or cancelled event can be made tentative.',
  },
  booked: {
    from: ['draft', 'cancelled', 'out'],
    when: (event) => !event.checkedInAt,
    otherwise: 'Mark out can’t be undone once a check-in has been saved.',
  },
  out: { from: ['booked'], otherwise: 'Only a booked event can be marked out.' },
  returned: {
    from: ['out'],
    when: isAllCounted,
    otherwise: 'An event is returned when its last unit is checked in.',
  },
  closed: { from: ['returned'], otherwise: 'Only a returned event can be closed.' },
  cancelled: {
    from: ['draft', 'booked'],
    otherwise: 'Only a tentative or booked event can be cancelled.',
  },
}

export function canMoveTo(event, status) {
  const { from, when } = MOVES[status]
  return from.includes(event.status) && (when?.(event) ?? true)
}

export function withStatus(event, status, at) {
  const keptTentative = status === 'draft'
  // Two people may tap the same button; the second tap finds it done.
  if (event.status === status) return { ...event, keptTentative }
  if (!canMoveTo(event, status)) throw new Refusal('wrong_status', MOVES[status].otherwise)
  const outAt = { out: at, booked: null }[status]
  return { ...event, status, keptTentative, outAt: outAt === undefined ? event.outAt : outAt }
}
