// The real server on an in-memory database, with a clock that the test sets.
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pino from 'pino'
import { createApp } from '../../server/app.js'
import { connect } from '../../server/db/connection.js'
import { migrate } from '../../server/db/migrate.js'
import { createPhotoFiles } from '../../server/photos/files.js'
import { readSettings } from '../../server/settings.js'
import { TEST_NOW } from './dates.js'

export async function startTestServer({ now = TEST_NOW, mailer = null, environment = {} } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'festoon-'))
  const db = connect(':memory:')
  migrate(db)
  let time = Date.parse(now)
  const services = {
    db,
    mailer,
    files: createPhotoFiles(join(folder, 'photos')),
    clock: () => time,
    log: pino({ level: 'error' }, process.stderr),
    settings: readSettings({ DATA_DIR: folder, ...environment }),
  }
  const server = createApp(services).listen(0, '127.0.0.1')
  // No idle timeout: a slow test could otherwise reuse a connection just as the server closes it.
  server.keepAliveTimeout = 0
  await once(server, 'listening')

  return {
    services,
    url: `http://127.0.0.1:${server.address().port}`,
    setTime(iso) {
      time = Date.parse(iso)
    },
    async stop() {
      server.close()
      server.closeAllConnections()
      await once(server, 'close')
      db.close()
      rmSync(folder, { recursive: true, force: true })
    },
  }
}
