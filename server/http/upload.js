// Reads one multipart part named `file` into `request.file`.
import multer from 'multer'
import { LIMITS } from '../../rules/limits.js'
import { invalid, Refusal } from '../../rules/refusal.js'
import { formatMegabytes } from '../../rules/text.js'

const parseMultipart = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldNestingDepth: 0 },
}).single('file')

// The file is buffered in memory, so every error is the request's. Parser errors have no `status`.
function convertUploadError(error) {
  if (error.code !== 'LIMIT_FILE_SIZE') {
    return invalid('file', 'The upload could not be read. Send one file, in a part named "file".')
  }
  const message = `That file is over ${formatMegabytes(LIMITS.uploadBytes)}.`
  return new Refusal('too_large', message, { fields: { file: message } })
}

export function readUpload(request, response, next) {
  parseMultipart(request, response, (error) => next(error && convertUploadError(error)))
}
