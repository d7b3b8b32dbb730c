// Undoing a committed import, which is possible until one of its items is changed or used.
import { Refusal } from '../../rules/refusal.js'
import { markItemDeleted } from '../catalog/itemQueries.js'
import { isLocationInUse } from '../catalog/locationQueries.js'
import { deleteRecord, leaveTombstone, writeInBulk } from '../sync/queries.js'
import { mapInSlices } from '../timeSlicing.js'
import {
  findChangedItem,
  findUsedItem,
  isCategoryInUse,
  listCategories,
  listIdsInRange,
  listLocations,
  toItemValues,
  updateItem,
} from './catalogQueries.js'
import { findImport, getImportSummary, getUndoLog, markUndone } from './queries.js'

function findCommittedImport(call) {
  const record = findImport(call, call.params.id)
  if (record.status === 'committed') return record
  throw new Refusal('not_committed', 'There is nothing to undo in this import.')
}

const loadReferences = (call) => ({
  categoryNamesById: new Map(listCategories(call).map(({ id, name }) => [id, name])),
  locationIds: new Set(listLocations(call).map(({ id }) => id)),
})

/** The previous category or location may have been renamed or deleted since the import. */
function resolveReferences({ categoryId, locationId }, { categoryNamesById, locationIds }) {
  return {
    categoryName: categoryNamesById.get(categoryId),
    categoryId: categoryNamesById.has(categoryId) ? categoryId : null,
    locationId: locationIds.has(locationId) ? locationId : null,
  }
}

/** Reuses `preparedRestore` when its references are still current. */
function buildRestore(previousItem, references, preparedRestore) {
  const resolved = resolveReferences(previousItem, references)
  const isCurrent = (key) => resolved[key] === preparedRestore[key]
  if (preparedRestore && Object.keys(resolved).every(isCurrent)) return preparedRestore
  const values = toItemValues({ ...previousItem, ...resolved }, resolved.categoryName)
  return { ...resolved, values }
}

export async function prepareUndo(call) {
  const undoLog = getUndoLog(call, findCommittedImport(call).id)
  const references = loadReferences(call)
  const restores = await mapInSlices(undoLog.previousItems, (item) =>
    buildRestore(item, references),
  )
  return { ...undoLog, restores }
}

function assertItemsUnmodified(call, { revisionRange, createdItemIds, previousItems }) {
  const itemIds = [...createdItemIds, ...previousItems.map((item) => item.id)]
  const changedItem = findChangedItem(call, itemIds, revisionRange.lastRevision)
  const usedItem = !changedItem && findUsedItem(call, createdItemIds)
  if (!changedItem && !usedItem) return
  const reason = changedItem
    ? `${changedItem.name} has been changed since`
    : `${usedItem.name} is now in an event or a backdrop`
  throw new Refusal('import_touched', `This import can’t be undone, because ${reason}.`)
}

function deleteUnusedGroups(call, revisionRange) {
  for (const id of listIdsInRange(call, 'categories', revisionRange)) {
    if (!isCategoryInUse(call, id)) deleteRecord(call, 'categories', id)
  }
  // Newest first, so a bin is deleted before its shelf.
  for (const id of listIdsInRange(call, 'locations', revisionRange)) {
    if (!isLocationInUse(call, id)) deleteRecord(call, 'locations', id)
  }
}

export function undoImport(call) {
  const { id } = findCommittedImport(call)
  const { revisionRange, createdItemIds, previousItems, restores } = call.prepared
  assertItemsUnmodified(call, call.prepared)

  const references = loadReferences(call)
  writeInBulk(call, (bulkCall) => {
    for (const [index, item] of previousItems.entries()) {
      updateItem(bulkCall, item.id, buildRestore(item, references, restores[index]).values)
    }
    for (const itemId of createdItemIds) {
      markItemDeleted(bulkCall, itemId)
      leaveTombstone(bulkCall, 'items', itemId)
    }
    deleteUnusedGroups(bulkCall, revisionRange)
  })
  markUndone(call, id)
  const loweredItems = previousItems.filter((item) => item.isLoweredByUndo)
  return { ...getImportSummary(call, id), loweredItemIds: loweredItems.map((item) => item.id) }
}
