// Planning an event: its details, its lines and its status.
import { randomUUID } from 'node:crypto'
import { withDetails } from '../../rules/events/dates.js'
import {
  withAdded,
  withLineChanged,
  withoutBackdrop,
  withoutLine,
  withReserved,
} from '../../rules/events/lines.js'
import { copyOfEvent, newEvent } from '../../rules/events/newEvent.js'
import { withStatus } from '../../rules/events/status.js'
import { Refusal } from '../../rules/refusal.js'
import { backdrops } from '../backdrops/queries.js'
import { findStockItems, requireStockItems } from '../catalog/itemQueries.js'
import { mapInSlices } from '../timeSlicing.js'
import { changeEvent, commitEvent } from './commit.js'
import { pageOfHistory } from './historyQueries.js'
import { findEvent, findEventDetails, listEventDetails } from './queries.js'
import { stockAround, withStanding } from './stock.js'

const itemIdsOf = (lines) => lines.map((line) => line.itemId)

function withItems(call, lines) {
  const items = requireStockItems(call, itemIdsOf(lines))
  return lines.map((line) => ({ ...line, item: items.get(line.itemId) }))
}

function addBackdropLines(call, event, backdrop) {
  if (backdrop.lines.length === 0) throw new Refusal('empty', `${backdrop.name} has no items yet.`)
  return withAdded(event, withItems(call, backdrop.lines), backdrop)
}

const present = (call, event) => withStanding(stockAround(call, event), event)

export const showEvent = (call) => present(call, findEvent(call, call.params.id))

/** A page can have thousands of lines, so each event is read in its own transaction. */
export async function listEvents(call) {
  const { rows, next } = listEventDetails(call)
  const readEvent = ({ id }) => call.db.read(() => present(call, findEvent(call, id)))
  return { rows: await mapInSlices(rows, readEvent), next }
}

export const listHistory = (call) => pageOfHistory(call, findEventDetails(call, call.params.id).id)

export function createEvent(call) {
  const { lines = [], backdropId, fixes, ...details } = call.body
  const backdrop = backdropId && backdrops.find(call, backdropId)
  let event = withReserved(newEvent({ ...details, id: randomUUID() }), withItems(call, lines))
  if (backdrop) event = addBackdropLines(call, event, backdrop)
  return commitEvent(call, null, event, { fixes, backdrop })
}

export function duplicateEvent(call) {
  const { fixes, ...details } = call.body
  const original = findEvent(call, call.params.id)
  const items = findStockItems(call, itemIdsOf(original.reservations))
  const reservations = original.reservations.filter((line) => !items.get(line.itemId).deletedAt)
  const copy = copyOfEvent({ ...original, reservations }, { ...details, id: randomUUID() })
  return commitEvent(call, null, copy, { fixes })
}

export function deployBackdrop(call) {
  const backdrop = backdrops.find(call, call.body.backdropId)
  const addLines = (event) => addBackdropLines(call, event, backdrop)
  return changeEvent(call, call.params.id, addLines, { fixes: call.body.fixes, backdrop })
}

/** Makes an action from a rule `(event, body, call) => event`, on the event that the path names. */
export const eventAction = (rule) => (call) => {
  const { fixes, ...body } = call.body ?? {}
  return changeEvent(call, call.params.id, (event) => rule(event, body, call), { fixes })
}

export const editEvent = eventAction(withDetails)

export const fixEvent = eventAction((event) => event)

export const setStatus = eventAction((event, { status }, { at }) => withStatus(event, status, at))

export const reserve = eventAction((event, { lines }, call) =>
  withReserved(event, withItems(call, lines)),
)

export const editLine = eventAction((event, changes, { params }) =>
  withLineChanged(event, params.reservationId, changes),
)

export const removeLine = eventAction((event, body, { params }) =>
  withoutLine(event, params.reservationId),
)

export const removeBackdrop = eventAction((event, body, { params }) =>
  withoutBackdrop(event, params.backdropId),
)
