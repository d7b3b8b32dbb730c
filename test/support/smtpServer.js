// A real SMTP server on loopback, and the production mailer connected to it.
import { EventEmitter, once } from 'node:events'
import { text as readText } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { createSmtpMailer } from '../../server/mail/smtpMailer.js'

const HEADER_TERMINATOR = '\r\n\r\n'

/** Unfolds the headers and removes quoted-printable soft line breaks. Escapes stay encoded. */
function parseMessage(source, envelope) {
  const headerLength = source.indexOf(HEADER_TERMINATOR)
  return {
    recipients: envelope.rcptTo.map(({ address }) => address),
    headers: source.slice(0, headerLength).replace(/\r\n(?=\s)/g, ''),
    body: source.slice(headerLength + HEADER_TERMINATOR.length).replaceAll('=\r\n', ''),
  }
}

/** `options` go to SMTPServer. Each received message is `{ recipients, headers, body }`. */
export async function startSmtpServer(options) {
  const messages = []
  const emitter = new EventEmitter()
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      messages.push(parseMessage(await readText(stream), envelope))
      callback()
      emitter.emit('message')
    },
    ...options,
  })
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening')
  const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`

  return {
    smtpUrl,
    messages,
    mailer: createSmtpMailer({ smtpUrl, mailFrom: 'Festoon <festoon@example.com>' }),
    async waitForMessage(index = 0) {
      while (!messages[index]) await once(emitter, 'message')
      return messages[index]
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  }
}

export const extractResetCode = ({ body }) => /reset code is (\w+)/.exec(body)[1]
