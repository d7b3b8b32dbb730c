import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { newLine } from '../../rules/events/lines.js'
import { withCheckIn } from '../../rules/events/returns.js'
import {
  buildCheckInLines,
  COUNT_FIELDS,
  countAllAsReturned,
  EMPTY_COUNT,
  getCountRange,
  setCountField,
  subtractSavedLines,
} from '../../rules/warehouse/tally.js'
import { TEST_NOW } from '../support/dates.js'

const createLine = (fields) => ({
  ...newLine({ id: 'chair', name: 'Chair' }),
  id: 'line',
  qty: 10,
  ...fields,
})
const createCount = (fields) => ({ ...EMPTY_COUNT, ...fields })

test('All back counts only the units that are still uncounted', () => {
  const counts = { line: createCount({ missingQty: 1 }) }
  assert.equal(countAllAsReturned([createLine({ returnedQty: 4 })], counts).line.returnedQty, 5)
})

test('a damaged unit on a fully counted line is taken from the returned units', () => {
  const count = setCountField(createLine(), createCount({ returnedQty: 10 }), 'damagedQty', 1)
  assert.deepEqual(count, createCount({ returnedQty: 9, damagedQty: 1 }))
})

test('a damaged unit on a fully saved line becomes a negative returned count', () => {
  const count = setCountField(createLine({ returnedQty: 10 }), EMPTY_COUNT, 'damagedQty', 1)
  assert.deepEqual(count, createCount({ returnedQty: -1, damagedQty: 1 }))
})

test('undoing the only missing unit does not count it as returned', () => {
  const count = setCountField(
    createLine({ qty: 1 }),
    createCount({ missingQty: 1 }),
    'missingQty',
    0,
  )
  assert.deepEqual(count, EMPTY_COUNT)
})

test('units that were written off are outside the range of a correction', () => {
  const line = createLine({ missingQty: 5, writtenOffQty: 3 })
  assert.equal(getCountRange(line, EMPTY_COUNT, 'missingQty').min, -2)
})

test('a repair hold excludes sub-hired units', () => {
  const counts = { line: createCount({ damagedQty: 5, maxRepairQty: 5 }) }
  assert.equal(buildCheckInLines([createLine({ subHiredQty: 8 })], counts)[0].repairQty, 2)
})

test('a damage note without damaged units is not sent', () => {
  const counts = { line: createCount({ damageNote: 'Split seat' }) }
  assert.deepEqual(buildCheckInLines([createLine()], counts), [])
})

const editsArbitrary = fc.array(
  fc.record({ field: fc.constantFrom(...COUNT_FIELDS), offset: fc.nat(30) }),
)
const sessionsArbitrary = fc.array(fc.record({ edits: editsArbitrary, maxRepairQty: fc.nat(12) }))

function applyEdits(line, { edits, maxRepairQty }) {
  return edits.reduce((count, { field, offset }) => {
    const { min, max } = getCountRange(line, count, field)
    return setCountField(line, count, field, min + (offset % (max - min + 1)))
  }, createCount({ maxRepairQty }))
}

test('every tally that the counters allow is accepted and leaves nothing to submit', () => {
  const property = fc.property(fc.nat(10), sessionsArbitrary, (subHiredQty, sessions) => {
    let event = { status: 'out', reservations: [createLine({ subHiredQty })] }
    for (const session of sessions) {
      const counts = { line: applyEdits(event.reservations[0], session) }
      const lines = buildCheckInLines(event.reservations, counts)
      event = withCheckIn(event, lines, TEST_NOW)
      assert.deepEqual(buildCheckInLines(event.reservations, subtractSavedLines(counts, lines)), [])
    }
  })
  fc.assert(property, { seed: 7, numRuns: 500 })
})
