// `npm run backup` and `npm run restore`. Both read the same settings as the server.
import { existsSync } from 'node:fs'
import { resolve } from 'node:path'
import { readSettings } from '../settings.js'
import { backUp } from './backUp.js'
import { restore } from './restore.js'
import { backupIn, listBackups } from './shelf.js'

async function backUpByHand(settings) {
  if (!existsSync(settings.databaseFile)) {
    throw new Error(`There is no database in ${settings.dataFolder}. Is DATA_DIR set?`)
  }
  const { folder } = await backUp(settings, 'manual', Date.now())
  console.log(`Backed up to ${folder}`)
}

async function restoreByHand(settings, wanted) {
  const backups = await listBackups(settings)
  if (!wanted) {
    const names = backups.map(({ name }) => `\n  ${name}`).join('') || ' none'
    throw new Error(
      `Say which backup: npm run restore -- <name or folder>\nIn ${settings.backupFolder}:${names}`,
    )
  }
  const backup = backups.find(({ name }) => name === wanted) ?? backupIn(resolve(wanted))
  const { replaced } = await restore(settings, backup, Date.now())
  console.log(`Restored ${backup.name}.`)
  if (replaced) console.log(`What it replaced is kept in ${replaced}`)
}

const [command, wanted] = process.argv.slice(2)

try {
  await { backup: backUpByHand, restore: restoreByHand }[command](readSettings(process.env), wanted)
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
