// The kinds of field that forms and routes share, with the messages that people see.
import { z } from 'zod'
import { isInRange, OUT_OF_RANGE } from '../events/dates.js'
import { LIMITS } from '../limits.js'
import { toAmount } from '../money.js'
import { PHOTO_URL } from '../photos.js'
import { toIso } from '../time.js'

const WITHOUT_CONTROLS = /^[\P{Cc}\t\n\r]*$/u

export const text = (max) =>
  z
    .string('Enter some text.')
    .trim()
    .max(max, { error: `Use at most ${max} characters.`, abort: true })
    .regex(WITHOUT_CONTROLS, 'Remove the hidden control characters.')

export const requiredText = (message, max = LIMITS.name) =>
  z.string(message).pipe(text(max).min(1, message))

/** Free text that can be cleared with null or an empty string. */
export const clearableText = (max) =>
  text(max)
    .nullable()
    .transform((value) => value ?? '')

export const id = z.string('Give an id.').regex(/^[\w-]{1,64}$/, 'That is not an id.')

export function wholeNumber(min, max = LIMITS.quantity) {
  const message = `Enter a whole number of ${min} or more.`
  return z.number(message).int(message).min(min, message).max(max, `Enter ${max} or less.`)
}

export const quantity = wholeNumber(1)

const AMOUNT_MESSAGE = 'Give an amount as a decimal string, such as "12.50".'

export const amount = z
  .string(AMOUNT_MESSAGE)
  .regex(new RegExp(`^\\d{1,${LIMITS.amountDigits}}(\\.\\d{1,2})?$`), AMOUNT_MESSAGE)
  .transform(toAmount)

const PERCENT_MESSAGE = 'Enter a percentage from 0 to 100.'

export const percent = z
  .number(PERCENT_MESSAGE)
  .min(0, PERCENT_MESSAGE)
  .max(100, PERCENT_MESSAGE)
  .refine((value) => Number(value.toFixed(4)) === value, 'Use at most four decimal places.')

export const instant = z.iso
  .datetime({ offset: true, error: 'Give a date and time.', abort: true })
  .refine(isInRange, OUT_OF_RANGE)
  .transform(toIso)

export const flag = z.boolean('Give true or false.')

export const oneOf = (values) => z.enum(values, `Choose one of: ${values.join(', ')}.`)

export const photoUrl = z
  .string('Give a photo’s address.')
  .regex(PHOTO_URL, 'Upload the photo first.')

// The length is checked first, so an enormous list is refused without reading it.
export const listOf = (element, max) =>
  z.array(z.unknown(), 'Give a list.').max(max, `Use at most ${max}.`).pipe(z.array(element))

export const filledListOf = (element, max, message) =>
  listOf(element, max).refine((list) => list.length > 0, message)
