// Finds the earlier return times, of competing events or of the event itself, that resolve a shortage.
import { holdsDuring } from '../availability.js'
import { eventWindow, getTurnaroundMs, isLive, withTurnaround } from '../holds.js'
import { shortagesOf } from '../promises.js'
import { toIso } from '../time.js'
import { lineForItem } from './lines.js'

// A saved line is short only at its peak, whichever counting the workspace uses.
const getCountingStock = ({ stock, event, savedEvent }) =>
  event === savedEvent ? { ...stock, reuseStock: true } : stock

const listCompetingHolds = (stock, event, item) =>
  holdsDuring(stock, item.id, withTurnaround(eventWindow(event, stock.now), item), event.id)

// The last condition also excludes an overdue event, whose `returnDueAt` is already in the past.
const canReturnAt = (event, time, now) =>
  time > now && time >= Date.parse(event.endAt) && time < Date.parse(event.returnDueAt)

/** Returns a subset of `holds` for which `isSufficient` is true and from which none can be dropped. */
function dropUnneededHolds(holds, isSufficient) {
  let neededHolds = holds
  for (const hold of [...holds].sort((a, b) => a.qty - b.qty)) {
    const otherHolds = neededHolds.filter((other) => other !== hold)
    if (isSufficient(otherHolds)) neededHolds = otherHolds
  }
  return neededHolds
}

/**
 * Returns options, each an array of `returnEarly` fixes that resolves `conflict.shortage`: one per
 * competing event that is sufficient alone, or else a single option that combines several events.
 */
export function findEarlyReturnOptions(conflict) {
  const { event, shortage } = conflict
  const stock = getCountingStock(conflict)
  const item = stock.items.get(shortage.itemId)
  const line = lineForItem(event, shortage.itemId)
  if (!item || !line) return []
  const returnTime = eventWindow(event, stock.now).from - getTurnaroundMs(item)
  const releasableHolds = listCompetingHolds(stock, event, item)
    .filter((hold) => hold.reason === 'reserved' && isLive(hold.event))
    .filter((hold) => canReturnAt(hold.event, returnTime, stock.now))

  function isSufficient(releasedHolds) {
    const remainingHolds = stock.holdsOn(item.id).filter((hold) => !releasedHolds.includes(hold))
    return shortagesOf({ ...stock, holdsOn: () => remainingHolds }, event, [line]).length === 0
  }

  const createFix = (hold) => ({
    type: 'returnEarly',
    eventId: hold.event.id,
    returnDueAt: toIso(returnTime),
  })

  if (releasableHolds.length === 0 || !isSufficient(releasableHolds)) return []
  const sufficientHolds = releasableHolds.filter((hold) => isSufficient([hold]))
  if (sufficientHolds.length > 0) return sufficientHolds.map((hold) => [createFix(hold)])
  return [dropUnneededHolds(releasableHolds, isSufficient).map(createFix)]
}

/** Returns the latest earlier `returnDueAt` that resolves all of `conflict.shortages`, or undefined. */
export function findOwnReturnTime(conflict) {
  const { event, shortages } = conflict
  const stock = getCountingStock(conflict)
  const shortItemIds = new Set(shortages.map((shortage) => shortage.itemId))
  const shortLines = event.reservations.filter(
    ({ itemId }) => shortItemIds.has(itemId) && stock.items.has(itemId),
  )
  const handoverTimes = shortLines.flatMap(({ itemId }) => {
    const item = stock.items.get(itemId)
    return listCompetingHolds(stock, event, item).map((hold) => hold.from - getTurnaroundMs(item))
  })
  return [...new Set(handoverTimes)]
    .filter((time) => canReturnAt(event, time, stock.now))
    .sort((a, b) => b - a)
    .map(toIso)
    .find((returnDueAt) => shortagesOf(stock, { ...event, returnDueAt }, shortLines).length === 0)
}
