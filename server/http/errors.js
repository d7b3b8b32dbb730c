// Turns whatever a request throws into `{ error: { code, message, … } }` with its status.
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

const OUT_OF_SPACE = new Set(['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC', 'EDQUOT', 'EFBIG'])

function convertToRefusal(error) {
  if (error instanceof Refusal) return error
  if (error.status === 413) {
    return new Refusal('too_large', 'That is too large to send.')
  }
  if (error.status >= 400 && error.status < 500) {
    const message = 'The request could not be read.'
    return new Refusal('invalid', message, { fields: { body: message } })
  }
  if (error.code?.startsWith?.('SQLITE_BUSY')) {
    return new Refusal('busy', 'The server is busy. Try again in a moment.')
  }
  if (OUT_OF_SPACE.has(error.code)) {
    return new Refusal('disk_full', 'The server’s disk is full, so nothing was saved.')
  }
  // SQLite reports EDQUOT, EFBIG and EIO with this one code.
  if (error.code === 'SQLITE_IOERR_WRITE') {
    return new Refusal('disk_full', 'The server’s disk is full or failing, so nothing was saved.')
  }
  return new Refusal('server_error', 'Something went wrong on the server.')
}

// eslint-disable-next-line no-unused-vars -- Express recognises an error handler by its four parameters.
export const createErrorHandler = (log) => (error, request, response, next) => {
  const { code, message, details } = convertToRefusal(error)
  const status = STATUS_BY_CODE[code] ?? 409
  if (status >= 500) log.error({ ...loggable(error), route: request.route?.path }, code)
  // Express's default handler would also close the connection, but it logs `error.message`.
  if (response.headersSent) return response.destroy()
  // A download may have set its headers before it failed.
  response.removeHeader('Content-Disposition')
  response
    .status(status)
    .type('json')
    .json({ error: { code, message, ...details } })
}
