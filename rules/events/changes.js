// What differs between two versions of an event, for its history.

const EVENT_FIELDS = [
  'name',
  'clientName',
  'clientContact',
  'venue',
  'notes',
  'leavesAt',
  'startAt',
  'endAt',
  'returnDueAt',
  'discount',
  'taxPct',
  'deposit',
  'services',
  'status',
]

const LINE_FIELDS = [
  'qty',
  'unitPrice',
  'subHiredQty',
  'supplier',
  'returnedQty',
  'damagedQty',
  'missingQty',
  'writtenOffQty',
  'repairQty',
  'scrappedQty',
]

const isSameValue = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b)

const listFieldChanges = (fields, before, after) =>
  fields
    .filter((field) => !isSameValue(before[field], after[field]))
    .map((field) => ({ field, from: before[field], to: after[field] }))

function listLineChanges(before, after) {
  if (before === after) return []
  const line = after ?? before
  const emptyLine = { ...line, qty: 0, subHiredQty: 0, supplier: '' }
  return listFieldChanges(LINE_FIELDS, before ?? emptyLine, after ?? emptyLine).map((change) => ({
    itemName: line.itemName,
    ...change,
  }))
}

/** A list of `{ field, from, to, itemName? }`. A new event starts with the field `created`. */
export function changesBetween(before, after) {
  const linesBefore = new Map(before?.reservations.map((line) => [line.itemId, line]))
  const linesAfter = new Map(after.reservations.map((line) => [line.itemId, line]))
  const itemIds = new Set([...linesBefore.keys(), ...linesAfter.keys()])
  return [
    ...(before ? listFieldChanges(EVENT_FIELDS, before, after) : [{ field: 'created' }]),
    ...[...itemIds].flatMap((id) => listLineChanges(linesBefore.get(id), linesAfter.get(id))),
  ]
}
