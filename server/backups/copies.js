// Copying a database and photos between the data folder and a backup.
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { link, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Worker } from 'node:worker_threads'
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

/** Runs in a worker thread, because the copy ends with a blocking fsync of the whole file. */
export async function copyDatabase(sourceFile, targetFile) {
  const workerData = { sourceFile, targetFile }
  await once(new Worker(new URL('./copyWorker.js', import.meta.url), { workerData }), 'exit')
}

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
