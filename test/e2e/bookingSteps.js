// UI steps shared by the booking tests. Times are 'YYYY-MM-DDTHH:mm' in the browser's time zone.
import { expect, getButton, getField, getSheet, pressButton } from './fixtures.js'

export const getEventTitle = (page, name) =>
  page.getByRole('heading', { name, level: 2, exact: true })

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value)
  }
}

/** Starts on a screen with a "New event" button and ends on the new event's screen. */
export async function createEvent(page, name, valuesByLabel) {
  await pressButton(page, 'New event')
  await fillFields(page, { 'Event name': name, 'Client name': 'Ada Obi', ...valuesByLabel })
  await pressButton(page, 'Save')
  await expect(getEventTitle(page, name)).toBeVisible()
}

/** Opens the item picker on an event's screen and enters `qty` for `itemName`. */
export async function selectItem(page, itemName, qty) {
  await pressButton(page, 'Add items')
  await pressButton(getSheet(page), `Add ${itemName}`)
  await getField(page, `${itemName} quantity`).fill(String(qty))
}

export async function reserveItem(page, itemName, qty) {
  await selectItem(page, itemName, qty)
  await pressButton(page, 'Reserve 1 item')
}

export async function selectMenuAction(page, title) {
  await pressButton(page, 'More actions')
  await pressButton(getSheet(page), title)
}

export const getLineRow = (page, itemName, qty) =>
  getButton(page, new RegExp(`^${itemName} ${qty} ×`))

/** Returns the event's saved quantities as `{ [itemName]: qty }`. */
export async function fetchQuantities(user, event) {
  const { reservations } = await user.get(`/events/${event.id}`)
  return Object.fromEntries(reservations.map((line) => [line.itemName, line.qty]))
}
