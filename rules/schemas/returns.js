// Check-ins, and settling missing or damaged units.
import { z } from 'zod'
import { LIMITS } from '../limits.js'
import { filledListOf, id, oneOf, photoUrl, quantity, wholeNumber } from './fields.js'
import { damageNote } from './warehouse.js'

// A negative count corrects an earlier one.
const count = wholeNumber(-LIMITS.quantity).optional()

export const checkInSchema = z.object({
  lines: filledListOf(
    z.object({
      reservationId: id,
      returnedQty: count,
      damagedQty: count,
      missingQty: count,
      repairQty: wholeNumber(0).optional(),
      damageNote: damageNote.optional(),
      damagePhotoUrl: photoUrl.nullish(),
    }),
    LIMITS.lines,
    'Count at least one line.',
  ),
})

export const checkInStatusQuerySchema = z.object({ key: id })

export const lineUnitsSchema = z.object({ reservationId: id, qty: quantity })

export const writeOffSchema = z.object({
  reservationId: id,
  from: oneOf(['missing', 'repair']).default('missing'),
  qty: quantity.optional(),
})
