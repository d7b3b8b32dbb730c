// Events, read and written together with their lines.
import { holdEnd, holdStart, isLive } from '../../rules/holds.js'
import { LIMITS } from '../../rules/limits.js'
import { HOUR } from '../../rules/time.js'
import { recordReader } from '../db/recordReader.js'
import { linesOf, saveLines } from './lineQueries.js'

const COLUMNS = `id, workspaceId, name, clientName, clientContact, venue, notes, status,
  keptTentative, leavesAt, startAt, endAt, returnDueAt, outAt, checkedInAt, discount, taxPct,
  deposit, services, pulled, revision`

const toEvent = (row) => ({
  ...row,
  keptTentative: row.keptTentative === 1,
  services: JSON.parse(row.services),
  pulled: JSON.parse(row.pulled),
})

const readerOf = (columns) =>
  recordReader({ table: 'events', noun: 'event', columns, toRecord: toEvent })
const events = readerOf(COLUMNS)
const eventsWithHoldEnd = readerOf(`${COLUMNS}, holdUntil`)

const withLines = (db, event) => ({ reservations: linesOf(db, event.id), ...event })

export const findEventDetails = events.find

export const findEvent = (call, id) => withLines(call.db, events.find(call, id))

export const listEventDetails = events.page

/** Long-finished events, which no turnaround can reach, travel with `reservations: null`. */
export function changedEvents(call, after, upTo) {
  const longAgo = call.now - LIMITS.turnaroundHours * HOUR
  return eventsWithHoldEnd.changed(call, after, upTo).map(({ holdUntil, ...event }) => {
    const isLongFinished = !isLive(event) && (holdUntil ?? Date.parse(event.returnDueAt)) < longAgo
    return isLongFinished ? { ...event, reservations: null } : withLines(call.db, event)
  })
}

export function saveEvent({ db, workspaceId, nextRevision }, before, after) {
  const event = { ...after, workspaceId, revision: nextRevision() }
  db.run(
    `INSERT INTO events (${COLUMNS}, holdFrom, holdUntil)
     VALUES (@id, @workspaceId, @name, @clientName, @clientContact, @venue, @notes, @status,
       @keptTentative, @leavesAt, @startAt, @endAt, @returnDueAt, @outAt, @checkedInAt, @discount,
       @taxPct, @deposit, @services, @pulled, @revision, @holdFrom, @holdUntil)
     ON CONFLICT (id) DO UPDATE SET name = @name, clientName = @clientName,
       clientContact = @clientContact, venue = @venue, notes = @notes, status = @status,
       keptTentative = @keptTentative, leavesAt = @leavesAt, startAt = @startAt, endAt = @endAt,
       returnDueAt = @returnDueAt, outAt = @outAt, checkedInAt = @checkedInAt,
       discount = @discount, taxPct = @taxPct, deposit = @deposit, services = @services,
       pulled = @pulled, revision = @revision, holdFrom = @holdFrom, holdUntil = @holdUntil
     WHERE workspaceId = @workspaceId`,
    {
      holdFrom: holdStart(event),
      holdUntil: holdEnd(event),
      ...event,
      keptTentative: Number(event.keptTentative),
      services: JSON.stringify(event.services),
      pulled: JSON.stringify(event.pulled),
    },
  )
  const reservations = saveLines(db, event.id, before?.reservations ?? [], event.reservations)
  return { ...event, reservations }
}
