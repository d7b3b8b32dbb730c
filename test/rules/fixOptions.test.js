import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  findAvailableTimes,
  findFixOptions,
  findQuantityFixes,
  getShortQuantity,
} from '../../rules/events/fixOptions.js'
import { withAdded, withSubHire } from '../../rules/events/lines.js'
import { createConflict, createEvent, createItem } from '../support/conflicts.js'
import { june } from '../support/dates.js'

const CHAIR = createItem('chair', 200)
const FRIDAY = createEvent('friday', 11, CHAIR, 120)
const SATURDAY = createEvent('saturday', 12, CHAIR, 100)

/** FRIDAY leaves 80 chairs, so SATURDAY is 20 short. */
const createChairConflict = ({ otherItems = [], otherEvents = [], ...options } = {}) =>
  createConflict({
    items: [CHAIR, ...otherItems],
    events: [FRIDAY, ...otherEvents],
    proposedEvent: SATURDAY,
    ...options,
  })

function findSubstituteIds(conflict, { similarItems = [], categoryItems = [] }) {
  const { similarFixes, categoryFixes } = findFixOptions(conflict, { similarItems, categoryItems })
  return [...similarFixes, ...categoryFixes].map((fix) => fix.substituteId)
}

/** SATURDAY is also 5 stools short, and 5 of `bench` have been selected in their place. */
function createConflictAfterSubstitution(bench) {
  const stool = createItem('stool', 5)
  return createChairConflict({
    otherItems: [stool, bench],
    proposedEvent: withAdded(SATURDAY, [{ item: stool, qty: 10 }]),
    fixes: [{ type: 'substitute', itemId: 'stool', substituteId: bench.id, qty: 5 }],
  })
}

test('a new short line can be reduced to the available quantity or removed', () => {
  const { reduceFix, revertFix } = findQuantityFixes(createChairConflict())
  assert.deepEqual([reduceFix.qty, revertFix.qty], [80, 0])
})

test('reverting a raised line keeps its saved quantity', () => {
  const conflict = createChairConflict({ otherEvents: [createEvent('saturday', 12, CHAIR, 30)] })
  assert.equal(findQuantityFixes(conflict).revertFix.qty, 30)
})

test('the saved quantity is not offered when the same request drops its sub-hire', () => {
  const event = createEvent('saturday', 12, CHAIR, 90)
  const savedEvent = withSubHire(event, event.reservations[0], 10)
  const conflict = createChairConflict({ otherEvents: [savedEvent] })
  assert.equal(findQuantityFixes(conflict).revertFix.qty, 0)
})

test('a line that is out cannot be reduced below its saved quantity', () => {
  const outEvent = { ...SATURDAY, status: 'out' }
  const conflict = createChairConflict({ otherEvents: [outEvent], proposedEvent: outEvent })
  assert.deepEqual(findQuantityFixes(conflict), { reduceFix: null, revertFix: null })
})

test('raising a line that spans two consecutive events is short only by the added units', () => {
  const createLongEvent = (qty) => createEvent('long', 1, CHAIR, qty, { endAt: june(13) })
  const { shortage } = createChairConflict({
    otherEvents: [createLongEvent(80), createEvent('earlier', 2, CHAIR, 120)],
    proposedEvent: createLongEvent(85),
  })
  assert.equal(getShortQuantity(shortage), 5)
})

test('a substitute is offered only when it covers the whole shortfall', () => {
  const similarItems = [createItem('booked', 50), createItem('free', 20)]
  const conflict = createChairConflict({
    otherItems: similarItems,
    otherEvents: [createEvent('party', 12, similarItems[0], 31)],
  })
  assert.deepEqual(findFixOptions(conflict, { similarItems }).similarFixes, [
    { type: 'substitute', itemId: 'chair', substituteId: 'free', qty: 20 },
  ])
})

test('the category is offered when every similar item is booked', () => {
  const [booked, bench] = [createItem('booked', 50), createItem('bench', 50)]
  const conflict = createChairConflict({
    otherItems: [booked, bench],
    otherEvents: [createEvent('party', 12, booked, 50)],
  })
  const candidates = { similarItems: [booked], categoryItems: [bench] }
  assert.deepEqual(findSubstituteIds(conflict, candidates), ['bench'])
})

test('a substitute selected for another line is offered again while enough remains', () => {
  const bench = createItem('bench', 25)
  const conflict = createConflictAfterSubstitution(bench)
  assert.deepEqual(findSubstituteIds(conflict, { similarItems: [bench] }), ['bench'])
})

test('a substitute is not offered once another line has used too much of it', () => {
  const bench = createItem('bench', 24)
  const conflict = createConflictAfterSubstitution(bench)
  assert.deepEqual(findSubstituteIds(conflict, { similarItems: [bench] }), [])
})

test('alternative times exclude past dates and dates with a shortage', () => {
  const { stock, event } = createChairConflict()
  const startTimes = ['2027-05-22T14:00:00.000Z', june(11, 14), june(19, 14)]
  assert.deepEqual(findAvailableTimes(stock, event, startTimes, 3), [
    { leavesAt: null, startAt: june(19, 14), endAt: june(19, 22), returnDueAt: june(20, 22) },
  ])
})
