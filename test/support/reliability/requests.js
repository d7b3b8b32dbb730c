// Request helpers shared by the race and crash scenarios.

export const createRange = (length) => Array.from({ length }, (_, index) => index)

/** Returns the rows of every page of the list at `path`. */
export async function fetchAllRows(client, path) {
  const rows = []
  let cursor = ''
  while (cursor !== null) {
    const page = await client.get(`${path}?after=${cursor}`)
    rows.push(...page.rows)
    cursor = page.next
  }
  return rows
}

/** Creates `lineCount` items and a backdrop that uses one unit of each. */
export async function createBackdropWithItems(owner, { lineCount, qtyOwned }) {
  const items = await Promise.all(
    createRange(lineCount).map((index) => owner.addItem({ name: `Part ${index}`, qtyOwned })),
  )
  const lines = items.map((item) => ({ itemId: item.id, qty: 1 }))
  return owner.post('/backdrops', { name: 'Stage', type: 'stage', lines })
}
