// Puts a backup in the place of the data. What it replaces is kept, so a restore can be undone.
import { existsSync } from 'node:fs'
import { mkdir, readdir, rename, rm } from 'node:fs/promises'
import { migrationState } from '../db/migrate.js'
import { writeBackup } from './backUp.js'
import { copyDatabase, copyPhotos, withDatabase } from './copies.js'
import { listBackups } from './shelf.js'

const unlessDamaged = (fallback) => (error) => {
  if (!/^SQLITE_(CORRUPT|NOTADB|ERROR)/.test(error.code)) throw error
  return fallback
}

const isSound = (file) =>
  withDatabase(
    file,
    (sqlite) =>
      sqlite.pragma('user_version', { simple: true }) > 0 &&
      sqlite.pragma('quick_check', { simple: true }) === 'ok',
  ).catch(unlessDamaged(false))

// Any open connection keeps another from taking the whole file.
const requireStoppedServer = (file) =>
  withDatabase(file, (sqlite) =>
    sqlite.exec('PRAGMA busy_timeout = 0; PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE'),
  ).catch((error) => {
    if (error.code === 'SQLITE_BUSY') throw new Error('Stop the server before restoring.')
    return unlessDamaged()(error)
  })

async function receiptCountersIn(files) {
  const counters = []
  for (const file of files.filter(existsSync)) {
    const read = (sqlite) => sqlite.prepare('SELECT id, receiptSeq FROM workspaces').all()
    counters.push(await withDatabase(file, read).catch(unlessDamaged([])))
  }
  return counters.flat()
}

function prepareForService(sqlite, receiptCounters) {
  const raise = sqlite.prepare(
    'UPDATE workspaces SET receiptSeq = max(receiptSeq, @receiptSeq) WHERE id = @id',
  )
  sqlite.transaction(() => {
    // Clients hold the receipts issued since the backup, so their numbers stay used.
    for (const counter of receiptCounters) raise.run(counter)
    // Devices hold records that the backup lacks. A new epoch makes them fetch everything again.
    sqlite.exec('UPDATE workspaces SET syncEpoch = lower(hex(randomblob(8)))')
  })()
}

/** Gives where the replaced data now is, or null if there was none. */
async function setAside(settings, now) {
  const { databaseFile } = settings
  if (existsSync(databaseFile) && (await isSound(databaseFile))) {
    return (await writeBackup(settings, 'before-restore', now)).folder
  }
  // A log left beside the restored file would be replayed into it.
  const remains = ['', '-wal', '-shm'].filter((ending) => existsSync(databaseFile + ending))
  const damaged = `${databaseFile}.damaged-${now}`
  for (const ending of remains) await rename(databaseFile + ending, damaged + ending)
  return remains.length > 0 ? damaged : null
}

/** Gives `{ replaced }`: where the data that was there is kept. */
export async function restore(settings, backup, now) {
  const { databaseFile, photoFolder } = settings
  if (!existsSync(backup.databaseFile)) throw new Error(`There is no backup in ${backup.folder}.`)
  if (!(await isSound(backup.databaseFile))) throw new Error('That backup is damaged. Try another.')
  await withDatabase(backup.databaseFile, migrationState)
  if (existsSync(databaseFile)) await requireStoppedServer(databaseFile)

  const known = [settings, ...(await listBackups(settings))].map((place) => place.databaseFile)
  const receiptCounters = await receiptCountersIn(known)
  const incoming = `${databaseFile}.restoring`
  await mkdir(photoFolder, { recursive: true, mode: 0o700 })
  await rm(incoming, { force: true })
  await copyDatabase(backup.databaseFile, incoming)
  await withDatabase(incoming, (sqlite) => prepareForService(sqlite, receiptCounters))

  const replaced = await setAside(settings, now)
  const photos = existsSync(backup.photoFolder) ? await readdir(backup.photoFolder) : []
  await copyPhotos(photos, { from: backup.photoFolder, to: photoFolder })
  await rename(incoming, databaseFile)
  return { replaced }
}
