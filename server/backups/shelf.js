// The folder of backups. Each is a folder named by its time and its reason, laid out like DATA_DIR.
import { mkdir, readdir, rm } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { DAY, toIso } from '../../rules/time.js'

const NAME = /^(\d{4}-\d\d-\d\dT[\d-]{12}Z)-([a-z-]+)(\.partial)?$/

const stampOf = (time) => toIso(time).replace(/[:.]/g, '-')

export const backupIn = (folder) => ({
  name: basename(folder),
  folder,
  databaseFile: join(folder, 'festoon.db'),
  photoFolder: join(folder, 'photos'),
})

/** A backup is written as `partial` and renamed to `whole`, so a listed one is always complete. */
export function plannedBackup(settings, reason, now) {
  const folder = join(settings.backupFolder, `${stampOf(now)}-${reason}`)
  return { whole: backupIn(folder), partial: backupIn(`${folder}.partial`) }
}

async function entriesOf(settings) {
  await mkdir(settings.backupFolder, { recursive: true, mode: 0o700 })
  return (await readdir(settings.backupFolder))
    .filter((name) => NAME.test(name))
    .sort()
    .map((name) => {
      const [, stamp, reason, partial] = NAME.exec(name)
      return {
        ...backupIn(join(settings.backupFolder, name)),
        stamp,
        reason,
        isPartial: Boolean(partial),
      }
    })
}

/** The complete backups, oldest first. */
export const listBackups = async (settings) =>
  (await entriesOf(settings)).filter((entry) => !entry.isPartial)

/** Each reason has its own count, so manual backups never push out daily ones. 0 keeps them all. */
export async function pruneBackups(settings, reason, now) {
  const entries = await entriesOf(settings)
  const surplus = entries
    .filter((entry) => !entry.isPartial && entry.reason === reason)
    .slice(0, -settings.backupsKept)
  const abandoned = entries.filter((entry) => entry.isPartial && entry.stamp < stampOf(now - DAY))
  for (const { folder } of [...surplus, ...abandoned]) {
    await rm(folder, { recursive: true, force: true })
  }
}
