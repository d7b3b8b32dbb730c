// Schemas for signing up, signing in, and changing, resetting or deleting an account.
import { z } from 'zod'
import { LIMITS } from '../limits.js'
import { flag } from './fields.js'

export const CODE_LENGTH = 8
export const MIN_PASSWORD_LENGTH = 8
export const RESET_CODE_TTL_MINUTES = 30

const EMAIL_MESSAGE = 'Enter an e-mail address such as you@example.com.'

export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE))

const password = z
  .string('Enter your password.')
  .max(LIMITS.password, `Use at most ${LIMITS.password} characters.`)

const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
)

const currentPassword = password.min(1, 'Enter your password.')

export const signUpSchema = z.object({ email, password: newPassword })

export const signInSchema = z.object({ email, password: currentPassword })

/** A typed or pasted code. Case, whitespace and hyphens are ignored. */
export const createCodeSchema = (message) =>
  z
    .string(message)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .toUpperCase()
    .length(CODE_LENGTH, message)

export const emailFormSchema = z.object({ email })

export const passwordChangeSchema = z.object({ currentPassword, newPassword })

export const passwordResetSchema = z.object({
  email,
  code: createCodeSchema(`A reset code has ${CODE_LENGTH} characters.`),
  password: newPassword,
})

export const accountDeletionSchema = signInSchema.extend({
  shouldDeleteWorkspace: flag.default(false),
})
