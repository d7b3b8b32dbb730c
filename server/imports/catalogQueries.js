// Bulk reads and writes of the catalog, for committing and undoing an import.
import { buildSearchTokens } from '../../rules/search/tokens.js'
import { iterateItemBatches } from '../catalog/itemQueries.js'

// The order of toItemValues.
const WRITTEN_COLUMNS = `name, description, categoryId, locationId, qtyOwned, rentalPrice,
  replacementCost, turnaroundHours, sourceId, tags, searchTokens, updatedAt, updatedBy, revision`
const WRITTEN_PARAMETERS = WRITTEN_COLUMNS.replace(/\w+/g, '?')

const INSERT_ITEM_SQL = `INSERT INTO items (${WRITTEN_COLUMNS}, id, workspaceId, createdAt, photoUrls)
  VALUES (${WRITTEN_PARAMETERS}, ?, ?, ?, '[]')`
const UPDATE_ITEM_SQL = `UPDATE items SET (${WRITTEN_COLUMNS}) = (${WRITTEN_PARAMETERS})
  WHERE id = ? AND workspaceId = ?`

export const listCategories = ({ db, workspaceId }) =>
  db.all('SELECT id, name FROM categories WHERE workspaceId = ?', workspaceId)

export const listLocations = ({ db, workspaceId }) =>
  db.all('SELECT id, parentId, kind, name FROM locations WHERE workspaceId = ?', workspaceId)

export function* iterateCatalogItems(call) {
  const columns = `id, name, description, categoryId, locationId, qtyOwned, rentalPrice,
    replacementCost, turnaroundHours, sourceId, tags, revision`
  for (const batch of iterateItemBatches(call, { columns })) {
    yield* batch.map((row) => ({ ...row, tags: JSON.parse(row.tags) }))
  }
}

/** Returns `{ items, categories, locations }`. `items` come from iterateCatalogItems. */
export const loadCatalog = (call, items) => ({
  items,
  categories: listCategories(call),
  locations: listLocations(call),
})

export const hasCatalogChangedSince = ({ db, workspaceId }, revision) =>
  ['items', 'categories', 'locations', 'tombstones'].some((table) =>
    db.get(`SELECT 1 FROM ${table} WHERE workspaceId = ? AND revision > ?`, workspaceId, revision),
  )

/** Serializes and tokenizes `item`. This is the slow part of a write, so it runs before the lock. */
export const toItemValues = (item, categoryName) => [
  item.name,
  item.description,
  item.categoryId,
  item.locationId,
  item.qtyOwned,
  item.rentalPrice,
  item.replacementCost,
  item.turnaroundHours,
  item.sourceId,
  JSON.stringify(item.tags),
  JSON.stringify(buildSearchTokens(item, categoryName)),
]

export const insertItem = ({ db, workspaceId, userId, at, nextRevision }, id, values) =>
  db.run(INSERT_ITEM_SQL, values, at, userId, nextRevision(), id, workspaceId, at)

export const updateItem = ({ db, workspaceId, userId, at, nextRevision }, id, values) =>
  db.run(UPDATE_ITEM_SQL, values, at, userId, nextRevision(), id, workspaceId)

const findItemWhere = ({ db, workspaceId }, itemIds, condition, ...parameters) =>
  db.get(
    `SELECT i.name FROM json_each(?) ids CROSS JOIN items i ON i.id = ids.value
     WHERE i.workspaceId = ? AND (${condition}) LIMIT 1`,
    JSON.stringify(itemIds),
    workspaceId,
    ...parameters,
  )

export const findChangedItem = (call, itemIds, afterRevision) =>
  findItemWhere(call, itemIds, 'i.revision > ? OR i.deletedAt IS NOT NULL', afterRevision)

export const findUsedItem = (call, itemIds) =>
  findItemWhere(
    call,
    itemIds,
    `EXISTS (SELECT 1 FROM reservations WHERE itemId = i.id)
     OR EXISTS (SELECT 1 FROM backdropLines WHERE itemId = i.id)`,
  )

/** Returns the ids in `table` that were last written in the revision range, newest first. */
export const listIdsInRange = ({ db, workspaceId }, table, { afterRevision, lastRevision }) =>
  db
    .all(
      `SELECT id FROM ${table} WHERE workspaceId = ? AND revision > ? AND revision <= ?
       ORDER BY revision DESC`,
      workspaceId,
      afterRevision,
      lastRevision,
    )
    .map((row) => row.id)

export const isCategoryInUse = ({ db }, id) =>
  Boolean(db.get('SELECT 1 FROM items WHERE categoryId = ?', id))
