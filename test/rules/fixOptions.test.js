import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createStock } from '../../rules/availability.js'
import {
  findAvailableTimes,
  findEarlyReturnFixes,
  findQuantityFixes,
  findSubstituteFixes,
} from '../../rules/events/fixOptions.js'
import { withAdded } from '../../rules/events/lines.js'
import { newEvent } from '../../rules/events/newEvent.js'
import { shortagesOf } from '../../rules/promises.js'
import { june, TEST_NOW } from '../support/dates.js'

const createItem = (id, qtyOwned, turnaroundHours = 0) => ({
  id,
  name: id,
  qtyOwned,
  turnaroundHours,
  rentalPrice: '1.00',
})

const createEvent = (id, day, item, qty) =>
  withAdded(newEvent({ id, startAt: june(day, 14), endAt: june(day, 22) }), [{ item, qty }])

/** "friday" holds 120 of 200 chairs until Saturday 22:00, and "saturday" requests 100 from 14:00. */
function createConflict({ turnaroundHours, otherItems = [], otherEvents = [] } = {}) {
  const chair = createItem('chair', 200, turnaroundHours)
  const event = createEvent('saturday', 12, chair, 100)
  const stock = createStock({
    items: new Map([chair, ...otherItems].map((item) => [item.id, item])),
    events: [createEvent('friday', 11, chair, 120), ...otherEvents],
    reuseStock: false,
    now: Date.parse(TEST_NOW),
  })
  return { chair, event, stock, shortage: shortagesOf(stock, event)[0] }
}

test('a new short line can be reduced to the available quantity or removed', () => {
  const { event, shortage } = createConflict()
  const { reduceFix, revertFix } = findQuantityFixes(event, null, shortage)
  assert.deepEqual([reduceFix.qty, revertFix.qty], [80, 0])
})

test('reverting a raised line keeps its saved quantity', () => {
  const { chair, event, shortage } = createConflict()
  const savedEvent = createEvent('saturday', 12, chair, 30)
  assert.equal(findQuantityFixes(event, savedEvent, shortage).revertFix.qty, 30)
})

test('a line that is out cannot be reduced below its saved quantity', () => {
  const { event, shortage } = createConflict()
  const outEvent = { ...event, status: 'out' }
  assert.deepEqual(findQuantityFixes(outEvent, outEvent, shortage), {
    reduceFix: null,
    revertFix: null,
  })
})

test('a substitute is offered only when it covers the whole shortfall', () => {
  const candidates = [createItem('booked', 50), createItem('free', 20)]
  const { stock, event, shortage } = createConflict({
    otherItems: candidates,
    otherEvents: [createEvent('party', 12, candidates[0], 31)],
  })
  assert.deepEqual(findSubstituteFixes(stock, event, shortage, candidates, 2), [
    { type: 'substitute', itemId: 'chair', substituteId: 'free', qty: 20 },
  ])
})

test('an early return leaves time for the item’s turnaround', () => {
  const { stock, event, shortage } = createConflict({ turnaroundHours: 4 })
  assert.deepEqual(findEarlyReturnFixes(stock, event, shortage), [
    { type: 'returnEarly', eventId: 'friday', returnDueAt: june(12, 10) },
  ])
})

test('no early return is offered before the competing event has ended', () => {
  const { stock, event, shortage } = createConflict({ turnaroundHours: 17 })
  assert.deepEqual(findEarlyReturnFixes(stock, event, shortage), [])
})

test('no early return is offered when the line would still be short', () => {
  const otherEvents = [createEvent('party', 12, createItem('chair', 200), 101)]
  const { stock, event, shortage } = createConflict({ otherEvents })
  assert.deepEqual(findEarlyReturnFixes(stock, event, shortage), [])
})

test('alternative times exclude past dates and dates with a shortage', () => {
  const { stock, event } = createConflict()
  const startTimes = ['2027-05-22T14:00:00.000Z', june(11, 14), june(19, 14)]
  assert.deepEqual(findAvailableTimes(stock, event, startTimes, 3), [
    { leavesAt: null, startAt: june(19, 14), endAt: june(19, 22), returnDueAt: june(20, 22) },
  ])
})
