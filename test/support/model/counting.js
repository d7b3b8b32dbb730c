// A naive count of stock, unit by unit and hour by hour. It shares no code with rules/.
// The model is `{ now, reuseStock, items, backdrops, events }`, and its times are whole hours.

const hoursOf = ({ from, until }) =>
  Array.from({ length: until - from }, (unused, index) => from + index)

export const byId = (records, id) => records.find((record) => record.id === id)

export const lineOf = (event, itemId) => event.lines.find((line) => line.itemId === itemId)

export const isLate = (model, event) => event.status === 'out' && model.now > event.returnDueAt

export const uncounted = (line) => line.qty - line.returned - line.damaged - line.missing

export function spanOf(model, event, itemId) {
  const due = isLate(model, event) ? model.now + 24 : event.returnDueAt
  return {
    from: Math.min(event.leavesAt ?? event.startAt, event.outAt ?? Infinity),
    until: due + byId(model.items, itemId).turnaroundHours,
  }
}

/** One `{ event, place, from, until }` for each of the business's units that is off the shelf. */
export function unitsOn(model, event, itemId) {
  const line = lineOf(event, itemId)
  if (!line || event.status === 'cancelled') return []
  const { from, until } = spanOf(model, event, itemId)
  const units = []
  const stillOwned = line.qty - line.subHired - line.writtenOff - line.scrapped
  const put = (count, unit) => {
    for (let n = 0; n < count && units.length < stillOwned; n++) units.push({ event, ...unit })
  }

  put(line.missing - line.subHired - line.writtenOff, { place: 'missing', from, until: Infinity })
  put(line.inRepair, { place: 'repair', from, until: Infinity })
  put(uncounted(line), { place: 'away', from, until })
  // The supplier's units are taken to have come back first, so ours are the latest.
  for (const hour of line.cameBackAt.toReversed()) {
    const ready = hour + byId(model.items, itemId).turnaroundHours
    put(1, { place: ready > model.now ? 'cleaning' : 'shelf', from: hour, until: ready })
  }
  return units.filter((unit) => unit.place !== 'shelf')
}

export const countIn = (place, model, event, itemId) =>
  unitsOn(model, event, itemId).filter((unit) => unit.place === place).length

export const unitsOf = (model, itemId, exceptEvent) =>
  model.events.flatMap((event) => (event === exceptEvent ? [] : unitsOn(model, event, itemId)))

const isHeldAt = (unit, hour) => unit.from <= hour && hour < unit.until

export const heldAt = (units, hour) => units.filter((unit) => isHeldAt(unit, hour)).length

const busiestHour = (units, span) => Math.max(...hoursOf(span).map((hour) => heldAt(units, hour)))

export function heldDuring(units, span) {
  const hours = hoursOf(span)
  return units.filter((unit) => hours.some((hour) => isHeldAt(unit, hour)))
}

export function freeDuring(model, itemId, span, exceptEvent) {
  const units = unitsOf(model, itemId, exceptEvent)
  const held = model.reuseStock ? busiestHour(units, span) : heldDuring(units, span).length
  return byId(model.items, itemId).qtyOwned - held
}

/** How short a saved line is, and whether it would be shorter if late units never came back. */
export function standing(model, event, itemId) {
  const item = byId(model.items, itemId)
  const away = countIn('away', model, event, itemId)
  if (away === 0 || item.deleted) return { shortBy: 0, needsLateUnits: false }

  const span = spanOf(model, event, itemId)
  const shortWith = (units) => Math.max(0, Math.min(away, busiestHour(units, span) - item.qtyOwned))
  const units = unitsOf(model, itemId)
  const neverBack = units.map((unit) =>
    unit.place === 'away' && unit.event !== event && isLate(model, unit.event)
      ? { ...unit, until: Infinity }
      : unit,
  )
  const shortBy = shortWith(units)
  return { shortBy, needsLateUnits: shortWith(neverBack) > shortBy }
}
