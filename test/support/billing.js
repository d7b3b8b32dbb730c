// Events that are ready to bill, for the server, screen and end-to-end tests.

/** `orderLines` is an array of `{ qty, ...itemFields }`. Each entry creates one item. */
export async function bookOrder(user, orderLines, eventFields) {
  const lines = []
  for (const { qty, ...itemFields } of orderLines) {
    const item = await user.addItem({ qtyOwned: qty, ...itemFields })
    lines.push({ itemId: item.id, qty })
  }
  return user.addEvent({ lines, ...eventFields })
}

/** Books 2 × 150.00 and 4 × 12.50, a subtotal of 350.00. */
export const bookArchesAndVases = (user, eventFields) =>
  bookOrder(
    user,
    [
      { name: 'Gold arch', qty: 2, rentalPrice: '150.00' },
      { name: 'Bud vase', qty: 4, rentalPrice: '12.50' },
    ],
    eventFields,
  )

/** Returns a checked-in event with 5 chairs missing and 3 damaged, each 45.00 to replace. */
export async function createDamagedReturn(user, eventFields) {
  const chairs = { name: 'Gold chair', qty: 120, rentalPrice: '8.00', replacementCost: '45.00' }
  const event = await bookOrder(user, [chairs], eventFields)
  await user.setStatus(event, 'out')
  return user.checkIn(event, { returnedQty: 112, damagedQty: 3, missingQty: 5 })
}

export const saveReceipt = (user, event, body = {}, headers) =>
  user.post(`/events/${event.id}/receipts`, body, headers)

export const listReceipts = async (user) => (await user.get('/receipts')).rows
