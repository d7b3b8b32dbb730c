// What signing up and signing in take.
import { z } from 'zod'
import { LIMITS } from '../limits.js'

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

export const newPassword = password.min(8, 'Use at least 8 characters.')

export const currentPassword = password.min(1, 'Enter your password.')

export const signUpSchema = z.object({ email, password: newPassword })

export const signInSchema = z.object({ email, password: currentPassword })
