// Amounts and counts in spreadsheet cells. Each parser returns `{ value?, problem?, isAmbiguous? }`,
// which is empty for a blank cell. A result with both `value` and `problem` is an interpretation.
import Big from 'big.js'
import { LIMITS } from '../limits.js'
import { toAmount } from '../money.js'
import { parseAmount } from '../typedAmount.js'
import { cleanLine, quoteCell } from './cellText.js'

const MAX_NUMBER_LENGTH = 60
// A spreadsheet shows 15 significant digits, which hides binary floating-point error.
const SPREADSHEET_PRECISION = 15
const EXPONENT_NOTATION = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i
const LONG_FRACTION = /^\d+[.,]\d{3,}$/
const PER_UNIT_SUFFIX =
  / ?(each|ea\.?|(\/|per ) ?(day|weekend|event|hire|item|unit|piece|pc|ea|each)|[.,]-)$/i
// The quantity may count single pieces, so the price of a group is flagged.
const PER_GROUP_PRICE = /^(.*\d) ?(?:\/|per |a |the ) ?(?:set|pair)$/i
const MINOR_UNITS = /^(\d{1,2}) ?[pc¢]$/i
// A spreadsheet's accounting format writes 0 as "$ -".
const ZERO_AMOUNT = /^(free|[$£€] ?-|- ?€)$/i
// Both patterns capture a prefix, the digits and a suffix. The first matches "10 (2 broken)".
const COUNT_WITH_REMARK = /^([a-z~ ]*)(\d+)( ?\([^()]*\))$/i
const SINGLE_NUMBER = /^([^\d.,]*(?:[a-z]\. ?)?)(\d(?:[\d.,'’ ]*\d)?)(\D*)$/i
// Matches the start of "-3", "(3)" and "#DIV/0!".
const NEGATIVE_OR_ERROR = /[-−–(#]/
const COUNT_UNIT = /^(x|×|pcs?|pieces?|units?|items?|ea|each|stk|stück)?\.?$/i

/** Returns a number when the notation is unambiguous, and text with ASCII digits otherwise. */
function normalizeCell(cell) {
  if (typeof cell === 'number') return Number(cell.toPrecision(SPREADSHEET_PRECISION))
  const text = cleanLine(cell).slice(0, MAX_NUMBER_LENGTH).normalize('NFKC')
  return EXPONENT_NOTATION.test(text) ? Number(text.replace(',', '.')) : text
}

// Where only whole numbers make sense, "1,200" is 1200. "1,000" is whole either way.
const removeThousandsMark = (text) => text.replace(/^([1-9]\d{0,2})[.,](?!000)(\d{3})$/, '$1$2')

/** Returns the decimal mark that the text in `cells` uses, or undefined for none or both. */
export function detectDecimalMark(cells) {
  const marks = new Set()
  for (const cell of new Set(cells)) {
    if (typeof cell === 'string') marks.add(parseAmount(cell).decimalMark)
  }
  marks.delete(undefined)
  return marks.size === 1 ? [...marks][0] : undefined
}

function roundAmount(number, label) {
  if (number < 0) return { problem: `${label} ${number} can’t be negative.` }
  if (!(Math.round(number) < 10 ** LIMITS.amountDigits)) {
    return { problem: `${label} is too large.` }
  }
  const value = toAmount(number)
  if (new Big(number).eq(value)) return { value }
  return { value, problem: `${label} ${number} is rounded to ${value}.` }
}

function parseAmountText(text, label, decimalMark) {
  if (ZERO_AMOUNT.test(text)) return { value: toAmount(0) }
  const groupPrice = PER_GROUP_PRICE.exec(text)?.[1]
  const amountText = groupPrice ?? text.replace(PER_UNIT_SUFFIX, '')
  const minorUnits = MINOR_UNITS.exec(amountText)?.[1]
  if (minorUnits) return { value: toAmount(new Big(minorUnits).div(100)) }

  const { amount, problem, ambiguous } = parseAmount(amountText, decimalMark)
  if (amount && groupPrice) {
    return { value: amount, problem: `${label} ${quoteCell(text)} is read as ${amount} each.` }
  }
  if (amount) return { value: amount }
  if (ambiguous) return { problem: `${label} ${problem}`, isAmbiguous: true }
  if (LONG_FRACTION.test(text)) return roundAmount(Number(text.replace(',', '.')), label)
  return { problem: `${label} ${quoteCell(text)} can’t be read. ${problem}` }
}

export function parseAmountCell(cell, { label, decimalMark, isInCents }) {
  const content = normalizeCell(cell)
  if (content === '') return {}
  const result =
    typeof content === 'number'
      ? roundAmount(content, label)
      : parseAmountText(isInCents ? removeThousandsMark(content) : content, label, decimalMark)
  if (!isInCents || !result.value) return result
  return roundAmount(new Big(result.value).div(100).toNumber(), label)
}

export function parseCountCell(cell, { label, decimalMark, max }) {
  const content = normalizeCell(cell)
  if (content === '') return {}
  const describeProblem = (reason) => ({ problem: `${label} ${quoteCell(cell)} ${reason}.` })
  function validateCount(count) {
    if (!Number.isInteger(count) || count < 0) return describeProblem('isn’t a whole number')
    return count > max ? describeProblem(`is more than ${max}`) : { value: count }
  }

  if (typeof content === 'number' || /^\d+$/.test(content)) return validateCount(Number(content))
  const [, prefix, digits, suffix] =
    COUNT_WITH_REMARK.exec(content) ?? SINGLE_NUMBER.exec(content) ?? []
  if (!digits || NEGATIVE_OR_ERROR.test(prefix)) return validateCount(NaN)
  const number = decimalMark ? digits : removeThousandsMark(digits)
  const { amount, ambiguous } = parseAmount(number, decimalMark)
  if (ambiguous) return { ...describeProblem('can be read two ways'), isAmbiguous: true }

  const result = validateCount(Number(amount))
  const isExact = number === digits && COUNT_UNIT.test(`${prefix}${suffix}`.trim())
  if (result.problem || isExact) return result
  return { ...result, ...describeProblem(`is read as ${result.value}`) }
}
