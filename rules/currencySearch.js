// Filters and orders the currency list for the currency picker.
import { CURRENCY_NAMES } from './currencies.js'
import { tokenizeText } from './search/tokens.js'

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD']

function matchesCurrency(code, queryTokens) {
  const tokens = tokenizeText(`${code} ${CURRENCY_NAMES[code]}`)
  return queryTokens.every((prefix) => tokens.some((token) => token.startsWith(prefix)))
}

/** Returns the matching codes: `selectedCode` first, then COMMON_CODES, then the rest by code. */
export function searchCurrencies(query, selectedCode) {
  const queryTokens = tokenizeText(query)
  const codes = new Set([selectedCode, ...COMMON_CODES, ...Object.keys(CURRENCY_NAMES)])
  return [...codes].filter((code) => matchesCurrency(code, queryTokens))
}
