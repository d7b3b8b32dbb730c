// Opens SQLite for durable writes, and keeps each statement prepared.
import Database from 'better-sqlite3'

const LOG_BYTES_KEPT = 16 * 1024 * 1024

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

  const statements = new Map()
  function prepared(sql) {
    if (!statements.has(sql)) statements.set(sql, sqlite.prepare(sql))
    return statements.get(sql)
  }
  const transaction = sqlite.transaction((work) => work())

  return {
    sqlite,
    get: (sql, ...values) => prepared(sql).get(...values),
    all: (sql, ...values) => prepared(sql).all(...values),
    run: (sql, ...values) => prepared(sql).run(...values),
    /** Runs `work` on one snapshot, even while another process writes. */
    read: (work) => transaction.deferred(work),
    /** Runs `work` holding the write lock from its first read. A throw rolls it back. */
    write: (work) => transaction.immediate(work),
    close: () => sqlite.close(),
  }
}
