// Committing an import. The plan is built before the write lock, and written in one transaction.
import { randomUUID } from 'node:crypto'
import { planImport } from '../../rules/imports/planImport.js'
import { countRows, getRowStatus, isQuantityConfirmed } from '../../rules/imports/rowStatus.js'
import { reducesAvailability } from '../../rules/items.js'
import { invalid, Refusal } from '../../rules/refusal.js'
import { saveCategory } from '../catalog/categoryQueries.js'
import { saveLocation } from '../catalog/locationQueries.js'
import { writeInBulk } from '../sync/queries.js'
import { mapInSlices } from '../timeSlicing.js'
import { takeCachedAnalysis } from './analysisCache.js'
import {
  hasCatalogChangedSince,
  insertItem,
  iterateCatalogItems,
  loadCatalog,
  toItemValues,
  updateItem,
} from './catalogQueries.js'
import { analyzeSheet, findUncommittedImport, mergeOptions } from './previewActions.js'
import { getImportSummary, loadSheets, markCommitted } from './queries.js'

const listWrittenRows = (plan, confirmedRowNumbers) =>
  plan.rows.filter((row) => ['new', 'updated'].includes(getRowStatus(row, confirmedRowNumbers)))

function buildItemWrite(row, plan, confirmedRowNumbers) {
  const isConfirmed = isQuantityConfirmed(row, confirmedRowNumbers)
  const item = isConfirmed ? { ...row.item, qtyOwned: row.newQuantity } : row.item
  const values = toItemValues(item, plan.getCategoryName(item.categoryId))
  return { item, previousItem: row.previousItem, values }
}

function loadAnalysis(call) {
  const record = findUncommittedImport(call)
  const options = mergeOptions(record.options, call.body)
  const analysis = takeCachedAnalysis(record.id, options)
  if (analysis && !hasCatalogChangedSince(call, analysis.catalogRevision)) return analysis
  return analyzeSheet(call, loadSheets(call, record.id, options.sheetIndex), options)
}

export async function prepareCommit(call) {
  const { parsedRows, plan, blockingProblem, catalogRevision } = await loadAnalysis(call)
  if (blockingProblem) throw invalid('fields', blockingProblem)

  const confirmedRowNumbers = new Set(call.body.confirmedRowNumbers)
  const writes = await mapInSlices(listWrittenRows(plan, confirmedRowNumbers), (row) =>
    buildItemWrite(row, plan, confirmedRowNumbers),
  )
  return { parsedRows, plan, catalogRevision, confirmedRowNumbers, writes }
}

/** Returns the prepared `{ plan, writes }`, or rebuilds them if the catalog has changed since. */
function getCurrentPlan(call) {
  const { parsedRows, catalogRevision, confirmedRowNumbers } = call.prepared
  if (!hasCatalogChangedSince(call, catalogRevision)) return call.prepared
  const catalog = loadCatalog(call, [...iterateCatalogItems(call)])
  const plan = planImport(parsedRows, catalog, randomUUID)
  const writes = listWrittenRows(plan, confirmedRowNumbers).map((row) =>
    buildItemWrite(row, plan, confirmedRowNumbers),
  )
  return { plan, writes }
}

// A confirmation covers the quantity that the preview showed, not one written off since.
function assertConfirmationsAreCurrent(updates, previewRevision) {
  const staleUpdate = updates.find(
    ({ item, previousItem }) =>
      item.qtyOwned !== previousItem.qtyOwned && previousItem.revision > previewRevision,
  )
  if (!staleUpdate) return
  const message = `${staleUpdate.previousItem.name} was changed after this preview, so nothing was imported. Check the quantities again.`
  throw new Refusal('preview_stale', message)
}

export function commitImport(call) {
  const { id, previewRevision } = findUncommittedImport(call)
  const { plan, writes } = getCurrentPlan(call)
  const inserts = writes.filter((write) => !write.previousItem)
  const updates = writes.filter((write) => write.previousItem)
  assertConfirmationsAreCurrent(updates, previewRevision)

  const revisionRange = writeInBulk(call, (bulkCall) => {
    for (const category of plan.newCategories) saveCategory(bulkCall, category)
    for (const location of plan.newLocations) saveLocation(bulkCall, location)
    for (const { item, values } of inserts) insertItem(bulkCall, item.id, values)
    for (const { item, values } of updates) updateItem(bulkCall, item.id, values)
  })
  markCommitted(call, id, {
    counts: countRows(plan.rows, call.prepared.confirmedRowNumbers),
    undoLogJson: JSON.stringify({
      revisionRange,
      createdItemIds: inserts.map(({ item }) => item.id),
      previousItems: updates.map(({ item, previousItem }) => ({
        ...previousItem,
        isLoweredByUndo: reducesAvailability(item, previousItem),
      })),
    }),
  })
  const loweredItemIds = updates
    .filter(({ item, previousItem }) => reducesAvailability(previousItem, item))
    .map(({ item }) => item.id)
  return { ...getImportSummary(call, id), loweredItemIds }
}
