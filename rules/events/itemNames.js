// Renaming an item does not resend its events, so a synced line's `itemName` can be stale.

/** `items` is a Map by id. Returns `line` itself when its name is current or its item is deleted. */
export function refreshLineName(line, items) {
  const itemName = items.get(line.itemId)?.name ?? line.itemName
  return itemName === line.itemName ? line : { ...line, itemName }
}

/** Returns `event` itself when no line's name is stale. */
export function refreshLineNames(event, items) {
  if (!event?.reservations) return event
  const reservations = event.reservations.map((line) => refreshLineName(line, items))
  const isUnchanged = reservations.every((line, index) => line === event.reservations[index])
  return isUnchanged ? event : { ...event, reservations }
}
