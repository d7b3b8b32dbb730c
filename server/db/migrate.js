// Applies the numbered migrations that a database hasn't had. `user_version` counts them.
import { readdirSync, readFileSync } from 'node:fs'

const FOLDER = new URL('./migrations/', import.meta.url)

export function migrate(db) {
  const names = readdirSync(FOLDER).sort()
  db.write(() => {
    const applied = db.sqlite.pragma('user_version', { simple: true })
    if (applied > names.length) {
      throw new Error('This database was made by a newer Festoon. Upgrade the server to open it.')
    }
    for (const name of names.slice(applied)) {
      db.sqlite.exec(readFileSync(new URL(name, FOLDER), 'utf8'))
    }
    db.sqlite.pragma(`user_version = ${names.length}`)
  })
}
