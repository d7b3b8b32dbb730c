import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findEarlyReturnOptions, findOwnReturnTime } from '../../rules/events/earlyReturns.js'
import { createConflict, createEvent, createItem } from '../support/conflicts.js'
import { june } from '../support/dates.js'

const CHAIR = createItem('chair', 200)
const FRIDAY = createEvent('friday', 11, CHAIR, 120)
const SUNDAY = createEvent('sunday', 13, CHAIR, 120)

/** A new event on Saturday 12 June requests 100 chairs. */
const createSaturdayConflict = (events, { turnaroundHours = 0, now } = {}) =>
  createConflict({
    items: [{ ...CHAIR, turnaroundHours }],
    events,
    proposedEvent: createEvent('saturday', 12, CHAIR, 100),
    now,
  })

const findOptionEventIds = (conflict) =>
  findEarlyReturnOptions(conflict).map((fixes) => fixes.map((fix) => fix.eventId))

test('an early return leaves time for the item’s turnaround', () => {
  const conflict = createSaturdayConflict([FRIDAY], { turnaroundHours: 4 })
  assert.deepEqual(findEarlyReturnOptions(conflict), [
    [{ type: 'returnEarly', eventId: 'friday', returnDueAt: june(12, 10) }],
  ])
})

test('no early return is offered before the competing event has ended', () => {
  const conflict = createSaturdayConflict([FRIDAY], { turnaroundHours: 17 })
  assert.deepEqual(findEarlyReturnOptions(conflict), [])
})

test('no early return is offered when the line would still be short', () => {
  const conflict = createSaturdayConflict([FRIDAY, createEvent('party', 12, CHAIR, 101)])
  assert.deepEqual(findEarlyReturnOptions(conflict), [])
})

test('no early return is offered for an overdue event', () => {
  const overdueEvent = { ...createEvent('late', 9, CHAIR, 120), status: 'out' }
  const conflict = createSaturdayConflict([overdueEvent], { now: june(12, 8) })
  assert.deepEqual(findEarlyReturnOptions(conflict), [])
})

test('each event that frees enough units alone is its own option', () => {
  const events = [createEvent('first', 11, CHAIR, 60), createEvent('second', 11, CHAIR, 60)]
  assert.deepEqual(findOptionEventIds(createSaturdayConflict(events)), [['first'], ['second']])
})

test('one option combines only the events that are needed when none is sufficient alone', () => {
  const events = [60, 60, 60, 10].map((qty, index) => createEvent(`event${index}`, 11, CHAIR, qty))
  assert.deepEqual(findOptionEventIds(createSaturdayConflict(events)), [['event1', 'event2']])
})

test('the event’s own return moves to the next event’s start, less the turnaround', () => {
  const conflict = createSaturdayConflict([SUNDAY], { turnaroundHours: 4 })
  assert.equal(findOwnReturnTime(conflict), june(13, 10))
})

test('the event’s own return never moves before its end', () => {
  const conflict = createSaturdayConflict([SUNDAY], { turnaroundHours: 17 })
  assert.equal(findOwnReturnTime(conflict), undefined)
})

test('the event’s own return is not offered when an earlier event also leaves it short', () => {
  assert.equal(findOwnReturnTime(createSaturdayConflict([FRIDAY, SUNDAY])), undefined)
})
