// Truncates SQLite's write-ahead log after a deletion.

/** `secure_delete` zeroes deleted rows, but the WAL keeps their old pages until it is truncated. */
export function truncateWriteAheadLog({ sqlite }) {
  const busyTimeoutMs = sqlite.pragma('busy_timeout', { simple: true })
  // Waiting for a backup's read transaction would block the event loop, so that case is skipped.
  sqlite.pragma('busy_timeout = 0')
  try {
    sqlite.pragma('wal_checkpoint(TRUNCATE)')
  } finally {
    sqlite.pragma(`busy_timeout = ${busyTimeoutMs}`)
  }
}
