// Set-up for warehouse tests: located items, and events that are about to leave or are due back.
import { DAY, HOUR, toIso } from '../../rules/time.js'
import { TEST_NOW } from './dates.js'

/** TEST_NOW is a Tuesday, so a `dayOffset` of 4 is the next Saturday. */
export function getEventTimes(dayOffset) {
  const startTime = Date.parse(TEST_NOW) + dayOffset * DAY + 3 * HOUR
  return { startAt: toIso(startTime), endAt: toIso(startTime + 6 * HOUR) }
}

/** Returns three items. Their walking order is chair (A1), vase (A2), arch (A10). */
async function addLocatedItems(user) {
  async function addLocatedItem(name, qtyOwned, aisleName) {
    const aisle = await user.post('/locations', { kind: 'aisle', name: aisleName })
    return user.addItem({ name, qtyOwned, locationId: aisle.id, replacementCost: '40.00' })
  }
  return {
    arch: await addLocatedItem('Gold arch', 2, 'A10'),
    chair: await addLocatedItem('Chair', 200, 'A1'),
    vase: await addLocatedItem('Vase', 30, 'A2'),
  }
}

/** Books 1 arch, 120 chairs and 12 vases for an event named Gala. Returns it with the items. */
export async function bookGala(user, dayOffset = 0) {
  const { arch, chair, vase } = await addLocatedItems(user)
  const lines = [
    { itemId: arch.id, qty: 1 },
    { itemId: chair.id, qty: 120 },
    { itemId: vase.id, qty: 12 },
  ]
  const event = await user.addEvent({ name: 'Gala', lines, ...getEventTimes(dayOffset) })
  return { event, arch, chair, vase }
}

/** Like bookGala, for an event that is out and overdue. */
export async function markGalaOut(user) {
  const gala = await bookGala(user, -3)
  return { ...gala, event: await user.setStatus(gala.event, 'out') }
}

export const fetchEvent = (user, event) => user.get(`/events/${event.id}`)

export async function fetchLine(user, event, item) {
  const { reservations } = await fetchEvent(user, event)
  return reservations.find((line) => line.itemId === item.id)
}

export const recordPull = (user, event, item, qty) =>
  user.post(`/events/${event.id}/pulls`, { itemId: item.id, qty })
