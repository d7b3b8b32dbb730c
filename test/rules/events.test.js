import assert from 'node:assert/strict'
import { test } from 'node:test'
import { withDetails } from '../../rules/events/dates.js'
import { withAdded, withLineChanged } from '../../rules/events/lines.js'
import { newEvent } from '../../rules/events/newEvent.js'
import { withCheckIn } from '../../rules/events/returns.js'
import { canMoveTo, EVENT_STATUSES, withStatus } from '../../rules/events/status.js'
import { june } from '../support/dates.js'

const drapes = { id: 'drapes', name: 'Drape', rentalPrice: '5.00' }
const draft = newEvent({ leavesAt: june(9), startAt: june(10), endAt: june(11) })

function adding(event, qty, backdrop) {
  const added = withAdded(event, [{ item: drapes, qty }], backdrop)
  return { ...added, reservations: added.reservations.map((line) => ({ ...line, id: 'line' })) }
}
const booked = adding(draft, 4)
const out = withStatus(booked, 'out', june(9))
const counting = (event, returnedQty) =>
  withCheckIn(event, [{ reservationId: 'line', returnedQty }], june(12))

function timesAfter(changes) {
  const { leavesAt, startAt, endAt, returnDueAt } = withDetails(draft, changes)
  return [leavesAt, startAt, endAt, returnDueAt].map((time) => time && new Date(time).getUTCDate())
}

test('the return is due 24 hours after the end unless it is given', () => {
  assert.equal(draft.returnDueAt, june(12))
})

test('moving an event moves its other times, unless they are changed too', () => {
  assert.deepEqual(timesAfter({ startAt: june(17) }), [16, 17, 18, 19])
  assert.deepEqual(timesAfter({ endAt: june(13) }), [9, 10, 13, 14])
  assert.deepEqual(timesAfter({ startAt: june(17), returnDueAt: june(25) }), [16, 17, 18, 25])
  assert.deepEqual(timesAfter({ startAt: june(8), endAt: june(11) }), [7, 8, 11, 12])
  assert.deepEqual(timesAfter({ leavesAt: null }), [null, 10, 11, 12])
})

test('times out of order or out of range are refused by field', () => {
  const wrong = [
    ['endAt', { endAt: june(10) }],
    ['returnDueAt', { returnDueAt: june(11, 9) }],
    ['leavesAt', { leavesAt: june(10, 11) }],
    ['returnDueAt', { endAt: '2199-12-31T12:00:00.000Z' }],
  ]
  for (const [field, changes] of wrong) {
    assert.throws(
      () => withDetails(draft, changes),
      ({ details }) => Object.keys(details.fields).join() === field,
    )
  }
})

test('each status leads only where it should', () => {
  const moves = EVENT_STATUSES.map((status) => [
    status,
    EVENT_STATUSES.filter((next) => canMoveTo({ ...booked, status }, next)),
  ])
  assert.deepEqual(Object.fromEntries(moves), {
    draft: ['booked', 'cancelled'],
    booked: ['draft', 'out', 'cancelled'],
    out: ['booked'],
    returned: ['closed'],
    closed: [],
    cancelled: ['draft', 'booked'],
  })
})

test('the first reservation books a draft, but not one that was made tentative', () => {
  assert.equal(booked.status, 'booked')
  assert.equal(adding(withStatus(booked, 'draft'), 1).status, 'draft')
})

test('mark out can be undone until the first check-in', () => {
  assert.equal(withStatus(out, 'booked').outAt, null)
  assert.throws(() => withStatus(counting(out, 1), 'booked'), { code: 'wrong_status' })
})

test('an event that is out can take more but not less, and a returned one takes nothing', () => {
  assert.equal(adding(out, 1).reservations[0].qty, 5)
  assert.throws(() => withLineChanged(out, 'line', { qty: 3 }), { code: 'wrong_status' })
  assert.throws(() => adding(counting(out, 4), 1), { code: 'wrong_status' })
})

test('counts stay between zero and the line’s quantity', () => {
  for (const count of [5, -1]) assert.throws(() => counting(out, count), { code: 'wrong_count' })
})

test('lowering a line takes its loose units, then those of the newest backdrop', () => {
  const event = adding(adding(booked, 3, { id: 'arch' }), 2, { id: 'stage' })
  const sharesAt = (qty) =>
    withLineChanged(event, 'line', { qty }).reservations[0].shares.map((share) => share.qty)
  assert.deepEqual([5, 4, 2].map(sharesAt), [[3, 2], [3, 1], [2]])
})

test('one correction can undo 15,000 separate counts', () => {
  const intakes = Array(15_000).fill({ at: june(12), qty: 1 })
  const line = { ...out.reservations[0], qty: 15_000, returnedQty: 15_000, intakes }
  const correctedEvent = counting({ ...out, reservations: [line] }, -15_000)
  assert.deepEqual(correctedEvent.reservations[0].intakes, [])
})
