// Keeps the top rows of a stream without storing or sorting all of them.

const RANKING_SIZE = 50

/** `getScore(row)` returns a number or a bigint. `rows` is ordered by descending score. */
export function createRanking(getScore) {
  const rows = []

  function addRow(row) {
    const score = getScore(row)
    if (rows.length === RANKING_SIZE && score <= getScore(rows.at(-1))) return
    const index = rows.findIndex((other) => score > getScore(other))
    rows.splice(index === -1 ? rows.length : index, 0, row)
    if (rows.length > RANKING_SIZE) rows.pop()
  }

  return { rows, addRow }
}
