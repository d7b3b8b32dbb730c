// Saves the receipts of a returned sample event. The rental receipt closes the event.
import { draftDamageCharges } from '../../rules/receipts/charges.js'
import { getUtcOffsets } from '../../rules/receipts/utcOffsets.js'

/** `billing` is `{ correctedDiscount?, billsDamage? }`. `issuedAt` is the server's current time. */
export async function saveReceipts({ owner, event, billing, issuedAt }) {
  const utcOffsets = getUtcOffsets(event, issuedAt)
  const saveReceipt = (body) => owner.post(`/events/${event.id}/receipts`, { ...body, utcOffsets })

  await saveReceipt({ kind: 'rental' })
  if (billing.correctedDiscount) {
    await saveReceipt({ discount: billing.correctedDiscount, replacesEarlier: true })
  }
  if (billing.billsDamage) {
    const { rows: items } = await owner.get('/items')
    const lines = draftDamageCharges(event, new Map(items.map((item) => [item.id, item])))
    if (lines.length > 0) await saveReceipt({ kind: 'damage', lines })
  }
}
