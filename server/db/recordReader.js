// The three ways every kind of record is read, each confined to the caller's workspace.
import { notFound } from '../../rules/refusal.js'

const PAGE_SIZE = 200

/** Cuts rows that were read with a `cursor` column and `LIMIT ${PAGE_LIMIT}` into a list reply. */
export function toPage(rows, toRecord) {
  const page = rows.slice(0, PAGE_SIZE)
  return {
    next: rows.length > PAGE_SIZE ? String(page.at(-1).cursor) : null,
    rows: page.map(({ cursor, ...row }) => toRecord(row)),
  }
}

export const PAGE_LIMIT = PAGE_SIZE + 1

export function recordReader({ table, noun, columns, where = 'TRUE', toRecord = (row) => row }) {
  const scope = `FROM ${table} WHERE workspaceId = ? AND ${where}`
  const findSql = `SELECT ${columns} ${scope} AND id = ?`
  const pageSql = `SELECT rowid AS cursor, ${columns} ${scope} AND rowid > ? ORDER BY rowid LIMIT ${PAGE_LIMIT}`
  const changedSql = `SELECT ${columns} ${scope} AND revision > ? AND revision <= ?`

  return {
    find({ db, workspaceId }, id) {
      const row = db.get(findSql, workspaceId, id)
      if (!row) throw notFound(noun)
      return toRecord(row)
    },
    page: ({ db, workspaceId, query }) =>
      toPage(db.all(pageSql, workspaceId, query.after), toRecord),
    changed: ({ db, workspaceId }, after, upTo) =>
      db.all(changedSql, workspaceId, after, upTo).map(toRecord),
  }
}
