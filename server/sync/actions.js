// One page of what changed in a workspace since a device last asked.
import { backdrops } from '../backdrops/queries.js'
import { categories } from '../catalog/categoryQueries.js'
import { items } from '../catalog/itemQueries.js'
import { locations } from '../catalog/locationQueries.js'
import { synonyms } from '../catalog/synonymQueries.js'
import { changedEvents } from '../events/queries.js'
import { receiptSummaries } from '../receipts/queries.js'
import { members } from '../workspaces/memberQueries.js'
import { findWorkspace } from '../workspaces/queries.js'
import { getLastRevision, nthRevisionAfter, tombstonesBetween } from './queries.js'

const PAGE_SIZE = 1000

const CHANGED_BY_TABLE = {
  members: members.changed,
  categories: categories.changed,
  locations: locations.changed,
  items: items.changed,
  synonyms: synonyms.changed,
  backdrops: backdrops.changed,
  events: changedEvents,
  receipts: receiptSummaries.changed,
}

const toChange = (kind) => (record) => ({ kind, id: record.id, revision: record.revision, record })

function changesBetween(call, after, upTo) {
  return [
    ...[findWorkspace(call)]
      .filter(({ revision }) => revision > after && revision <= upTo)
      .map(toChange('workspaces')),
    ...Object.entries(CHANGED_BY_TABLE).flatMap(([kind, changed]) =>
      changed(call, after, upTo).map(toChange(kind)),
    ),
    ...tombstonesBetween(call, after, upTo).map((tombstone) => ({ ...tombstone, deleted: true })),
  ].sort((a, b) => a.revision - b.revision)
}

export function listChanges(call) {
  const { initialRevision, syncEpoch: epoch } = call
  const { after } = call.query
  if (after >= initialRevision) {
    return { rows: [], next: null, cursor: initialRevision, latest: initialRevision, epoch }
  }
  // `initialRevision` was read before this transaction, so a write may have followed it.
  const lastRevision = getLastRevision(call)
  const cursor =
    nthRevisionAfter(call, Object.keys(CHANGED_BY_TABLE), after, PAGE_SIZE) ?? lastRevision
  const next = cursor < lastRevision ? cursor : null
  return { rows: changesBetween(call, after, cursor), next, cursor, latest: lastRevision, epoch }
}
