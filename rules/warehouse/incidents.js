// An incident is a line's owned units in one state: 'repair', 'missing' or 'damaged' (still in use).
import { repairableQty } from '../events/returns.js'
import { ownQty, ownUnits } from '../holds.js'

function listLineIncidents(event, line) {
  const { repair, missing } = ownUnits(line)
  return Object.entries({ repair, missing, damaged: repairableQty(line) })
    .filter(([, qty]) => qty > 0)
    .map(([kind, qty]) => ({ id: `${line.id}/${kind}`, kind, qty, event, line }))
}

/** Returns `[{ id, kind, qty, event, line }]`. */
export const listEventIncidents = (event) =>
  (event.reservations ?? [])
    .filter((line) => line.damagedQty > 0 || line.missingQty > 0)
    .flatMap((line) => listLineIncidents(event, line))

/** Returns the incidents that keep units out of availability, oldest event first. */
export const listOpenIncidents = (events) =>
  events
    .filter((event) => event.checkedInAt && event.reservations)
    .flatMap(listEventIncidents)
    .filter((incident) => incident.kind !== 'damaged')
    .sort((a, b) => Date.parse(a.event.endAt) - Date.parse(b.event.endAt))

export const sumIncidentQty = (incidents, kind) =>
  incidents.reduce((sum, incident) => sum + (incident.kind === kind ? incident.qty : 0), 0)

/** Returns the ids of the items that have units still out, missing, in repair or in turnaround. */
export const listWithheldItemIds = (event, items) =>
  event.reservations
    .filter(
      (line) => ownUnits(line).back < ownQty(line) || items.get(line.itemId)?.turnaroundHours > 0,
    )
    .map((line) => line.itemId)
