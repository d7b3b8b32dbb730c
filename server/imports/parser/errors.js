// The two kinds of error that an uploaded file can cause.
import { invalid, Refusal } from '../../../rules/refusal.js'

export const createFileError = (message) => invalid('file', message)

export const createSizeError = (message) => new Refusal('too_large', message)
