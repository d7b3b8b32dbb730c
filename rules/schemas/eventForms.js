// The event editor's and the line editor's forms, built from the API's field schemas.
import { z } from 'zod'
import { dateProblems } from '../events/dates.js'
import { eventFields, lineChangesSchema } from './events.js'
import { quantity, wholeNumber } from './fields.js'
import { typedAmount, typedWholeNumber } from './typed.js'

const { name, clientName, clientContact, venue, notes, leavesAt, startAt, endAt, returnDueAt } =
  eventFields

export const eventFormSchema = z
  .object({ name, clientName, clientContact, venue, notes, leavesAt, startAt, endAt, returnDueAt })
  .superRefine((values, context) => {
    for (const [fieldName, message] of Object.entries(dateProblems(values))) {
      context.addIssue({ code: 'custom', path: [fieldName], message })
    }
  })

export const lineFormSchema = z.object({
  qty: typedWholeNumber(quantity),
  unitPrice: typedAmount(),
  subHiredQty: typedWholeNumber(wholeNumber(0), 0),
  supplier: lineChangesSchema.shape.supplier,
})
