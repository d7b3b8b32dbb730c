// Opens the data folder and listens. The release and dev entries both start here.
import { once } from 'node:events'
import { accessSync, constants, mkdirSync } from 'node:fs'
import { createApp } from './app.js'
import { backUp } from './backups/backUp.js'
import { startChores } from './chores.js'
import { connect } from './db/connection.js'
import { migrate, migrationState } from './db/migrate.js'
import { drain } from './http/drain.js'
import { createHttpServer } from './http/httpServer.js'
import { createPhotoFiles } from './photos/files.js'

// Longer than a proxy's own 60 seconds, and than the 10 between a device's polls.
const KEEP_ALIVE = 65_000

function ensureWritableDirectory(settingName, path) {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 })
    accessSync(path, constants.W_OK)
  } catch (cause) {
    throw new Error(`${settingName} must be a writable directory (${cause.message})`, { cause })
  }
}

async function openDatabase(settings, now) {
  const db = connect(settings.databaseFile)
  try {
    const { applied, pending } = migrationState(db.sqlite)
    if (applied > 0 && pending.length > 0) await backUp(settings, 'before-upgrade', now)
    if (pending.length > 0) migrate(db)
    return db
  } catch (error) {
    db.close()
    throw error
  }
}

/** `wrap` lets an entry put its own middleware around the app. */
export async function startServer({
  settings,
  mailer,
  log,
  clock = Date.now,
  wrap = (app) => app,
}) {
  ensureWritableDirectory('DATA_DIR', settings.dataFolder)
  if (settings.backupsKept > 0) ensureWritableDirectory('BACKUP_DIR', settings.backupFolder)
  const db = await openDatabase(settings, clock())
  const files = createPhotoFiles(settings.photoFolder)
  const services = { db, files, mailer, clock, log, settings }

  const server = createHttpServer(wrap(createApp(services))).listen(settings.port, settings.host)
  server.keepAliveTimeout = KEEP_ALIVE
  await once(server, 'listening')
  const stopChores = startChores(services)

  let stopping
  const stop = () => (stopping ??= Promise.all([drain(server), stopChores()]).then(db.close))
  return { services, port: server.address().port, stop }
}
