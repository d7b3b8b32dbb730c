// Turns an event's plan into what people did about it, and when.
import moment from 'moment'
import { saveReceipts } from './billing.js'
import { linesOf } from './catalog.js'

const PATHS = {
  draft: ['book', 'holdOrCancel'],
  cancelled: ['book', 'holdOrCancel'],
  booked: ['book'],
  out: ['book', 'markOut'],
  returned: ['book', 'markOut', 'checkIn'],
  closed: ['book', 'markOut', 'checkIn', 'closeEvent'],
}

/** Gives `[{ at, run }]`, all before today. */
export function stepsOf(plan, { owner, member, ids, now }) {
  const {
    day,
    hours,
    reaches,
    items,
    backdrops = [],
    subHired = {},
    counts = {},
    billing = {},
    ...details
  } = plan
  const timeOn = (days, hour) => moment(now).add(days, 'days').startOf('day').hour(hour).toDate()
  const entryFor = (table, { itemId }) =>
    table[Object.keys(table).find((item) => ids[item] === itemId)]

  let event
  async function act(person, action, body) {
    event = await person.post(`/events/${event.id}/${action}`, body)
  }

  async function book() {
    event = await owner.post('/events', {
      ...details,
      startAt: timeOn(day, hours[0]),
      endAt: timeOn(day, hours[1]),
      returnDueAt: timeOn(day + 1, 14),
    })
    for (const backdrop of backdrops) await act(owner, 'deploy', { backdropId: ids[backdrop] })
    const lines = linesOf(ids, items).map((line) => ({ ...line, ...entryFor(subHired, line) }))
    await act(owner, 'reservations', { lines })
  }

  function countOf(line) {
    const count = { damagedQty: 0, missingQty: 0, ...entryFor(counts, line) }
    return {
      ...count,
      reservationId: line.id,
      returnedQty: line.qty - count.damagedQty - count.missingQty,
    }
  }

  const closedAt = timeOn(day + 3, 9)

  async function closeEvent() {
    for (const line of event.reservations.filter(({ missingQty }) => missingQty > 0)) {
      await act(owner, 'write-offs', { reservationId: line.id })
    }
    await saveReceipts({ owner, event, billing, issuedAt: closedAt })
  }

  const steps = {
    book: { at: timeOn(day - 40, 10), run: book },
    holdOrCancel: {
      at: timeOn(day - 12, 11),
      run: () => act(owner, 'status', { status: reaches }),
    },
    markOut: { at: timeOn(day - 1, 16), run: () => act(member, 'status', { status: 'out' }) },
    checkIn: {
      at: timeOn(day + 1, 12),
      run: () => act(member, 'check-ins', { lines: event.reservations.map(countOf) }),
    },
    closeEvent: { at: closedAt, run: closeEvent },
  }
  return PATHS[reaches].map((name) => steps[name])
}
