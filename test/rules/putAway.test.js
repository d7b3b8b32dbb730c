import assert from 'node:assert/strict'
import { test } from 'node:test'
import { newLine } from '../../rules/events/lines.js'
import { DAY, HOUR, toIso } from '../../rules/time.js'
import { listPutAwayRows } from '../../rules/warehouse/putAway.js'
import { formatPutAwayInstruction } from '../../src/components/warehouse/warehouseText.js'

// Noon on a Thursday in the local time zone.
const NOW = new Date(2027, 5, 10, 12).getTime()

const createChairLine = (fields) => ({ ...newLine({ id: 'chair', name: 'Chair' }), ...fields })

const createReturn = (lineFields, eventFields) => ({
  id: 'gala',
  status: 'returned',
  checkedInAt: toIso(NOW),
  reservations: [createChairLine({ qty: 120, returnedQty: 120, ...lineFields })],
  ...eventFields,
})

const createWedding = (hoursUntilStart, fields) => ({
  id: 'wedding',
  name: 'wedding',
  status: 'booked',
  startAt: toIso(NOW + hoursUntilStart * HOUR),
  endAt: toIso(NOW + (hoursUntilStart + 6) * HOUR),
  checkedInAt: null,
  pulled: {},
  reservations: [createChairLine({ qty: 80 })],
  ...fields,
})

function getInstruction(event, ...otherEvents) {
  const [row] = listPutAwayRows(event, [event, ...otherEvents], NOW)
  return formatPutAwayInstruction({ ...row, locationPath: 'A1' }, NOW)
}

test('units that another event takes within two days are kept', () => {
  assert.equal(
    getInstruction(createReturn(), createWedding(48)),
    'Keep 80 for Saturday’s wedding; 40 go back to A1',
  )
})

test('units for an event more than two days away are shelved', () => {
  assert.equal(getInstruction(createReturn(), createWedding(49)), '120 go back to A1')
})

test('the two days run to the time that the decor leaves', () => {
  const wedding = createWedding(72, { leavesAt: toIso(NOW + 24 * HOUR) })
  assert.match(getInstruction(createReturn(), wedding), /^Keep 80 for Sunday’s wedding/)
})

test('nothing is kept for a cancelled event', () => {
  const wedding = createWedding(24, { status: 'cancelled' })
  assert.equal(getInstruction(createReturn(), wedding), '120 go back to A1')
})

test('units that are already pulled for the next event are not kept again', () => {
  const wedding = createWedding(24, { pulled: { chair: 50 } })
  assert.match(getInstruction(createReturn(), wedding), /^Keep 30 for tomorrow’s wedding/)
})

test('units that an earlier return keeps are not kept again', () => {
  const earlierReturn = createReturn(
    { qty: 60, returnedQty: 60 },
    { id: 'brunch', checkedInAt: toIso(NOW - HOUR) },
  )
  assert.match(getInstruction(createReturn(), earlierReturn, createWedding(24)), /^Keep 20 for/)
})

test('finding one unit of an old return does not count its shelved units as kept', () => {
  const foundAt = toIso(NOW - HOUR)
  const intakes = [
    { at: toIso(NOW - 30 * DAY), qty: 119 },
    { at: foundAt, qty: 1 },
  ]
  const oldReturn = createReturn({ intakes }, { id: 'brunch', checkedInAt: foundAt })
  assert.match(getInstruction(createReturn(), oldReturn, createWedding(24)), /^Keep 79 for/)
})

test('units are allocated to the earliest event first', () => {
  const party = createWedding(24, { id: 'party', name: 'party' })
  assert.equal(
    getInstruction(createReturn(), createWedding(48), party),
    'Keep 80 for tomorrow’s party; keep 40 for Saturday’s wedding',
  )
})

test('missing units and units in repair are not shelved', () => {
  const event = createReturn({ returnedQty: 112, damagedQty: 3, repairQty: 3, missingQty: 5 })
  assert.equal(getInstruction(event), '112 go back to A1; 3 go to repair')
})

test('sub-hired units go back to the supplier', () => {
  const event = createReturn({ subHiredQty: 20, supplier: 'Hire Co' })
  assert.equal(getInstruction(event), '100 go back to A1; 20 back to supplier (Hire Co)')
})

test('a line with nothing checked in is not listed', () => {
  const event = createReturn({ returnedQty: 0 })
  assert.deepEqual(listPutAwayRows(event, [event], NOW), [])
})
