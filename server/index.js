// The release entry: reads the settings and serves until it is told to stop.
import pino from 'pino'
import { createSmtpMailer } from './mail/smtpMailer.js'
import { readSettings } from './settings.js'
import { startServer } from './start.js'

const log = pino()

try {
  const settings = readSettings(process.env)
  const mailer = createSmtpMailer(settings)
  const { port, stop } = await startServer({ settings, mailer, log })
  // npm forwards a signal that the process group already received, so it can arrive twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop)
  log.info(`Festoon is listening on http://localhost:${port}`)
} catch (error) {
  log.fatal(`Festoon could not start: ${error.message}`)
  process.exitCode = 1
}
