// Opens SQLite for durable writes, and keeps each statement prepared.
import Database from 'better-sqlite3'
import { createGroupCommit } from './groupCommit.js'

const LOG_BYTES_KEPT = 16 * 1024 * 1024

function memoizeBySql(createValue) {
  const cache = new Map()
  return (sql) => {
    if (!cache.has(sql)) cache.set(sql, createValue(sql))
    return cache.get(sql)
  }
}

// better-sqlite3 returns raw arrays almost twice as fast as it builds row objects.
function createRowReader(statement) {
  const columnNames = statement
    .raw()
    .columns()
    .map((column) => column.name)
  const emptyRow = Object.fromEntries(columnNames.map((name) => [name, null]))
  function buildRow(values) {
    const row = { ...emptyRow }
    columnNames.forEach((name, index) => (row[name] = values[index]))
    return row
  }
  return (parameters) => statement.all(...parameters).map(buildRow)
}

export function connect(path) {
  const sqlite = new Database(path)
  sqlite.pragma('journal_mode = WAL')
  // This build defaults to NORMAL under WAL, where a power cut can undo an acknowledged write.
  sqlite.pragma('synchronous = FULL')
  sqlite.pragma('foreign_keys = ON')
  // A deleted workspace's text must not linger in free pages.
  sqlite.pragma('secure_delete = ON')
  // The log grows during a backup or an import, and would otherwise keep that size.
  sqlite.pragma(`journal_size_limit = ${LOG_BYTES_KEPT}`)

  const getStatement = memoizeBySql((sql) => sqlite.prepare(sql))
  const getRowReader = memoizeBySql((sql) => createRowReader(sqlite.prepare(sql)))
  const transaction = sqlite.transaction((work) => work())

  const db = {
    sqlite,
    get: (sql, ...values) => getStatement(sql).get(...values),
    all: (sql, ...values) => getRowReader(sql)(values),
    run: (sql, ...values) => getStatement(sql).run(...values),
    /** Runs `work` on one snapshot, even while another process writes. */
    read: (work) => transaction.deferred(work),
    /** Runs `work` holding the write lock from its first read. A throw rolls it back. */
    write: (work) => transaction.immediate(work),
    close: () => sqlite.close(),
  }
  db.enqueueWrite = createGroupCommit(db)
  return db
}
