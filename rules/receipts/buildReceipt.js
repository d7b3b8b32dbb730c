// Builds a receipt's content. The preview and the server both call this, so their figures agree.
import { v5 as createNameBasedUuid } from 'uuid'
import { lineTotal, totalsOf } from '../money.js'

/** Returns the event's reservations, then its service lines. */
export function getRentalLines(event) {
  const itemLines = event.reservations.map(({ itemId, itemName, qty, unitPrice }) => ({
    itemId,
    name: itemName,
    qty,
    unitPrice,
  }))
  return [...itemLines, ...event.services]
}

/** Returns `{ discount, taxPct, deposit }`. A damage receipt inherits only the tax rate. */
export function getDefaultAdjustments(kind, event, workspace) {
  const taxPct = event.taxPct ?? workspace.taxPct
  if (kind === 'damage') return { discount: '0.00', taxPct, deposit: '0.00' }
  return { discount: event.discount, taxPct, deposit: event.deposit }
}

const buildHeading = (event, workspace) => ({
  businessName: workspace.name,
  businessAddress: workspace.address,
  businessContact: workspace.contact,
  terms: workspace.terms,
  clientName: event.clientName,
  clientContact: event.clientContact,
  eventName: event.name,
  venue: event.venue,
  startAt: event.startAt,
  endAt: event.endAt,
  returnDueAt: event.returnDueAt,
})

const buildLine = ({ itemId, name, qty, unitPrice }) => ({
  itemId,
  name,
  qty,
  unitPrice,
  lineTotal: lineTotal({ qty, unitPrice }),
})

/**
 * `kind` is 'rental', 'damage' or 'quote'. Throws a `discount` field error when
 * `adjustments.discount` exceeds the subtotal.
 */
export function buildReceipt({ kind, event, workspace, lines, adjustments }) {
  return {
    kind,
    eventId: event.id,
    currency: workspace.currency,
    logoUrl: workspace.logoUrl,
    heading: buildHeading(event, workspace),
    lines: lines.map(buildLine),
    ...totalsOf(lines, { ...adjustments, taxPct: String(adjustments.taxPct) }),
  }
}

/** Returns a digest of a `buildReceipt` result. UUID v5 is a SHA-1 that also runs on Hermes. */
export const hashReceipt = (receipt) =>
  createNameBasedUuid(JSON.stringify(receipt), createNameBasedUuid.URL)
