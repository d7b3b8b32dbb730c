// Resolves a scanned code to a record, or to a row of an event's list.
import { pathOf, trailOf } from '../locations.js'
import { parseLabelCode } from './labelCodes.js'

/** `tables` is `{ items, locations }`. Returns `{ kind, record }` or `{ errorMessage }`. */
export function findScannedRecord(code, tables) {
  const label = parseLabelCode(code)
  if (!label) return { errorMessage: 'That isn’t a Festoon label.' }
  const record = tables[label.kind].get(label.id)
  if (record) return { kind: label.kind, record }
  return {
    errorMessage: 'That label isn’t in your catalog. It may be deleted, or from another business.',
  }
}

function findRowInLocation(location, rows, { items, locations }) {
  const path = pathOf(locations, location.id)
  const matchingRows = rows.filter((row) =>
    trailOf(locations, items.get(row.itemId)?.locationId).includes(location),
  )
  if (matchingRows.length === 1) return { row: matchingRows[0] }
  if (matchingRows.length === 0) return { errorMessage: `Nothing in ${path} is on this event.` }
  return {
    errorMessage: `${path} holds ${matchingRows.length} of this event’s items. Scan the item itself.`,
  }
}

/** Returns `{ row }` or `{ errorMessage }`. A location matches when exactly one row is stored in it. */
export function findScannedRow(code, rows, tables) {
  const { kind, record, errorMessage } = findScannedRecord(code, tables)
  if (errorMessage) return { errorMessage }
  if (kind === 'locations') return findRowInLocation(record, rows, tables)
  const row = rows.find(({ itemId }) => itemId === record.id)
  return row ? { row } : { errorMessage: `${record.name} isn’t on this event.` }
}
