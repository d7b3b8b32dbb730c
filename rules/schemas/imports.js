// Corrections to an import, and the options of an export.
import { z } from 'zod'
import { IMPORT_FIELDS } from '../imports/fields.js'
import { LIMITS } from '../limits.js'
import { listOf, oneOf, wholeNumber } from './fields.js'
import { reminderSettingsSchema } from './reminders.js'

const rowNumber = wholeNumber(0, Number.MAX_SAFE_INTEGER)

function hasNoRepeatedField(fields) {
  const exclusiveFields = fields.filter((field) => field && !IMPORT_FIELDS[field]?.isRepeatable)
  return new Set(exclusiveFields).size === exclusiveFields.length
}

export const importOptionsSchema = z
  .object({
    sheetIndex: wholeNumber(0),
    headerRowNumber: rowNumber,
    fields: listOf(oneOf(Object.keys(IMPORT_FIELDS)).nullable(), LIMITS.importColumns).refine(
      hasNoRepeatedField,
      'Choose one column for each field.',
    ),
    decimalMark: z.enum(['.', ','], 'Choose a point or a comma.'),
    shouldApplyGrouping: z.boolean('Choose yes or no.'),
  })
  .partial()

export const importCommitSchema = importOptionsSchema.extend({
  confirmedRowNumbers: listOf(rowNumber, LIMITS.importRows).default([]),
})

export const workbookQuerySchema = z.object({
  timeZone: reminderSettingsSchema.shape.timeZone.default('UTC'),
})
