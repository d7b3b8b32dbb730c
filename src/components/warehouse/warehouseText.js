// The sentences on pull lists and put-away lists.
import moment from 'moment'
import pluralize from 'pluralize'
import { getSupplierMissingQty } from '../../../rules/holds.js'
import { capitalizeText } from '../../../rules/text.js'
import { hasPullDifference, isPulled } from '../../../rules/warehouse/pullList.js'

const PLAIN_NAME_PATTERN = /^[a-z][a-z -]*[a-z]{2}$/i
const PREPOSITION_PATTERN = / (of|with|in|on|for|and) /i
const SENTENCE_CASE_PATTERN = /^[A-Z][^A-Z]*$/
const DAY_FORMATS = {
  lastWeek: 'dddd',
  lastDay: '[yesterday]',
  sameDay: '[today]',
  nextDay: '[tomorrow]',
  nextWeek: 'dddd',
  sameElse: 'D MMMM',
}

/** Returns "chairs", or the quoted name when the last word of `itemName` may not be its noun. */
function formatItemNoun(itemName, qty) {
  const canInflect = PLAIN_NAME_PATTERN.test(itemName) && !PREPOSITION_PATTERN.test(itemName)
  if (!canInflect) return `of “${itemName}”`
  const noun = SENTENCE_CASE_PATTERN.test(itemName) ? itemName.toLowerCase() : itemName
  return qty === 1 ? noun : pluralize(noun)
}

/** Returns "15 more" or "put back 2". */
function formatDifference({ requiredQty, pulledQty }) {
  const difference = requiredQty - pulledQty
  return difference > 0 ? `${difference} more` : `put back ${-difference}`
}

/** Returns "15 more (120 pulled)". */
export function formatRowDifference(row) {
  if (row.isLateAddition) return 'Added since pulling began'
  return capitalizeText(`${formatDifference(row)} (${row.pulledQty} pulled)`)
}

/** Returns "15 more chairs, put back 2 vases", or an empty string when nothing differs. */
export function formatPullDifferences(rows) {
  const phrases = rows.filter(hasPullDifference).map((row) => {
    const noun = formatItemNoun(row.itemName, Math.abs(row.requiredQty - row.pulledQty))
    return `${formatDifference(row)} ${noun}`
  })
  return capitalizeText(phrases.join(', '))
}

/** Returns the feedback for scanning `row`, given its state before the scan. */
export function formatPullScan(row) {
  if (isPulled(row)) return `${row.itemName} is already ticked`
  const instruction = row.pulledQty === 0 ? `take ${row.requiredQty}` : formatDifference(row)
  return `Ticked ${row.itemName}: ${instruction}`
}

const formatSupplierReturn = (qty, supplier) =>
  supplier ? `${qty} back to supplier (${supplier})` : `${qty} back to supplier`

/** Missing units count against `subHiredQty` first. */
export function formatSubHireStatus(line) {
  const returnQty = line.subHiredQty - getSupplierMissingQty(line)
  if (returnQty === 0) return `The supplier’s ${line.subHiredQty} count as missing`
  return formatSupplierReturn(returnQty, line.supplier)
}

/** Returns "Keep 80 for Saturday’s wedding; 40 go back to A1". */
export function formatPutAwayInstruction(row, now) {
  const { allocations, shelfQty, repairQty, supplierQty } = row
  const phrases = allocations.map(({ event, qty }) => {
    const day = moment(event.startAt).calendar(now, DAY_FORMATS)
    return `keep ${qty} for ${day}’s ${event.name}`
  })
  const formatSubject = (qty) => (qty === 1 ? '1 goes' : `${qty} go`)
  if (shelfQty > 0) {
    phrases.push(`${formatSubject(shelfQty)} back to ${row.locationPath || 'storage'}`)
  }
  if (repairQty > 0) phrases.push(`${formatSubject(repairQty)} to repair`)
  if (supplierQty > 0) phrases.push(formatSupplierReturn(supplierQty, row.supplier))
  return capitalizeText(phrases.join('; '))
}
