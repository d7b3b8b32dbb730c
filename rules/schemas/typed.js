// Fields as people type them into forms. Each reads the text, then applies the API's own rule.
import { z } from 'zod'
import { parseAmount } from '../typedAmount.js'

/** `whenBlank` is the value of an empty field; leave it out to require one. */
export const typedAmount = (whenBlank) =>
  z.string().transform((typed, context) => {
    if (!typed.trim() && whenBlank !== undefined) return whenBlank
    const { amount, problem } = parseAmount(typed)
    if (problem) context.addIssue({ code: 'custom', message: problem })
    return amount
  })

export const typedNumber = (rule, whenBlank) =>
  z
    .string()
    .transform((typed) => {
      const number = typed.replace('%', '').trim().replace(',', '.')
      if (!number) return whenBlank
      return /^(\d+\.?\d*|\.\d+)$/.test(number) ? Number(number) : NaN
    })
    .pipe(rule)

// Only digits count, so that "1,000" gets a message instead of being read as 1.
export const typedWholeNumber = (rule, whenBlank) =>
  z
    .string()
    .regex(/^\s*\d*\s*$/, 'Enter a whole number, in digits only.')
    .pipe(typedNumber(rule, whenBlank))
