// Makes a backup while the server goes on working: the database at one moment, and its photos.
import { mkdir, rename, rm } from 'node:fs/promises'
import { fileNamesOf } from '../photos/files.js'
import { copyDatabase, copyPhotos, withDatabase } from './copies.js'
import { listBackups, plannedBackup, pruneBackups } from './shelf.js'

async function fill(backup, settings, previous) {
  await copyDatabase(settings.databaseFile, backup.databaseFile)
  const photoIds = await withDatabase(backup.databaseFile, (sqlite) => {
    // Out of WAL mode the copy is a single file, which opens from a read-only disk too.
    sqlite.pragma('journal_mode = DELETE')
    return sqlite.prepare('SELECT id FROM photos').pluck().all()
  })
  await mkdir(backup.photoFolder)
  await copyPhotos(photoIds.flatMap(fileNamesOf), {
    from: settings.photoFolder,
    to: backup.photoFolder,
    sharedWith: previous?.photoFolder,
  })
}

/** `reason` is daily, manual, before-upgrade or before-restore. */
export async function writeBackup(settings, reason, now) {
  const previous = (await listBackups(settings)).at(-1)
  const { partial, whole } = plannedBackup(settings, reason, now)
  await mkdir(partial.folder, { mode: 0o700 })
  try {
    await fill(partial, settings, previous)
    await rename(partial.folder, whole.folder)
  } finally {
    await rm(partial.folder, { recursive: true, force: true })
  }
  return whole
}

/** Old backups go only once the new one is complete. */
export async function backUp(settings, reason, now) {
  const backup = await writeBackup(settings, reason, now)
  await pruneBackups(settings, reason, now)
  return backup
}

export async function backUpDaily({ settings, clock, log }) {
  if (settings.backupsKept === 0) return
  const { name } = await backUp(settings, 'daily', clock())
  log.info({ backup: name }, 'backed up')
}
