// The billing forms. Each field parses typed text, then applies the API's rule.
import { z } from 'zod'
import { DISCOUNT_TOO_LARGE, isAmountGreater } from '../money.js'
import { serviceLineSchema } from './events.js'
import { percent, quantity } from './fields.js'
import { typedAmount, typedNumber, typedWholeNumber } from './typed.js'

export const chargeFormSchema = serviceLineSchema.extend({
  qty: typedWholeNumber(quantity),
  unitPrice: typedAmount(),
})

export const createAdjustmentsSchema = (subtotal) =>
  z.object({
    discount: typedAmount('0.00').pipe(
      z.string().refine((discount) => !isAmountGreater(discount, subtotal), DISCOUNT_TOO_LARGE),
    ),
    taxPct: typedNumber(percent, 0),
    deposit: typedAmount('0.00'),
  })
