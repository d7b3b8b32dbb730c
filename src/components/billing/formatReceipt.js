// Formats a receipt or quote as the strings that both the screen and the printed page render.
import moment from 'moment'
import pluralize from 'pluralize'
import { isAmountGreater } from '../../../rules/money.js'
import { formatTimeOfDay } from '../../utils/dates.js'
import { formatMoney } from '../../utils/text.js'
import { formatTotal } from '../../utils/totalText.js'

const KIND_TITLES = { rental: 'Receipt', damage: 'Damage receipt', quote: 'Quote' }
export const STATUS_LABELS = { draft: 'Draft', void: 'Void', replaced: 'Replaced' }

/** Returns "Receipt #12", or only the kind's title for an unsaved document. */
export const formatReceiptTitle = ({ kind, number }) =>
  number ? `${KIND_TITLES[kind]} #${number}` : KIND_TITLES[kind]

/** Returns "receipt #12" or "damage receipts #14, #13". All `receipts` have the same kind. */
export function formatReceiptNumbers(receipts) {
  const noun = pluralize(KIND_TITLES[receipts[0].kind].toLowerCase(), receipts.length)
  return `${noun} ${receipts.map(({ number }) => `#${number}`).join(', ')}`
}

// Times use the UTC offset stored with the receipt, never the time zone of the current device.
export const formatIssueDate = (issuedAt, utcOffset) =>
  moment(issuedAt).utcOffset(utcOffset).format('D MMM YYYY')

function formatFrozenTime(heading, fieldName) {
  const time = moment(heading[fieldName]).utcOffset(heading.utcOffsets[fieldName])
  return `${time.format('ddd D MMM YYYY')}, ${formatTimeOfDay(time)}`
}

function formatSummaryRows({ kind, currency, subtotal, discount, taxPct, tax, deposit }) {
  function formatDeduction(label, amount) {
    const value = formatMoney(amount, currency)
    if (isAmountGreater(amount, '0')) return { label, value: `−${value}` }
    return kind === 'rental' ? { label, value } : null
  }
  return [
    { label: 'Subtotal', value: formatMoney(subtotal, currency) },
    formatDeduction('Discount', discount),
    { label: `Tax (${taxPct}%)`, value: formatMoney(tax, currency) },
    formatDeduction('Deposit', deposit),
  ].filter(Boolean)
}

export const formatLine = (line, currency) => ({
  ...line,
  unitPrice: formatMoney(line.unitPrice, currency),
  lineTotal: formatMoney(line.lineTotal, currency),
})

/** Formats everything except the lines, which a virtualized list formats with `formatLine`. */
export function formatReceipt(receipt) {
  const { kind, heading } = receipt
  return {
    ...heading,
    logoUrl: receipt.logoUrl,
    title: formatReceiptTitle(receipt),
    statusLabel: STATUS_LABELS[receipt.status],
    issueDate: formatIssueDate(receipt.issuedAt, heading.utcOffsets.issuedAt),
    clientLabel: kind === 'quote' ? 'Prepared for' : 'Billed to',
    dateRows: [
      { label: 'Starts', value: formatFrozenTime(heading, 'startAt') },
      { label: 'Ends', value: formatFrozenTime(heading, 'endAt') },
      { label: 'Return due', value: formatFrozenTime(heading, 'returnDueAt') },
    ],
    summaryRows: formatSummaryRows(receipt),
    total: formatTotal(receipt),
  }
}
