// Request bodies for receipts and service lines.
import { z } from 'zod'
import { LIMITS } from '../limits.js'
import { serviceLineSchema } from './events.js'
import { amount, filledListOf, flag, oneOf, percent, text, wholeNumber } from './fields.js'

const MAX_UTC_OFFSET_MINUTES = 14 * 60

// Each reservation can produce one line for lost units and one for damaged units.
export const MAX_DAMAGE_LINES = 2 * LIMITS.lines

const utcOffset = wholeNumber(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES).default(0)

export const newReceiptSchema = z
  .object({
    kind: oneOf(['rental', 'damage']).default('rental'),
    lines: filledListOf(serviceLineSchema, MAX_DAMAGE_LINES, 'Add at least one charge.').optional(),
    discount: amount.optional(),
    taxPct: percent.optional(),
    deposit: amount.optional(),
    utcOffsets: z
      .object({ issuedAt: utcOffset, startAt: utcOffset, endAt: utcOffset, returnDueAt: utcOffset })
      .prefault({}),
    previewHash: text(LIMITS.shortText).optional(),
    earlierReceiptCount: wholeNumber(0).optional(),
    replacesEarlier: flag.default(false),
  })
  .refine(({ kind, lines }) => (kind === 'damage') === (lines !== undefined), {
    path: ['lines'],
    error: 'A damage receipt needs its own lines, and a rental receipt takes the event’s.',
  })

export const receiptStatusSchema = z.object({ status: oneOf(['void', 'replaced']) })

export const serviceEditSchema = z
  .object({ previous: serviceLineSchema.optional(), next: serviceLineSchema.optional() })
  .refine(({ previous, next }) => previous ?? next, {
    path: ['next'],
    error: 'Give the service line to add, change or remove.',
  })
