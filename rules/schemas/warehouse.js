// Pull list ticks, and the damage report form.
import { z } from 'zod'
import { LIMITS } from '../limits.js'
import { id, text, wholeNumber } from './fields.js'

export const pullSchema = z.object({ itemId: id, qty: wholeNumber(0) })

export const damageNote = text(LIMITS.shortText)

// In the form, `damagePhotoUrl` is the name of a local photo that has not been uploaded yet.
export const damageReportFormSchema = z.object({
  damageNote,
  damagePhotoUrl: z.string().nullable(),
})
