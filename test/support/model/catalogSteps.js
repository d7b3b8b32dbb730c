// The steps that write to items and the workspace, and the step that advances the clock.
import { countIn, lineOf } from './counting.js'
import { someItem } from './eventSteps.js'
import { isIn, refuseIf } from './eventWrites.js'

export const UNIT_PRICE = 3

const TURNAROUNDS = [0, 0, 3, 30]
// Longer than any turnaround may be, so that finished events reach devices without their lines.
const LONG_ABSENCE = 750

export function addItem(model, random) {
  const fields = { qtyOwned: random.between(3, 12), turnaroundHours: random.pick(TURNAROUNDS) }
  return {
    request: ['post', '/items', { name: 'Chair', rentalPrice: String(UNIT_PRICE), ...fields }],
    apply: () => model.items.push({ id: null, deleted: false, ...fields }),
  }
}

export function editItem(model, dice) {
  const item = someItem(model, dice)
  const changes = dice.pick([
    { qtyOwned: dice.between(1, 14) },
    { turnaroundHours: dice.pick(TURNAROUNDS) },
  ])
  function apply() {
    refuseIf(item.deleted, 'deleted item')
    Object.assign(item, changes)
  }
  return { request: ['patch', `/items/${item.id}`, changes], apply, isFact: true }
}

export function deleteItem(model, dice) {
  // The first item stays, so that there is always one to book.
  const item = dice.pick(model.items.slice(1))
  const stillHas = (event) =>
    (isIn(event, 'draft', 'booked', 'out') && lineOf(event, item.id)) ||
    ['missing', 'repair'].some((place) => countIn(place, model, event, item.id))
  function apply() {
    refuseIf(item.deleted || model.events.some(stillHas), 'in use')
    Object.assign(item, { deleted: true, qtyOwned: 0 })
    for (const backdrop of model.backdrops) {
      backdrop.lines = backdrop.lines.filter((line) => line.itemId !== item.id)
    }
  }
  return item && { request: ['delete', `/items/${item.id}`], apply, isFact: true }
}

export function switchCounting(model) {
  const reuseStock = !model.reuseStock
  return {
    request: ['patch', '/workspace', { reuseStock }],
    apply: () => Object.assign(model, { reuseStock }),
  }
}

export function wait(model, dice) {
  const hours = model.now < LONG_ABSENCE && dice.oneIn(40) ? LONG_ABSENCE : dice.between(1, 14)
  return { request: ['get', '/health'], apply: () => (model.now += hours), isFact: true }
}
