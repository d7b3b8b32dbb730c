// The query string of the billing report.
import { z } from 'zod'
import { instant, listOf } from './fields.js'

export const REPORT_MONTH_COUNT = 12

const isAscending = (times) => times.every((time, index) => index === 0 || times[index - 1] < time)

export const billingReportQuerySchema = z.object({
  monthStarts: z
    .string('List the start of each month, separated by commas.')
    .transform((text) => text.split(','))
    .pipe(listOf(instant, REPORT_MONTH_COUNT))
    .refine(isAscending, 'List the months from the oldest to the newest.')
    .optional(),
})
