// Searches receipt summaries by client, event or number.
import { normalizeText } from '../search/tokens.js'

function matchesTerms(receipt, terms) {
  const names = normalizeText(`${receipt.clientName} ${receipt.eventName}`)
  return terms.every((term) => names.includes(term) || Number(term) === receipt.number)
}

/** Returns the `receipts` that match every term of `query`, highest number first. */
export function filterReceipts(receipts, query) {
  const terms = normalizeText(query)
    .split(/[\s#]+/)
    .filter(Boolean)
  return receipts
    .filter((receipt) => terms.length === 0 || matchesTerms(receipt, terms))
    .sort((first, second) => second.number - first.number)
}
