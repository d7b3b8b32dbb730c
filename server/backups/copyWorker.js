// The worker thread of copyDatabase.
import { workerData } from 'node:worker_threads'
import { withDatabase } from './copies.js'

try {
  await withDatabase(workerData.sourceFile, (sqlite) => {
    // An open read transaction pins one snapshot. Without it, every write would restart the copy.
    sqlite.exec('BEGIN; SELECT count(*) FROM sqlite_schema')
    return sqlite.backup(workerData.targetFile)
  })
} catch ({ message, code }) {
  // SqliteError is not a native Error, so it would lose its message between threads.
  throw Object.assign(new Error(message), { code })
}
