// Charges are `{ name, qty, unitPrice }` lines that hold no stock: services, losses and repairs.
import { invalid, Refusal } from '../refusal.js'

/** Prices lost and damaged units at replacement cost, or 0.00 without one. `items` is a Map by id. */
export function draftDamageCharges(event, items) {
  return event.reservations
    .flatMap(({ itemId, itemName, missingQty, damagedQty }) => {
      const unitPrice = items.get(itemId)?.replacementCost ?? '0.00'
      return [
        { name: `${itemName}, lost`, qty: missingQty, unitPrice },
        { name: `${itemName}, damaged`, qty: damagedQty, unitPrice },
      ]
    })
    .filter((charge) => charge.qty > 0)
}

const isSameCharge = (first, second) =>
  first.name === second.name && first.qty === second.qty && first.unitPrice === second.unitPrice

/**
 * Replaces `previous` with `next`. Omit `previous` to append, or `next` to remove. Matching by value
 * rather than by index keeps a colleague's concurrent edits to the other charges.
 */
export function applyChargeEdit(charges, { previous, next }, maxCount) {
  if (!previous) {
    if (charges.length >= maxCount) throw invalid('name', `There is room for ${maxCount} charges.`)
    return [...charges, next]
  }
  const index = charges.findIndex((charge) => isSameCharge(charge, previous))
  if (index === -1) {
    throw new Refusal(
      'stale_charge',
      'Someone has just changed this line. Close it and look again.',
    )
  }
  const editedCharges = [...charges]
  if (next) editedCharges[index] = next
  else editedCharges.splice(index, 1)
  return editedCharges
}
