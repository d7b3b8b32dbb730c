// A new event, and a copy of an existing one on another date.
import { defaultReturnDue, withDetails } from './dates.js'
import { newLine } from './lines.js'

const UNSTARTED = {
  status: 'draft',
  keptTentative: false,
  outAt: null,
  checkedInAt: null,
  deposit: '0.00',
  pulled: {},
}

export function newEvent(details) {
  const { startAt, endAt } = details
  const blank = {
    ...UNSTARTED,
    clientContact: '',
    venue: '',
    notes: '',
    leavesAt: null,
    startAt,
    endAt,
    returnDueAt: defaultReturnDue(endAt),
    discount: '0.00',
    taxPct: null,
    services: [],
    reservations: [],
  }
  return withDetails(blank, details)
}

/** The order and its prices carry over. Counts, sub-hires and the deposit belong to the original. */
export function copyOfEvent(event, details) {
  const reservations = event.reservations.map(({ itemId, itemName, unitPrice, qty, shares }) => ({
    ...newLine({ id: itemId, name: itemName, rentalPrice: unitPrice }),
    qty,
    shares,
  }))
  const status = reservations.length > 0 ? 'booked' : 'draft'
  return withDetails({ ...event, ...UNSTARTED, id: undefined, status, reservations }, details)
}
