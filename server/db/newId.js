// The id for a new record: random, or the one that a device made while offline.
import { randomUUID } from 'node:crypto'
import { notFound, Refusal } from '../../rules/refusal.js'

export function newId({ db, workspaceId }, table, proposed) {
  if (!proposed) return randomUUID()
  const holder = db.get(`SELECT workspaceId FROM ${table} WHERE id = ?`, proposed)
  if (!holder) return proposed
  if (holder.workspaceId !== workspaceId) throw notFound('record')
  throw new Refusal('id_taken', 'A record with that id already exists.')
}
