// An event's lines. Callers have already found the event in their own workspace.
import { randomUUID } from 'node:crypto'

const COLUMNS = `eventId, itemId, position, qty, unitPrice, subHiredQty, supplier, returnedQty,
  damagedQty, missingQty, writtenOffQty, repairQty, scrappedQty, shares, intakes, damageReports`

const firstBackdropId = (shares) => shares[0]?.backdropId ?? null

function toLine(row) {
  row.shares = JSON.parse(row.shares)
  row.intakes = JSON.parse(row.intakes)
  row.damageReports = JSON.parse(row.damageReports)
  row.backdropId = firstBackdropId(row.shares)
  return row
}

export const linesOf = (db, eventId) =>
  db
    .all(
      `SELECT r.id, i.name AS itemName, ${COLUMNS}
       FROM reservations r CROSS JOIN items i ON i.id = r.itemId
       WHERE eventId = ? ORDER BY position`,
      eventId,
    )
    .map(toLine)

const upsertLine = (db, line) =>
  db.run(
    `INSERT INTO reservations (id, ${COLUMNS})
     VALUES (@id, @eventId, @itemId, @position, @qty, @unitPrice, @subHiredQty, @supplier,
       @returnedQty, @damagedQty, @missingQty, @writtenOffQty, @repairQty, @scrappedQty, @shares,
       @intakes, @damageReports)
     ON CONFLICT (eventId, itemId) DO UPDATE SET id = @id, position = @position, qty = @qty,
       unitPrice = @unitPrice, subHiredQty = @subHiredQty, supplier = @supplier,
       returnedQty = @returnedQty, damagedQty = @damagedQty, missingQty = @missingQty,
       writtenOffQty = @writtenOffQty, repairQty = @repairQty, scrappedQty = @scrappedQty,
       shares = @shares, intakes = @intakes, damageReports = @damageReports`,
    {
      ...line,
      shares: JSON.stringify(line.shares),
      intakes: JSON.stringify(line.intakes),
      damageReports: JSON.stringify(line.damageReports),
    },
  )

/** Writes only the lines that rules replaced, and gives all of them as saved. */
export function saveLines(db, eventId, before, after) {
  const kept = new Set(after.map((line) => line.itemId))
  for (const { itemId } of before.filter((line) => !kept.has(line.itemId))) {
    db.run('DELETE FROM reservations WHERE eventId = ? AND itemId = ?', eventId, itemId)
  }

  const untouched = new Set(before)
  let lastPosition = before.at(-1)?.position ?? 0
  return after.map((line) => {
    if (untouched.has(line)) return line
    const savedLine = line.id
      ? { ...line }
      : { id: randomUUID(), eventId, position: ++lastPosition, ...line }
    savedLine.backdropId = firstBackdropId(line.shares)
    upsertLine(db, savedLine)
    return savedLine
  })
}
