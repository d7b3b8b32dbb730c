// What must hold after every step: the server and a synced device both agree with the model.
import assert from 'node:assert/strict'
import { available } from '../../../rules/availability.js'
import { standingOf } from '../../../rules/standing.js'
import { TEST_NOW } from '../dates.js'
import { freeDuring, heldAt, isLate, standing, unitsOf } from './counting.js'

const timeOf = (hour) => Date.parse(TEST_NOW) + hour * 3_600_000

export const isoOf = (hour) => new Date(timeOf(hour)).toISOString()

const keyed = (records, key, describe) =>
  Object.fromEntries(records.map((record) => [record[key], describe(record)]))

export function checkVerdict(reply, refusal) {
  const said = `${reply.status} ${reply.body.error?.message ?? ''}`
  if (!refusal) return assert.ok(reply.status < 300, `The rules allow it, but got ${said}`)
  assert.ok([400, 404, 409].includes(reply.status), `Wanted "${refusal.message}", but got ${said}`)
  assert.deepEqual(
    keyed(
      reply.body.error.shortages ?? [],
      'itemId',
      ({ itemId, requested, available, events }) => ({
        itemId,
        requested,
        available,
        rivalUnits: events.flatMap(({ id, qty }) => Array(qty).fill(id)).sort(),
      }),
    ),
    keyed(refusal.shortages ?? [], 'itemId', (shortage) => shortage),
  )
}

/** Apart from the model's own verdict: no hour may be more overbooked than it was. */
export function checkNothingOverbooked(before, after) {
  const lateIn = (model) => model.events.filter((event) => isLate(model, event)).length
  // A return moved into the past records that the event is late, which is a fact.
  if (lateIn(after) > lateIn(before)) return
  for (const item of before.items) {
    const [was, is] = [before, after].map((model) => unitsOf(model, item.id))
    const turningPoints = [...was, ...is].flatMap((unit) => [unit.from, unit.until])
    for (const hour of new Set(turningPoints)) {
      const allowed = Math.max(item.qtyOwned, heldAt(was, hour))
      assert.ok(heldAt(is, hour) <= allowed, `Overbooked at hour ${hour}`)
    }
  }
}

const eventsInModel = (model) =>
  keyed(model.events, 'id', (event) => ({
    status: event.status,
    times: [event.leavesAt ?? event.startAt, event.endAt, event.returnDueAt].map(isoOf),
    lines: keyed(event.lines, 'itemId', (line) => ({
      counts: [line.qty, line.subHired, line.returned, line.damaged, line.missing, line.inRepair],
      fromBackdrops: line.sources.filter(Boolean),
      ...standing(model, event, line.itemId),
    })),
  }))

const eventsAsSeen = (events, standingOfLine) =>
  keyed(events, 'id', (event) => ({
    status: event.status,
    times: [event.leavesAt ?? event.startAt, event.endAt, event.returnDueAt],
    lines: keyed(event.reservations, 'itemId', (line) => ({
      counts: ['qty', 'subHiredQty', 'returnedQty', 'damagedQty', 'missingQty', 'repairQty'].map(
        (field) => line[field],
      ),
      fromBackdrops: line.shares.flatMap((share) => Array(share.qty).fill(share.backdropId)),
      ...standingOfLine(event, line),
    })),
  }))

/** What the model says of every event, and of what is free during `span`. */
export const expectationsOf = (model, span) => ({
  span,
  events: eventsInModel(model),
  free: keyed(
    model.items.filter((item) => !item.deleted),
    'id',
    (item) => freeDuring(model, item.id, span),
  ),
})

export async function checkServer(owner, { span, events, free }) {
  const [listed, counted] = await Promise.all([
    owner.get('/events'),
    owner.get(`/availability?from=${isoOf(span.from)}&to=${isoOf(span.until)}`),
  ])
  const asReported = ({ warnings }, { itemId, shortBy }) => ({
    shortBy,
    needsLateUnits: warnings.some((warning) => warning.itemId === itemId),
  })
  assert.deepEqual(eventsAsSeen(listed.rows, asReported), events)
  assert.deepEqual(
    keyed(counted.rows, 'itemId', (row) => row.available),
    free,
  )
}

/** `stock` and `records` are what the device's screens count with. */
export function checkDevice(stock, records, { span, events, free }) {
  const window = { from: timeOf(span.from), until: timeOf(span.until) }
  assert.deepEqual(
    keyed([...stock.items.values()], 'id', (item) => available(stock, item.id, window)),
    free,
  )
  const withLines = records.filter((event) => event.reservations)
  const asCounted = (event, line) => {
    const { shortBy, lateEvents } = standingOf(stock, event, line)
    return { shortBy, needsLateUnits: lateEvents.length > 0 }
  }
  assert.equal(records.length, Object.keys(events).length)
  assert.deepEqual(
    eventsAsSeen(withLines, asCounted),
    keyed(withLines, 'id', ({ id }) => events[id]),
  )
}
