// The steps that save and void receipts. `expectedFields` is compared with the response body.
import { UNIT_PRICE } from './catalogSteps.js'
import { isIn } from './eventWrites.js'

const DAMAGE_LINE = { name: 'Broken chair', qty: 2, unitPrice: '7.50' }

const pickEvent = (model, random) => random.favour(model.events, (event) => event.lines.length > 0)

export function saveRentalReceipt(model, random) {
  const event = pickEvent(model, random)
  if (!event) return undefined
  const unitCount = event.lines.reduce((sum, line) => sum + line.qty, 0)
  return {
    request: ['post', `/events/${event.id}/receipts`, {}],
    expectedFields: { number: model.receipts.length + 1, total: `${unitCount * UNIT_PRICE}.00` },
    apply() {
      model.receipts.push({ id: null })
      if (isIn(event, 'returned')) event.status = 'closed'
    },
  }
}

export function saveDamageReceipt(model, random) {
  const event = pickEvent(model, random)
  if (!event) return undefined
  return {
    request: ['post', `/events/${event.id}/receipts`, { kind: 'damage', lines: [DAMAGE_LINE] }],
    expectedFields: { number: model.receipts.length + 1, total: '15.00' },
    apply: () => model.receipts.push({ id: null }),
  }
}

export function voidReceipt(model, random) {
  const receipt = random.pick(model.receipts)
  if (!receipt) return undefined
  return {
    request: ['post', `/receipts/${receipt.id}/status`, { status: 'void' }],
    expectedFields: { number: model.receipts.indexOf(receipt) + 1, status: 'void' },
    // A void receipt keeps its number and changes no event, so the model is unchanged.
    apply() {},
  }
}
