// Reads an amount as people type it, in forms and in spreadsheets.
import { LIMITS } from './limits.js'
import { toAmount } from './money.js'

const CURRENCY = String.raw`(?:[A-Za-z]{0,3}[$£€¥₹₦₱₩₪₺₫₵฿]|[A-Z]{3}|usd|eur|gbp|[Kk]r\.?|Rs\.?|R|zł|Kč|Fr\.?)`
const SHAPE = new RegExp(`^(${CURRENCY})? ?([\\d.,](?:[\\d.,'’ ]*[\\d.,])?) ?(${CURRENCY})?$`)
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/
const ONE_MARK_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/
const LONGEST = 40

const NOT_AN_AMOUNT = { problem: 'Enter an amount such as 150 or 12.50.' }

// "$1,200" and "1.200 €" group thousands the way their currency usually does.
const groupsThousands = (mark, currency) => (mark === ',' ? /[$£¥₹₦₱₩]/ : /€/).test(currency)

function fromParts(whole, fraction = '', decimalMark) {
  const grouping = GROUPED.exec(whole)
  if (grouping ? grouping[1] === decimalMark : !/^\d*$/.test(whole)) return NOT_AN_AMOUNT
  const digits = whole.replace(/\D/g, '')
  if (!digits && !fraction) return NOT_AN_AMOUNT
  if (digits.length > LIMITS.amountDigits) return { problem: 'That amount is too large.' }
  if (/[1-9]/.test(fraction.slice(2))) return { problem: 'Use at most two decimal places.' }
  return { amount: toAmount(`${digits || 0}.${fraction || 0}`), decimalMark }
}

/**
 * Gives `{ amount, decimalMark? }` or `{ problem, ambiguous? }`. `knownDecimalMark` is what the
 * amount's neighbours use, such as the rest of its column.
 */
export function parseAmount(typed, knownDecimalMark) {
  const text = typed.trim().replace(/\s+/g, ' ')
  if (text.length > LONGEST) return NOT_AN_AMOUNT
  if (/^\D*[-−(]\D*\d/.test(text)) return { problem: 'An amount can’t be negative.' }
  const shape = SHAPE.exec(text)
  if (!shape) return NOT_AN_AMOUNT
  const [, before = '', number, after = ''] = shape

  const loneMark = ONE_MARK_THREE_DIGITS.exec(number)?.[1]
  if (loneMark && !knownDecimalMark && !groupsThousands(loneMark, before + after)) {
    const [whole, rest] = number.split(loneMark)
    return {
      ambiguous: true,
      problem: `“${number}” can be read two ways. Write ${whole}${rest} or ${whole}${loneMark}${rest.slice(0, 2)}.`,
    }
  }
  const isWhole = loneMark ? loneMark !== knownDecimalMark : GROUPED.test(number)
  const split = isWhole ? null : /^(.*)([.,])(\d*)$/.exec(number)
  return split ? fromParts(split[1], split[3], split[2]) : fromParts(number)
}
