// Copying a database and photos between the data folder and a backup.
import { existsSync } from 'node:fs'
import { link, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import Database from 'better-sqlite3'

/** Runs `work` on a connection of its own. */
export async function withDatabase(file, work) {
  const sqlite = new Database(file, { fileMustExist: true })
  try {
    return await work(sqlite)
  } finally {
    sqlite.close()
  }
}

export const copyDatabase = (from, to) =>
  withDatabase(from, (sqlite) => {
    // An open read pins one snapshot. Without it, every write would start the copy again.
    sqlite.exec('BEGIN; SELECT count(*) FROM sqlite_schema')
    return sqlite.backup(to)
  })

/** Files that the folder `sharedWith` already holds are linked, and take no more space. */
export async function copyPhotos(names, { from, to, sharedWith }) {
  for (const name of names) {
    const [source, target] = [join(from, name), join(to, name)]
    const copy = async () => {
      // Its workspace may have been deleted since the database was copied.
      if (existsSync(source)) await writeFile(target, await readFile(source), { flush: true })
    }
    await (sharedWith ? link(join(sharedWith, name), target).catch(copy) : copy())
  }
}
