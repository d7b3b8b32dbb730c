// Opens the data folder and listens. The release and dev entries both start here.
import { once } from 'node:events'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { createApp } from './app.js'
import { connect } from './db/connection.js'
import { migrate } from './db/migrate.js'
import { createPhotoFiles } from './photos/files.js'

/** `wrap` lets an entry put its own middleware around the app. */
export async function startServer({ settings, mailer, log, wrap = (app) => app }) {
  mkdirSync(settings.dataFolder, { recursive: true })
  const db = connect(join(settings.dataFolder, 'festoon.db'))
  migrate(db)
  const files = createPhotoFiles(join(settings.dataFolder, 'photos'))
  const services = { db, files, mailer, clock: Date.now, log, settings }

  const server = wrap(createApp(services)).listen(settings.port, settings.host)
  await once(server, 'listening')

  async function stop() {
    server.close()
    await once(server, 'close')
    db.close()
  }
  return { services, port: server.address().port, stop }
}
