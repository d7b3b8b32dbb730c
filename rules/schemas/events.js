// Events, their lines, and the fixes that can ride along with any booking.
import { z } from 'zod'
import { EVENT_STATUSES } from '../events/status.js'
import { LIMITS } from '../limits.js'
import {
  amount,
  clearableText,
  filledListOf,
  id,
  instant,
  listOf,
  oneOf,
  percent,
  quantity,
  requiredText,
  wholeNumber,
} from './fields.js'

const supplier = clearableText(LIMITS.name)

const fix = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('reduce'), itemId: id, qty: wholeNumber(0) }),
    z.object({ type: z.literal('substitute'), itemId: id, substituteId: id, qty: quantity }),
    z.object({
      type: z.literal('subHire'),
      itemId: id,
      qty: quantity,
      supplier: supplier.optional(),
    }),
    z.object({ type: z.literal('returnEarly'), eventId: id, returnDueAt: instant }),
  ],
  'Choose one of: reduce, substitute, subHire, returnEarly.',
)

const fixes = listOf(fix, LIMITS.lines).optional()

const addition = z.object({
  itemId: id,
  qty: quantity,
  subHiredQty: wholeNumber(0).optional(),
  supplier: supplier.optional(),
})

export const serviceLineSchema = z.object({
  name: requiredText('Say what the charge is for.', LIMITS.shortText),
  qty: quantity,
  unitPrice: amount,
})

export const eventFields = {
  name: requiredText('Enter a name for the event.', LIMITS.shortText),
  clientName: requiredText('Enter the client’s name.', LIMITS.shortText),
  clientContact: clearableText(LIMITS.shortText),
  venue: clearableText(LIMITS.shortText),
  notes: clearableText(LIMITS.longText),
  leavesAt: instant.nullable(),
  startAt: instant,
  endAt: instant,
  returnDueAt: instant,
  discount: amount,
  taxPct: percent.nullable(),
  deposit: amount,
  services: listOf(serviceLineSchema, LIMITS.serviceLines),
}

const { name, clientName } = eventFields

export const eventChangesSchema = z.object(eventFields).partial().extend({ fixes })

export const duplicateEventSchema = eventChangesSchema.extend({ startAt: instant })

export const newEventSchema = duplicateEventSchema.extend({
  name,
  clientName,
  endAt: instant,
  lines: listOf(addition, LIMITS.lines).optional(),
  backdropId: id.optional(),
})

export const reserveSchema = z.object({
  lines: filledListOf(addition, LIMITS.lines, 'Choose at least one item.'),
  fixes,
})

export const lineChangesSchema = z
  .object({ qty: quantity, unitPrice: amount, subHiredQty: wholeNumber(0), supplier })
  .partial()
  .extend({ fixes })

export const deploySchema = z.object({ backdropId: id, fixes })

export const statusSchema = z.object({ status: oneOf(EVENT_STATUSES), fixes })

export const fixesSchema = z.object({ fixes: filledListOf(fix, LIMITS.lines, 'Choose a fix.') })

export const availabilityQuerySchema = z
  .object({
    from: instant,
    to: instant,
    itemIds: z
      .string('List item ids, separated by commas.')
      .transform((ids) => ids.split(','))
      .pipe(listOf(id, LIMITS.lines))
      .optional(),
  })
  .refine(({ from, to }) => from < to, {
    path: ['to'],
    error: 'The end must be later than the start.',
  })
