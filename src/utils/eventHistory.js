// Display text for one change, `{ field, from, to, itemName? }`, in an event's history.
import { EVENT_STATUS_DISPLAY } from '../constants/eventStatuses.js'
import { formatDateTime } from './dates.js'

const FIELD_DISPLAY = {
  name: { title: 'Name' },
  clientName: { title: 'Client' },
  clientContact: { title: 'Contact' },
  venue: { title: 'Venue' },
  notes: { title: 'Notes' },
  leavesAt: { title: 'Leaves the warehouse', valueType: 'time' },
  startAt: { title: 'Start', valueType: 'time' },
  endAt: { title: 'End', valueType: 'time' },
  returnDueAt: { title: 'Return due', valueType: 'time' },
  discount: { title: 'Discount', valueType: 'amount' },
  deposit: { title: 'Deposit', valueType: 'amount' },
  taxPct: { title: 'Tax', valueType: 'taxRate' },
  services: { title: 'Services', valueType: 'services' },
  status: { title: 'Status', valueType: 'status' },
  qty: { title: 'quantity' },
  unitPrice: { title: 'price', valueType: 'amount' },
  subHiredQty: { title: 'sub-hired' },
  supplier: { title: 'supplier' },
  returnedQty: { title: 'returned' },
  damagedQty: { title: 'damaged' },
  missingQty: { title: 'missing' },
  writtenOffQty: { title: 'written off as lost' },
  repairQty: { title: 'in repair' },
  scrappedQty: { title: 'written off as broken' },
}

function formatValue(value, valueType, formatAmount) {
  if (valueType === 'taxRate') return value === null ? 'the rate in Settings' : `${value}%`
  if (value === null || value.length === 0) return 'none'
  switch (valueType) {
    case 'time':
      return formatDateTime(value)
    case 'amount':
      return formatAmount(value)
    case 'status':
      return EVENT_STATUS_DISPLAY[value].title
    case 'services':
      return value
        .map(({ qty, name, unitPrice }) => `${qty} × ${name} at ${formatAmount(unitPrice)}`)
        .join(', ')
    default:
      return String(value)
  }
}

function describeReceiptChange({ number, kind, to }) {
  const receiptName = `${kind === 'damage' ? 'damage receipt' : 'receipt'} #${number}`
  return to === 'issued' ? `Saved ${receiptName}` : `Marked ${receiptName} ${to}`
}

export function describeChange(change, formatAmount) {
  const { field, from, to, itemName } = change
  if (field === 'receipt') return describeReceiptChange(change)
  if (field === 'created') return 'Created the event'
  if (field === 'qty' && from === 0) return `Added ${to} × ${itemName}`
  if (field === 'qty' && to === 0) return `Removed ${from} × ${itemName}`
  const { title, valueType } = FIELD_DISPLAY[field]
  const subject = itemName ? `${itemName}, ${title}` : title
  return `${subject}: ${formatValue(from, valueType, formatAmount)}\u00a0→\u00a0${formatValue(to, valueType, formatAmount)}`
}
