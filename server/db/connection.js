// Opens SQLite for durable writes, and keeps each statement prepared.
import Database from 'better-sqlite3'
import { createGroupCommit } from './groupCommit.js'

const CHECKPOINT_PAGE_COUNT = 4000
const WAL_SIZE_LIMIT_BYTES = 32 * 1024 * 1024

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
  return {
    readRow(parameters) {
      const values = statement.get(...parameters)
      return values && buildRow(values)
    },
    readRows: (parameters) => statement.all(...parameters).map(buildRow),
  }
}

export function connect(path) {
  const sqlite = new Database(path)
  sqlite.pragma('journal_mode = WAL')
  // This build defaults to NORMAL under WAL, where a power cut can undo an acknowledged write.
  sqlite.pragma('synchronous = FULL')
  sqlite.pragma('foreign_keys = ON')
  // A deleted workspace's text must not linger in free pages.
  sqlite.pragma('secure_delete = ON')
  // A deploy writes an index page for each line, so the default of 1,000 is reached by a dozen deploys.
  sqlite.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`)
  // The WAL grows during a backup or an import, and would otherwise keep that size.
  sqlite.pragma(`journal_size_limit = ${WAL_SIZE_LIMIT_BYTES}`)

  const getStatement = memoizeBySql((sql) => sqlite.prepare(sql))
  const getRowReader = memoizeBySql((sql) => createRowReader(sqlite.prepare(sql)))
  const transaction = sqlite.transaction((work) => work())

  const db = {
    sqlite,
    get: (sql, ...values) => getRowReader(sql).readRow(values),
    all: (sql, ...values) => getRowReader(sql).readRows(values),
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
