// Reads a large result in pages. No statement stays open between pages, so other requests can write.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

/**
 * Yields arrays of rows. `idsSql` selects the `id` of each record in output order. `rowsSql` selects
 * the rows for one page of them, which it receives as the JSON array `@ids`.
 */
export async function* readPages({ db, workspaceId }, { idsSql, rowsSql, pageSize }, parameters) {
  const ids = db.all(idsSql, { workspaceId, ...parameters }).map((row) => row.id)
  for (let offset = 0; offset < ids.length; offset += pageSize) {
    await yieldToEventLoop()
    yield db.all(rowsSql, { ids: JSON.stringify(ids.slice(offset, offset + pageSize)) })
  }
}

/** Returns a FROM clause for `rowsSql` that keeps the order of `@ids`. */
export const joinPageIds = (table, alias) =>
  `json_each(@ids) page CROSS JOIN ${table} ${alias} ON ${alias}.id = page.value`
