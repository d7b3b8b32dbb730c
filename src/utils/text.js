// Formatting for amounts, counts and detail lines.
import pluralize from 'pluralize'

const formattersByCurrency = new Map()

/** `amount` is an already rounded decimal string; this adds the symbol and locale separators. */
export function formatMoney(amount, currency) {
  if (!formattersByCurrency.has(currency)) {
    const formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    })
    formattersByCurrency.set(currency, formatter)
  }
  return formattersByCurrency.get(currency).format(amount)
}

/** Returns "1 item" or "3 items". */
export const formatCount = (count, noun) => pluralize(noun, count, true)

/** Joins the truthy `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ')
