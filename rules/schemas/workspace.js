// A workspace's settings, and joining one.
import { z } from 'zod'
import { CURRENCY_NAMES } from '../currencies.js'
import { LIMITS } from '../limits.js'
import { CODE_LENGTH, createCodeSchema } from './accounts.js'
import { clearableText, flag, percent, photoUrl, requiredText } from './fields.js'

export const DEFAULT_CURRENCY = 'USD'

const name = requiredText('Enter your business name.')

const currency = z
  .string('Choose a currency.')
  .trim()
  .toUpperCase()
  .refine((code) => code in CURRENCY_NAMES, 'Choose a currency by its three-letter code.')

export const newWorkspaceSchema = z.object({ name, currency: currency.default(DEFAULT_CURRENCY) })

export const workspaceChangesSchema = z
  .object({
    name,
    currency,
    taxPct: percent,
    logoUrl: photoUrl.nullable(),
    address: clearableText(LIMITS.shortText),
    contact: clearableText(LIMITS.shortText),
    terms: clearableText(LIMITS.longText),
    reuseStock: flag,
  })
  .partial()

export const joinSchema = z.object({
  inviteCode: createCodeSchema(`An invite code has ${CODE_LENGTH} characters.`),
})
