// The server as the release starts it, on a data folder, with its log kept for the test to read.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pino from 'pino'
import { readSettings } from '../../server/settings.js'
import { startServer } from '../../server/start.js'
import { TEST_NOW } from './dates.js'

const SCRATCH = mkdtempSync(join(tmpdir(), 'festoon-'))
process.once('exit', () => rmSync(SCRATCH, { recursive: true, force: true }))

/** Settings for a server on loopback, with an empty data folder and no daily backup. */
export const scratchEnvironment = (variables) => ({
  HOST: '127.0.0.1',
  PORT: '0',
  BACKUP_KEEP: '0',
  DATA_DIR: mkdtempSync(join(SCRATCH, 'data-')),
  ...variables,
})

export async function startDiskServer(
  test,
  { environment = scratchEnvironment(), now = TEST_NOW, mailer = null } = {},
) {
  const logged = []
  const server = await startServer({
    settings: readSettings(environment),
    mailer,
    clock: () => Date.parse(now),
    log: pino({ level: 'trace' }, { write: (line) => logged.push(line) }),
  })
  test.after(server.stop)
  return { ...server, environment, logged, url: `http://127.0.0.1:${server.port}` }
}
