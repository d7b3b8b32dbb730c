// Applies the numbered migrations that a database hasn't had. `user_version` counts them.
import { readdirSync, readFileSync } from 'node:fs'

const FOLDER = new URL('./migrations/', import.meta.url)

/** Gives `{ applied, pending }`, and refuses a database that this server is too old to read. */
export function migrationState(sqlite) {
  const names = readdirSync(FOLDER)
    .filter((name) => /^\d+-.+\.sql$/.test(name))
    .sort()
  const applied = sqlite.pragma('user_version', { simple: true })
  if (applied > names.length) {
    throw new Error('This database was made by a newer Festoon. Upgrade the server to open it.')
  }
  return { applied, pending: names.slice(applied) }
}

export function migrate(db) {
  db.write(() => {
    const { applied, pending } = migrationState(db.sqlite)
    for (const [index, name] of pending.entries()) {
      db.sqlite.exec(readFileSync(new URL(name, FOLDER), 'utf8'))
      db.sqlite.pragma(`user_version = ${applied + index + 1}`)
    }
  })
}
