// Turns whatever a request throws into `{ error: { code, message, … } }` with its status.
import multer from 'multer'
import { Refusal } from '../../rules/refusal.js'
import { loggable } from '../loggable.js'

// Any other refusal is a rule saying no, which is 409.
const STATUS_BY_CODE = {
  invalid: 400,
  no_session: 401,
  wrong_credentials: 401,
  no_workspace: 403,
  owner_only: 403,
  not_found: 404,
  too_large: 413,
  too_fast: 429,
  server_error: 500,
  busy: 503,
  mail_failed: 503,
  disk_full: 507,
}

const OUT_OF_SPACE = new Set(['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC', 'EDQUOT'])

function toRefusal(error) {
  if (error instanceof Refusal) return error
  if (error.status === 413 || error.code === 'LIMIT_FILE_SIZE') {
    return new Refusal('too_large', 'That is too large to send.')
  }
  if (error instanceof multer.MulterError || (error.status >= 400 && error.status < 500)) {
    const message = 'The request could not be read.'
    return new Refusal('invalid', message, { fields: { body: message } })
  }
  if (error.code?.startsWith?.('SQLITE_BUSY')) {
    return new Refusal('busy', 'The server is busy. Try again in a moment.')
  }
  if (OUT_OF_SPACE.has(error.code)) {
    return new Refusal('disk_full', 'The server’s disk is full, so nothing was saved.')
  }
  return new Refusal('server_error', 'Something went wrong on the server.')
}

export const errorReply = (log) => (error, request, response, next) => {
  if (response.headersSent) return next(error)
  const { code, message, details } = toRefusal(error)
  const status = STATUS_BY_CODE[code] ?? 409
  if (status >= 500) log.error({ ...loggable(error), route: request.route?.path }, code)
  response.status(status).json({ error: { code, message, ...details } })
}
